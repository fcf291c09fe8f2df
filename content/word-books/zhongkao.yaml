title: 中考词汇
level: A2
premium: false
units:
  - title: 走进中学
    headwords: [classmate, uniform, notebook, dictionary, eraser, school, chalk, classroom, glue, desk, scissors, blackboard, gate, schoolbag, hall, lab, pencil, bell, pen, seat, ruler, row, playground, grade, library, junior, term, student]
  - title: 各门功课
    headwords: [history, geography, biology, physics, chemistry, subject, course, Chinese, education, maths, knowledge, science, teach, PE, primary, college, teacher, university, class, graduate, lesson, attend, study, absent, learn, unit, basic, interesting]
  - title: 作业和考试
    headwords: [homework, exam, test, review, prepare, question, practice, answer, note, mistake, right, correct, wrong, check, easy, mark, result, difficult, pass, paper, fail, cheat, ask, copy, careful, level, again, example]
  - title: 家人和邻居
    headwords: [daughter, son, husband, wife, couple, family, parent, marry, father, relative, mother, elder, brother, adult, sister, born, grandfather, birth, grandmother, member, uncle, neighbour, aunt, hug, cousin, kiss, baby, together, child]
  - title: 友谊
    headwords: [friendship, friendly, trust, promise, secret, friend, chat, share, partner, relationship, meet, argue, talk, fight, best, bully, support, boy, encourage, girl, treat, borrow, name, lend, with, common, kid, miss]
  - title: 礼貌待人
    headwords: [greet, introduce, polite, manner, behave, hello, respect, hi, excuse, pardon, goodbye, pleasure, please, sir, thank, madam, lady, sorry, gentleman, welcome, guest, Mr, host, hostess, Mrs, invite, Miss, accept, Ms, refuse]
  - title: 身体
    headwords: [brain, heart, neck, shoulder, finger, body, knee, head, tooth, eye, throat, ear, stomach, nose, blood, mouth, breath, arm, sense, hand, touch, leg, blind, foot, deaf, see, nod, hear]
  - title: 外貌
    headwords: [handsome, pretty, slim, height, weight, face, medium, hair, fat, tall, ugly, straight, short, smile, thin, mirror, young, similar, old, same, different, look, difference, beautiful, describe, man, person, woman, teenage]
  - title: 性格
    headwords: [honest, brave, shy, patient, active, kind, lively, energetic, clever, smart, quiet, wise, serious, nice, strict, lazy, cute, careless, lovely, silly, fool, good, humour, character, bad, characteristic, be, responsible]
  - title: 开心时刻
    headwords: [glad, joy, laugh, enjoy, fun, happy, funny, joke, excited, feeling, exciting, love, amazing, fantastic, like, surprise, proud, great, pride, satisfy, wonderful, relax, feel, calm, luck, very, crazy]
  - title: 成长的烦恼
    headwords: [nervous, afraid, lonely, stress, pressure, sad, fear, scare, angry, shock, mad, worry, hate, disappoint, cry, regret, pity, tired, shame, boring, why, awful, terrible, because, trouble, alone, not, shout]
  - title: 果蔬市场
    headwords: [strawberry, watermelon, pear, lemon, carrot, fruit, cabbage, cucumber, apple, onion, banana, bean, corn, orange, tofu, beef, grape, pork, vegetable, mutton, market, tomato, basket, fresh, potato, kilo, meat, weigh]
  - title: 点心和小吃
    headwords: [dumpling, pancake, sandwich, hamburger, pizza, bread, pie, porridge, cake, snack, candy, biscuit, cookie, ice cream, chocolate, chip, milk, cheese, juice, butter, yogurt, eat, honey, sweet, favourite, piece, some, packet]
  - title: 在厨房里
    headwords: [fridge, oven, pot, bowl, plate, kitchen, knife, spoon, cook, salt, sugar, cut, pepper, egg, oil, boil, rice, heat, mix, soup, pour, add, water, fill, cover, cup, smell, glass, tap]
  - title: 在餐馆
    headwords: [restaurant, menu, order, dish, meal, breakfast, salad, lunch, coffee, chopsticks, dinner, fork, food, bottle, delicious, noodle, taste, tea, thirsty, full, drink, dining, hungry, serve, service, want, bill, table, prefer]
  - title: 我们的家
    headwords: [apartment, bedroom, bathroom, sofa, lamp, home, shelf, house, yard, room, flat, building, door, address, window, key, wall, lock, floor, knock, shut, chair, enter, toilet, comfortable, fan, private, live, own]
  - title: 起居和家务
    headwords: [housework, habit, alarm, brush, shower, wake, bath, sleep, awake, bed, asleep, lie, wash, mess, sweep, hang, clean, feed, tidy, fix, daily, dirty, everyday, chore, usual, do, ready, busy, rush]
  - title: 穿衣打扮
    headwords: [jacket, jeans, T-shirt, scarf, blouse, clothes, hat, wear, glove, belt, shirt, pocket, sweater, suit, coat, tie, cotton, dress, silk, skirt, size, trousers, fit, fashion, shorts, style, sock, purple, shoe, grey]
  - title: 购物
    headwords: [mall, store, price, customer, cheap, shop, expensive, supermarket, sale, cost, buy, pay, sell, spend, afford, bag, wallet, cap, cash, list, pair, choose, new, choice, quality, toy, ad, doll, recommend]
  - title: 学会理财
    headwords: [bank, coin, dollar, cent, pound, money, account, sixty, budget, save, seventy, manage, eighty, rich, ninety, poor, wealth, hundred, value, thousand, worth, gold, million, silver, keep, treasure, get, loss]
  - title: 看病就医
    headwords: [fever, cough, flu, medicine, pill, doctor, sick, nurse, sore, ache, hospital, pain, pale, ill, weak, hurt, dentist, X-ray, cold, matter, fine, rest, temperature, well, better, should, worse]
  - title: 健康生活
    headwords: [health, diet, balance, illness, disease, healthy, virus, exercise, cancer, medical, strong, spread, always, suffer, often, harm, avoid, sometimes, care, never, condition, normal, early, life, walk, benefit, every, effect]
  - title: 安全和急救
    headwords: [safety, danger, dangerous, accident, emergency, safe, aid, wound, fire, bleed, burn, call, smoke, gas, hurry, fireman, warn, stop, risk, happen, must, fall, OK, sudden, situation, "off", case]
  - title: 运动项目
    headwords: [volleyball, badminton, tennis, baseball, bat, sport, skate, football, ski, jog, basketball, kung fu, ping-pong, gym, ball, pool, rope, run, kick, jump, throw, hit, swim, shoot, catch, coach, play, training]
  - title: 赛场上
    headwords: [match, team, athlete, champion, race, win, compete, against, game, score, beat, first, lose, second, winner, victory, third, medal, prize, fourth, Olympic, record, fifth, cheer, final, sixth, fair, fast, teamwork]
  - title: 课余生活
    headwords: [hobby, club, activity, interest, join, kite, chess, photo, collect, stamp, park, model, camera, free, camp, Saturday, tent, picnic, Sunday, hike, pet, climb, weekend, cat, spare, dog, outside]
  - title: 音乐和舞台
    headwords: [concert, guitar, violin, band, instrument, music, opera, song, folk, stage, sing, perform, dance, talent, piano, voice, sound, listen, loud, show, noise, silent, famous, popular, stand, magic, sit, tape]
  - title: 电影和美术
    headwords: [movie, cartoon, actor, actress, director, film, act, cinema, role, art, drama, theatre, draw, award, picture, artist, colour, paint, red, design, create, yellow, creative, blue, background, green, museum, pink, master]
  - title: 阅读和写作
    headwords: [novel, poem, poet, diary, literature, book, classic, story, magazine, read, article, passage, write, paragraph, about, text, seventh, page, eighth, publish, print, ninth, imagine, tenth, end, eleventh, main, twelfth, part]
  - title: 学好英语
    headwords: [language, grammar, sentence, spell, pronounce, English, translate, mean, word, meaning, speak, dialogue, repeat, say, aloud, remember, a, forget, an, understand, method, the, improve, progress, can, skill, how, form]
  - title: 表达和交流
    headwords: [communicate, conversation, discuss, opinion, express, tell, explain, agree, idea, suggest, advice, advise, "yes", reply, mention, "no", remind, speech, sure, praise, point, let, clear, direct, dear, personal]
  - title: 新闻和消息
    headwords: [news, newspaper, radio, programme, report, TV, interview, survey, watch, information, message, letter, event, fact, phone, "true", "false", what, truth, according to, when, post, postman, where, send, receive, who, ring]
  - title: 动脑筋
    headwords: [problem, solve, reason, guess, believe, doubt, think, wonder, consider, suppose, know, realise, recognise, notice, find, attention, focus, mind, thought, way, compare, judge, aware, which, deal]
  - title: 梦想和努力
    headwords: [dream, goal, future, effort, plan, aim, try, hope, decide, hard, achieve, succeed, success, wish, challenge, chance, courage, will, confidence, ability, begin, able, positive, negative, age, become]
  - title: 各行各业
    headwords: [engineer, pilot, lawyer, company, office, job, boss, business, factory, work, industry, produce, worker, product, trade, driver, expert, experience, require, farmer, duty, build, make, found]
  - title: 小组合作
    headwords: [project, group, task, meeting, cooperate, we, organise, lead, us, follow, instruction, our, step, purpose, they, start, continue, them, finish, complete, their, include, bring, need, depend, next, action]
  - title: 去旅行
    headwords: [trip, vacation, passport, hotel, journey, travel, tour, visit, tourist, guide, holiday, abroad, map, foreign, pack, plane, postcard, ship, view, stay, boat, leave, place, arrive, return, July, cancel, August, local]
  - title: 交通出行
    headwords: [airport, station, ticket, passenger, railway, bus, underground, car, traffic, road, taxi, truck, train, wheel, drive, bike, ride, go, speed, kilometre, come, mile, wait, crowded, convenient, slow, reach, by, quick]
  - title: 问路和指路
    headwords: [bridge, corner, square, tower, centre, street, central, block, left, sign, cross, turn, across, near, along, opposite, far, ahead, towards, front, side, lost, behind, east, west, beside, south, between, north]
  - title: 位置和方向
    headwords: [position, bottom, surface, ground, hole, top, above, middle, below, in, inside, "on", among, under, around, through, over, into, up, upon, down, forward, here, away, there, somewhere, out, anywhere, everywhere, back]
  - title: 山川大地
    headwords: [mountain, forest, ocean, island, desert, river, coast, lake, wave, sand, sea, rock, beach, stone, land, hill, landscape, season, nature, area, spring, deep, summer, wide, narrow, autumn, high, winter, low]
  - title: 乡村田园
    headwords: [countryside, village, field, town, soil, farm, dig, garden, grow, flower, pick, grass, leaf, cow, bamboo, rose, horse, wood, sheep, stick, pig, hen, duck, lay, chicken, insect, bee, ant, butterfly, rabbit]
  - title: 野生动物
    headwords: [giraffe, penguin, whale, shark, wolf, animal, fox, zoo, snake, panda, eagle, tiger, wing, lion, wild, hunt, elephant, attack, monkey, hide, bear, kill, bird, alive, fish, die, mouse, dead, survive, tail]
  - title: 风云变幻
    headwords: [cloud, storm, rainbow, wind, sky, weather, thunder, sunny, lightning, cloudy, fog, blow, windy, shine, rain, freeze, snow, degree, ice, dry, wet, hot, bright, warm, dark, cool, rise, umbrella, appear]
  - title: 保护地球
    headwords: [environment, protect, recycle, pollute, rubbish, earth, litter, bin, air, plastic, waste, reduce, tree, energy, climate, plant, change, cause, world, disaster, flood, March, earthquake, human, April, ton]
  - title: 科学探索
    headwords: [scientist, planet, rocket, universe, explore, space, discover, invent, astronaut, research, prove, sun, curious, pioneer, moon, develop, rapid, star, material, object, light, force, power, fly, strange]
  - title: 数字生活
    headwords: [technology, laptop, screen, keyboard, app, website, computer, online, download, click, Internet, search, connect, video, email, AI, digital, mobile, robot, electronic, modern, advantage, use, influence]
  - title: 动手做
    headwords: [tool, machine, repair, operate, control, box, electric, board, open, press, push, close, pull, lift, put, carry, hold, take, drop, break, move, shake, set, heavy, separate]
  - title: 传统节日
    headwords: [festival, celebrate, lantern, firework, dragon, birthday, tradition, party, culture, gift, symbol, card, Christmas, candle, present, month, balloon, January, congratulation, February, special, May, god, June, calendar, September, date, expect, December]
  - title: 历史故事
    headwords: [ancient, palace, emperor, empress, king, ago, queen, prince, year, princess, thirteenth, hero, soldier, fourteenth, army, fifteenth, enemy, war, sixteenth, gun, death, seventeenth, century, eighteenth, era, past, nineteenth, honour, twentieth, admire]
  - title: 国家和世界
    headwords: [country, capital, flag, nation, population, China, government, president, city, citizen, state, hometown, society, social, people, socialism, international, October, peace, vote, from, belong, youth, of, spirit]
  - title: 规则和法律
    headwords: [rule, law, policeman, policewoman, officer, police, guard, may, steal, thirteen, punish, allow, fourteen, public, fifteen, line, sixteen, proper, standard, seventeen, necessary, eighteen, important, nineteen, general]
  - title: 志愿服务
    headwords: [volunteer, community, charity, donate, voluntary, help, raise, offer, helpful, provide, give, everyone, everybody, for, someone, to, somebody, anyone, all, anybody, have, nobody]
  - title: 时间安排
    headwords: [noon, tonight, weekday, quarter, time, a.m., clock, o'clock, p.m., hour, minute, moment, morning, afternoon, period, evening, soon, night, week, later, Monday, Tuesday, during, Wednesday, Thursday, until, Friday, late, within, at]
  - title: 岁月流转
    headwords: [recent, forever, remain, familiar, day, once, today, seldom, yesterday, tomorrow, already, now, yet, last, November, still, thirtieth, ever, fortieth, fiftieth, just, sixtieth, since, seventieth, eightieth, while, ninetieth, whenever, hundredth]
  - title: 数学和统计
    headwords: [number, count, total, average, one, zero, two, three, per cent, four, divide, five, six, double, seven, eight, single, nine, ten, increase, eleven, metre, twelve, twenty, exactly, thirty, forty, nearly, fifty]
  - title: 形状和特点
    headwords: [shape, circle, round, large, huge, big, tiny, thick, small, soft, smooth, long, empty, simple, black, real, perfect, white, excellent, worst, brown, thing]
  - title: 多和少
    headwords: [plenty, enough, several, whole, bit, many, few, more, much, most, less, least, lot, each, both, little, none, only, any, almost, hardly, half, than]
  - title: 你的，我的，自己的
    headwords: [myself, yourself, himself, herself, I, itself, me, ourselves, my, you, themselves, your, mine, he, him, yours, his, hers, she, her, ours, it, theirs, its]
  - title: 这个，那个，哪一个
    headwords: [something, everything, anything, nothing, another, this, other, else, that, either, neither, these, nor, those, such, whatever, whose, whom]
  - title: 可能和推测
    headwords: [possible, impossible, certain, likely, seem, probably, maybe, perhaps, might, could, would, shall, if, unless, whether]
  - title: 让表达更连贯
    headwords: [actually, especially, really, instead, however, and, therefore, but, although, or, though, so, anyway, even, also, quite, too, rather, then, as, before, except, without, after]
