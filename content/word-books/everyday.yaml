title: 日常与旅行口语
level: A2
premium: false
units:
  - title: 见面与寒暄
    headwords: [hello, name, introduce, nice to meet you, good morning, how are you, friend, neighbour, hometown, first name, come from, nickname, surname, welcome, chat, long time no see, not bad, by the way, glad, greet, goodbye, see you later, take care, keep in touch]
  - title: 礼貌用语
    headwords: [please, thank, sorry, excuse me, thanks a lot, you're welcome, help, polite, favour, no problem, never mind, after you, apologise, forgive, bother, go ahead, would you mind, of course, pleasure, appreciate, rude, here you are, just a moment, no thanks]
  - title: 听不懂时怎么说
    headwords: [understand, repeat, slowly, a little, how do you say, slow down, spell, mean, pardon, speak up, write down, look up, explain, translate, accent, I see, not sure, no idea, pronounce, language, fluent, for example, make sense, Mandarin]
  - title: 一天的生活
    headwords: [breakfast, shower, early, wake up, alarm clock, get up, late, busy, tired, toothbrush, toothpaste, get dressed, habit, routine, usually, hurry up, go to work, get home, nap, asleep, relax, stay up, go to bed, sleep in]
  - title: 时间与约见
    headwords: [today, tomorrow, tonight, what time, half past, how about, weekend, date, appointment, on time, in time, right now, calendar, plan, invite, on the way, meet up, show up, cancel, available, midnight, put off, sounds good, next time]
  - title: 居家与家务
    headwords: [kitchen, bedroom, bathroom, turn on, turn off, tidy up, sofa, fridge, housework, do the dishes, make the bed, washing machine, laundry, sweep, wipe, put away, throw away, air conditioner, rubbish, curtain, towel, remote control, mop, look after]
  - title: 买菜与超市
    headwords: [supermarket, vegetable, fruit, shopping list, trolley, look for, fresh, basket, bottle, aisle, how much, frozen food, kilo, dozen, bakery, seafood, run out of, sold out, grocery, shelf, queue, checkout, plastic bag, convenience store]
  - title: 下厨做饭
    headwords: [cook, recipe, boil, home-made, apron, cut up, fry, bake, chop, ginger, soy sauce, wok, stir, pan, oven, stir-fry, rice cooker, microwave, salt, garlic, sauce, heat up, set the table, leftovers]
  - title: 餐厅点餐
    headwords: [restaurant, menu, waiter, eat out, book a table, would like, recommend, dish, steak, starter, main course, spicy, salad, soup, dessert, vegetarian, hotpot, napkin, delicious, bill, chopsticks, anything else, split the bill, keep the change]
  - title: 咖啡店与快餐
    headwords: [coffee, tea, juice, fast food, latte, iced, sandwich, hamburger, pizza, milk tea, mineral water, French fries, snack, sugar, cream, ketchup, set meal, for here, thirsty, tray, medium, takeaway, refill, self-service]
  - title: 买衣服
    headwords: [clothes, size, colour, department store, shop assistant, just looking, jacket, jeans, sweater, try on, fitting room, put on, fit, tight, loose, go with, a pair of, sneakers, cotton, mirror, brand, zipper, in stock, on sale]
  - title: 付款与退换
    headwords: [price, pay, cash, cashier, price tag, pay for, cheap, expensive, discount, credit card, QR code, coupon, receipt, coin, wallet, special offer, for free, in total, total, exchange, afford, take back, refund, second-hand]
  - title: 问路与指路
    headwords: [map, street, corner, get to, turn left, turn right, left, straight, opposite, go straight, traffic light, crossroads, nearby, bridge, direction, next to, in front of, over there, far, address, lost, on foot, city centre, restroom]
  - title: 公交与地铁
    headwords: [bus, subway, station, public transport, bus stop, wait for, ticket, fare, seat, get on, get off, next stop, passenger, crowded, entrance, ticket machine, top up, day pass, exit, route, tram, rush hour, escalator, line up]
  - title: 打车与自驾
    headwords: [taxi, driver, drive, pick up, drop off, get in, traffic, highway, petrol, seat belt, how long, traffic jam, parking, tyre, brake, pull over, rent a car, gas station, licence, speed, tunnel, parking lot, speed limit, break down]
  - title: 计划旅行
    headwords: [travel, trip, holiday, go on holiday, travel agency, visa, abroad, passport, destination, itinerary, in advance, guidebook, budget, pack, luggage, high season, suitcase, backpack, insurance, brochure, overseas, adapter, look forward to, set off]
  - title: 坐火车
    headwords: [train, railway, platform, high-speed train, ticket office, one-way ticket, timetable, journey, depart, round trip, first class, ID card, arrive, delay, carriage, waiting room, leave for, change trains, schedule, announce, rack, dining car, sleeper, see off]
  - title: 机场与登机
    headwords: [airport, flight, airline, check in, boarding pass, window seat, terminal, departure, gate, aisle seat, hand luggage, overweight, baggage, counter, security, security check, take out, power bank, weigh, liquid, international, duty-free, direct flight, connecting flight]
  - title: 飞行与入境
    headwords: [plane, pilot, blanket, flight attendant, take off, airplane mode, fasten, landing, arrival, headphones, life jacket, fill in, nationality, purpose, tourist, date of birth, passport control, baggage claim, stay, border, officer, customs, local time, jet lag]
  - title: 入住酒店
    headwords: [hotel, room, reservation, front desk, single room, double room, reception, guest, key, twin room, key card, lobby, elevator, pillow, Wi-Fi, room service, hairdryer, wake-up call, noisy, comfortable, buffet, fully booked, hostel, check out]
  - title: 观光游览
    headwords: [sightseeing, tour, museum, tour guide, information desk, opening hours, palace, temple, castle, entrance fee, audio guide, look around, scenery, famous, ancient, landmark, take a photo, selfie, camera, postcard, local, cable car, night market, souvenir]
  - title: 天气与户外
    headwords: [weather, sunny, rainy, weather forecast, freezing, chilly, windy, foggy, umbrella, raincoat, just in case, clear up, storm, beach, hike, sunscreen, sunglasses, swimsuit, picnic, tent, sunset, go for a walk, campsite, sleeping bag]
  - title: 看病与买药
    headwords: [doctor, hospital, sick, see a doctor, what's the matter, catch a cold, fever, cough, headache, sore throat, runny nose, allergic, stomachache, dizzy, medicine, throw up, lie down, pharmacy, pill, dentist, rest, prescription, painkiller, get well soon]
  - title: 遇到麻烦
    headwords: [emergency, police, ambulance, watch out, ask for help, get lost, accident, danger, thief, lost and found, police station, pickpocket, steal, rescue, missing, embassy, first aid, emergency exit, broken, safe, calm, out of order, by mistake, right away]
  - title: 手机、银行与快递
    headwords: [phone, message, battery, phone number, call back, hang up, signal, app, download, video call, charger, SIM card, bank, account, parcel, password, ATM, exchange rate, stamp, delivery, online, post office, courier, sign for]
  - title: 休闲与做客
    headwords: [hobby, party, gift, free time, hang out, work out, birthday, movie, concert, feel like, come over, make yourself at home, gym, barbecue, celebrate, help yourself, happy birthday, board game, invitation, enjoy, festival, have fun, good luck, good night]
