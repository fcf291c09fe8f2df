title: 高考词汇
level: B1
premium: true
units:
  - title: 校园学习 1
    headwords: [senior, professor, foundation, reference, register, academic, error, contest, secondary, campus, monitor, absence, guidance, composition, presentation, certificate, discipline, essay]
  - title: 情绪感受 1
    headwords: [faith, lucky, appreciate, reaction, appeal, concern, desire, upset, guilty, relief, confused, anxiety, mood, passion, romantic, disappointed, anger, comfort, bother, grateful, ease, desperate, awkward, panic]
  - title: 工作职业 1
    headwords: [department, staff, career, professional, conference, construction, manager, secretary, opportunity, successful, administration, mission, application, target, apply, chairman, leadership, failure, assistant, joint, labour, editor]
  - title: 旅行交通
    headwords: [direction, flight, vehicle, port, crew, transport, route, platform, reserve, crash, parking, adventure, overseas, destination, departure, aboard, accommodation, subway, airline, sail, visitor, petrol, wander, brochure]
  - title: 思考认知 1
    headwords: [thinking, decision, approach, reality, solution, soul, basis, memory, option, bet, concept, strategy, core, alternative, factor, determine, resolution, assume, detail, category]
  - title: 健康医疗 1
    headwords: [treatment, operation, drug, mental, injury, surgery, resistance, protein, exposure, ward, infection, cure, disabled, recover, clinic, disability, tobacco, examine, physician]
  - title: 技术工程 1
    headwords: [system, data, version, access, network, link, equipment, engine, profile, television, function, software, file, blog, mobile phone, update, launch, device, mode, signal, switch, panel, motor]
  - title: 性格品质 1
    headwords: [potential, stupid, independent, frank, responsibility, fault, capable, deserve, attitude, personality, sensitive, moral, commitment, initiative, behaviour, dynamic, dare, reliable, mature, rude, mercy]
  - title: 社会生活 1
    headwords: [national, political, issue, military, policy, official, council, election, minister, committee, association, campaign, leader, battle, politics, freedom, royal, housing, domestic, candidate, identity, conflict]
  - title: 饮食烹饪 1
    headwords: [wine, beer, cream, alcohol, turkey, raw, organic, pan, recipe, chef, bitter, grain, jam, bacon, ham, nut, wheat, slice, flour, steak, toast]
  - title: 发展变化 1
    headwords: [development, process, lower, impact, damage, gain, advance, affect, replace, tend, shift, promote, expansion, destroy, trend, occur, extension, dramatic, boost, decline, expand, outcome, extend]
  - title: 自然天地 1
    headwords: [natural, exist, bay, valley, ray, flow, stream, branch, peak, flash, shadow, root, seed, log, shore, weed, cave, shade, crop, mud, jungle]
  - title: 语言交流 1
    headwords: [saying, title, response, content, contact, claim, literally, comment, journal, request, description, mail, discussion, communication, chapter, debate, blame, context, draft, warning, definition, admit]
  - title: 经济商务 1
    headwords: [tax, economic, financial, credit, income, insurance, contract, commercial, agreement, agency, demand, investment, fund, supply, firm]
  - title: 居家生活
    headwords: [estate, rent, roof, household, dust, settle, tissue, furniture, polish, fence, ceiling, carpet, leak, basin, blanket, cottage, neat, towel, curtain, drawer, downstairs, kettle, vase, cupboard, decorate, stair, saucer, teapot, washroom]
  - title: 性质特征 1
    headwords: [major, type, chief, super, missing, specific, particular, sort, significant, awesome, grand, complex, critical, feature, rare, tough, unique, beauty, useful, appropriate, secure]
  - title: 科学探索 1
    headwords: [theory, trial, cell, finding, structure, metal, institute, solid, nuclear, scientific, motion, chemical, carbon, sample, solar, steam, chart, element, acid, discovery, liquid, reflect, angle, experiment]
  - title: 人物身份 1
    headwords: [guy, female, individual, marriage, male, generation, fellow, crowd, bond, gender, resident, twin, favour, interaction, rely]
  - title: 动作行为 1
    headwords: [release, movement, exchange, attempt, handle, prevent, cast, roll, remove, ensure, strike, maintain, escape, struggle, seek, grab, conduct, ignore, rescue, defend, mount, select]
  - title: 文学艺术 1
    headwords: [performance, episode, scene, collection, author, image, channel, setting, audience, writer, studio, coverage, display, theme, entertainment, plot, pattern, comedy, visual, gallery, trick, fiction, comic]
  - title: 时间顺序 1
    headwords: [former, current, finally, original, usually, recently, previous, immediately, regular, annual, eventually, prior, initial, session, schedule, phase, permanent, ultimately, weekly, frequently, constant]
  - title: 生态环境
    headwords: [source, global, fuel, threat, coal, atmosphere, resource, agriculture, consumption, conservation, pollution, preserve, garbage, threaten, sustain, drought, consume, greenhouse, extinction, ecology, smog]
  - title: 地点方位 1
    headwords: [American, London, America, site, county, British, UK, England, French, European, Australia, base, India, Europe, district, Russian, western, region, Canada, German]
  - title: 法律规则 1
    headwords: [court, security, evidence, property, legal, justice, civil, crime, murder, authority, prison, violence, proof, illegal, abuse, victim, constitution, ban]
  - title: 服装与购物 1
    headwords: [available, charge, purchase, goods, saving, item, tight, deliver, fee, package, rating, guarantee, label, leather, discount, luxury, expense, boot]
  - title: 数量程度 1
    headwords: [series, further, rate, amount, range, various, figure, percent, limited, addition, section, extra, majority, multiple, lack, overall, mass, division, distance, per, plus]
  - title: 历史文化
    headwords: [church, traditional, wedding, native, origin, historic, philosophy, temple, formal, custom, memorial, pray, conventional, bless, dynasty, antique, primitive, civilisation, Confucius, Confucianism]
  - title: 体育运动
    headwords: [player, league, track, competition, captain, stadium, cycle, golf, tournament, defeat, soccer, Olympics, swimming, rugby, amateur, opponent, boxing, marathon, dive, bowling, recreation, bounce, leisure, surf, relay, gymnastics, wrestle, skateboard]
  - title: 物品材料
    headwords: [stuff, bar, net, iron, steel, chain, tank, button, weapon, diamond, kit, string, sheet, possession, tube, trap, clay, pipe, brick, pole, rubber, arrow, needle, envelope, parcel, china]
  - title: 人体与姿态
    headwords: [skin, strength, vision, sight, chest, bone, muscle, breast, breathe, nail, lap, organ, sweat, lung, beard, wrist, jaw, ankle, cheek, waist, fist, forehead, shave, wrinkle]
  - title: 动物世界
    headwords: [species, creature, cattle, cage, deer, nest, lamb, goat, habitat, frog, bark, hatch, dinosaur, dolphin, camel, mosquito, kangaroo]
  - title: 衔接与语法词 1
    headwords: [certainly, absolutely, definitely, thus, otherwise, obviously, apparently, indeed, extremely, entirely, due to, despite, throughout, beyond, onto, toward]
  - title: 性质特征 2
    headwords: [pure, incredible, minor, essential, relevant, typical, random, accurate, severe, brilliant, broad, valuable, outstanding, practical, sharp, consistent, complicated, bound, loose, superior, unusual]
  - title: 地点方位 2
    headwords: [France, Russia, Australian, Africa, Indian, Germany, Japan, spot, location, northern, southern, African, Japanese, eastern, apart, edge, zone, Britain, upper, path, Canadian]
  - title: 工作职业 2
    headwords: [quit, document, appointment, earn, proposal, bonus, wage, procedure, efficient, priority, hire, confirm, journalist, achievement, salary, reward, operator, agenda, submit, specialist, arrangement, occupation]
  - title: 思考认知 2
    headwords: [identify, fantasy, comparison, belief, contrast, aspect, recall, conclusion, regard, objective, impression, principle, intention, genius, wisdom, intelligent, relate, insight, resolve, realistic, logical]
  - title: 社会生活 2
    headwords: [kingdom, crisis, bomb, republic, represent, representative, navy, premier, reform, defence, reputation, recognition, membership, establish, protest, rank, welfare, behalf, institution, organisation, contribution, liberty]
  - title: 语言交流 2
    headwords: [tip, respond, introduction, quote, topic, tone, speaker, silence, refer, reveal, summary, indicate, deny, column, phrase, convince, announce, complain, suggestion, emphasis, acknowledge, accent]
  - title: 动作行为 2
    headwords: [participate, obtain, engage, stretch, tear, swing, pretend, bite, slide, bow, drag, involve, slip, overcome, pursue, encounter, gather, sink, skip, wrap, attract, adopt]
  - title: 数量程度 2
    headwords: [twice, mostly, length, volume, billion, slightly, variety, massive, capacity, limit, minimum, measure, equal, maximum, load, bunch, depth, somewhat, contain, inch, vast]
  - title: 性质特征 3
    headwords: [horrible, concrete, ideal, plain, odd, ordinary, decent, visible, intense, suitable, vital, genuine, comprehensive, extraordinary, fancy, fundamental, precious, difficulty, stability, remarkable, distinct]
  - title: 地点方位 3
    headwords: [border, Asian, entry, internal, Asia, urban, territory, facility, Pacific, aside, rural, nearby, external, inner, surrounding, province, gap, elsewhere, castle, remote]
  - title: 校园学习 2
    headwords: [demonstrate, scholarship, lecture, blank, acquire, drill, assess, geometry, pupil, kindergarten, librarian, comprehension, educator, revise, cafeteria, recite, dormitory, crayon]
  - title: 情绪感受 2
    headwords: [forgive, tension, pleasant, bored, emotion, satisfaction, preference, anxious, ashamed, embarrassed, eager, sympathy, inspire, impress, fond, sincerely, envy, merry, frightened, sorrow, annoy, weep, amuse, depress, astonish]
  - title: 健康医疗 2
    headwords: [surgeon, nutrition, poison, ambulance, cigarette, headache, harmful, choke, digest, capsule, sleepy, fibre, refresh, calorie, starve, dizzy, sneeze, toothache, stomachache]
  - title: 技术工程 2
    headwords: [battery, recording, technique, format, circuit, wire, electricity, telephone, automatic, input, satellite, virtual, innovation, component, database, artificial, delete, missile, plug, tablet, invention, disk, Wi-Fi]
  - title: 性格品质 2
    headwords: [noble, integrity, patience, generous, gentle, cruel, humble, passive, dignity, ambitious, virtue, ambition, gifted, optimistic, enthusiastic, tolerate, greedy, humorous, outgoing, devote, pessimistic]
  - title: 饮食烹饪 2
    headwords: [garlic, fry, sour, appetite, roast, dessert, cuisine, sausage, "café", salty, flavour, ripe, chew, mushroom, barbecue, pudding, buffet, bean curd, ice-cream, canteen, yoghurt]
  - title: 发展变化 2
    headwords: [ruin, enable, vary, gradually, restore, collapse, decrease, combine, disappear, variation, consequence, adjust, enhance, transform, strengthen, cease, facilitate, adapt, tendency, arise, emerge, explode, integrate, suspend]
  - title: 自然天地 2
    headwords: [mild, hurricane, forecast, trunk, harvest, pond, polar, frost, herb, volcano, rainy, mist, strait, typhoon, being, botanical, snowy, sow, equator, foggy, erupt]
  - title: 经济商务 2
    headwords: [profit, debt, loan, finance, corporate, distribution, client, output, enterprise, export, consultant, import, sponsor, negotiate, advertisement, advertise]
  - title: 科学探索 2
    headwords: [domain, psychology, radiation, oxygen, substance, generate, gravity, mixture, phenomenon, observe, detect, mineral, orbit, hydrogen, diagram, absorb, lunar, telescope, friction, clone, chemist, microscope, astronomer, radium]
  - title: 人物身份 2
    headwords: [stranger, elderly, teenager, servant, bride, nephew, mankind, grandson, niece, accompany, addict, granddaughter, sex, ancestor, grandparent, bridegroom]
  - title: 文学艺术 2
    headwords: [poetry, broadcast, exhibition, literary, jazz, tale, celebrity, photographer, tune, highlight, poster, statue, musician, adaptation, circus, ballet, sculpture, chorus, symphony, novelist, applaud, compose, carve, calligraphy]
  - title: 时间顺序 2
    headwords: [decade, brief, monthly, BC, contemporary, temporary, delay, subsequent, pace, occasion, routine, frequency, instant, eve, midnight, urgent, duration, nowadays, afterward, AD, postpone]
  - title: 法律规则 2
    headwords: [arrest, incident, license, witness, suspect, innocent, commit, investigate, permit, detective, clue, patent, theft, restrict, accuse, prohibit, guideline, entitle]
  - title: 服装与购物 2
    headwords: [costume, owe, fabric, grocery, collar, cloth, subscribe, purse, elegant, receipt, wool, bakery, salesman, tailor, used, sew, handbag, handkerchief, saleswoman]
  - title: 工作职业 3
    headwords: [qualify, inspection, profession, prospect, deadline, architect, retire, consultation, clerk, resign, employ, directory, qualification, dismiss, mechanic, butcher, assign, applicant, competence, living, fisherman, receptionist, chairwoman]
  - title: 思考认知 3
    headwords: [abstract, justify, intend, approve, predict, concentrate, assumption, evaluate, expectation, motive, conclude, distinguish, hesitate, subjective, anticipate, perceive, stimulate, motivate, analyse, criterion, infer]
  - title: 社会生活 3
    headwords: [communist, discrimination, racial, affair, chaos, intervention, spy, civilian, socialist, advocate, politician, barrier, harmony, influential, oppose, liberation, dominate, autonomous, prejudice, nationality, circumstance, harmonious]
  - title: 语言交流 3
    headwords: [urge, declare, insist, outline, clarify, imply, persuade, vocabulary, interpret, whisper, illustrate, cite, apologise, interrupt, handwriting, rhyme, fluent, pronunciation, correspond, riddle, inquire, criticise, idiom]
  - title: 动作行为 3
    headwords: [proceed, react, tackle, scream, bend, pose, fold, withdraw, reject, abandon, expose, grasp, occupy, stare, bury, seize, attach, fetch, attain, disturb, clap, march, means]
  - title: 数量程度 3
    headwords: [percentage, extent, minority, dozen, sum, substantial, sufficient, estimate, enormous, widespread, altogether, quantity, dimension, consist, shortage, calculate, comprise, statistic, millimetre, centimetre, gramme]
  - title: 衔接与语法词 2
    headwords: [instance, somehow, barely, regardless, hence, merely, nevertheless, precisely, respective, contrary, moreover, fortunately, anyhow, alongside, beneath, ought to]
  - title: 性质特征 4
    headwords: [worthy, crucial, diverse, identical, flexible, adorable, exceptional, shallow, differ, delicate, thorough, superb, straightforward, splendid, rigid, vivid, worthwhile, abnormal, noisy, damp, contradictory]
  - title: 地点方位 4
    headwords: [nowhere, downtown, Atlantic, entrance, exit, globe, venue, shelter, pub, canal, distant, boundary, continent, arch, frontier, neighbourhood, fountain, suburb, surround, backward, US]
  - title: 基础复习：性质特征 1
    headwords: [new, good, well, right, great, best, long, same, better, old, little, high, own, big, real, different, bad, white, small, general, black, important]
  - title: 基础复习：动作行为 1
    headwords: [have, do, get, see, make, go, take, use, look, come, find, help, give, show, keep, put, let, set, stop, try, open, hit, close, move]
  - title: 基础复习：时间顺序 1
    headwords: [just, time, now, May, year, day, still, never, last, always, next, end, ever, free, night, week, today, already, yet, once, during]
  - title: 基础复习：数量程度 1
    headwords: [all, one, more, some, only, first, two, any, much, most, many, every, three, part, each, second, number, lot, few, enough, full, four, both]
  - title: 基础复习：校园学习 1
    headwords: [school, course, book, history, university, class, education, college, study, term, club, test, learn, review, paper, practice, mark, pass, note]
  - title: 基础复习：饮食烹饪 1
    headwords: [water, order, food, eat, oil, sweet, drink, coffee, serve, fresh, dinner, apple, tea, taste, sugar, restaurant, lunch, milk, cook, meat, orange, breakfast, salt, cheese]
  - title: 基础复习：自然天地 1
    headwords: [world, air, fire, field, land, star, hot, ground, cool, sea, earth, rock, river, cold, island, ice, nature, sun, beach]
  - title: 基础复习：语言交流 1
    headwords: ["no", say, please, read, tell, mean, call, "yes", thank, information, post, talk, question, ask, report, form, example, word, English, answer, OK, page, language, article, listen]
  - title: 基础复习：人物身份 1
    headwords: [people, man, Mr, family, name, group, person, support, together, girl, friend, woman, human, child, son, meet, father, baby, mother, wife, Miss]
  - title: 基础复习：地点方位 1
    headwords: [up, out, there, back, way, here, down, place, left, away, city, top, side, far, area, local, south, north]
  - title: 基础复习：衔接与语法词 1
    headwords: [be, not, the, to, and, of, a, in, I, for, that, you, it, "on", with, this, as, at, he, by, from, but, my]
  - title: 基础复习：情绪感受 1
    headwords: [like, love, feel, hope, happy, fun, miss, wish, sorry, interest, feeling, trust, hate, enjoy, crazy, pressure, fear, luck, glad, sad, worry, trouble, proud, dear, surprise, mad]
  - title: 基础复习：旅行交通 1
    headwords: [car, leave, stay, road, return, view, drive, foreign, visit, station, travel, tour, train, hotel, reach, ship, trip, traffic, ride, airport]
  - title: 基础复习：思考认知 1
    headwords: [know, think, want, need, sure, thought, case, point, believe, mind, fact, problem, remember, matter, understand, idea, reason, plan, chance, likely, guess, certain, attention, choice, seem]
  - title: 基础复习：健康医疗 1
    headwords: [life, care, health, death, fine, rest, strong, dead, medical, die, hospital, risk, sleep, pain, safety, hurt, cancer, disease, doctor, sick, condition, healthy, balance, alive, aid, medicine]
  - title: 基础复习：性格品质 1
    headwords: [kind, character, serious, respect, positive, ability, active, effort, responsible, smart, negative, spirit, patient, honest, confidence, quiet, friendly, creative]
  - title: 基础复习：社会与法律 1
    headwords: [state, public, government, country, war, law, president, news, social, international, community, police, private, event, king, society, vote, situation, poor, army, officer, peace, population]
  - title: 基础复习：居家生活 1
    headwords: [home, house, live, room, light, cup, door, bed, table, wall, clean, floor, fan, glass, window, garden, flat, chair, kitchen, apartment, bowl, yard]
  - title: 基础复习：文学艺术 1
    headwords: [music, story, act, art, song, film, design, movie, role, director, picture, stage, popular, create, photo, dance, band, award, draw, artist, background, magic]
  - title: 基础复习：体育运动 1
    headwords: [game, team, play, run, win, record, training, match, football, race, lose, ball, beat, coach, score, winner, shoot, sport, victory, kick, jump]
  - title: 基础复习：物品材料 1
    headwords: [thing, line, list, board, gold, model, key, card, box, gun, seat, silver, bag, stick, hole, row, bell]
  - title: 基础复习：动物世界 1
    headwords: [dog, fish, animal, wild, cat, horse, bear, fox, bird, chicken, wing, hunt, pet, tail, mouse, tiger, lion]
  - title: 基础复习：性质特征 2
    headwords: [able, young, "true", large, wrong, pretty, nice, possible, special, short, low, red, easy, ready, clear, main, beautiful, similar, common, perfect, worth, round]
  - title: 基础复习：衔接与语法词 2
    headwords: [when, how, also, other, we, or, your, so, his, they, me, if, can, will, about, what, who, their, which, her, would, she, them, our]
  - title: 基础复习：动作行为 2
    headwords: [wait, watch, deal, turn, check, bring, action, cut, hear, fight, share, hold, break, press, provide, stand, follow, fall, step, send, add, attack, kill, pick]
  - title: 基础复习：时间顺序 2
    headwords: [later, season, early, ago, often, past, late, future, morning, age, soon, sometimes, March, month, moment, summer, date, period, June, April, hour]
  - title: 基础复习：数量程度 2
    headwords: [less, whole, five, least, single, half, level, several, almost, bit, million, third, six, include, total, average, exactly, seven, ten, piece, eight, weight, double]
  - title: 基础复习：校园学习 2
    headwords: [student, subject, unit, teacher, primary, library, activity, grade, correct, copy, mistake, teach, fail, attend, graduate, junior, lesson, desk, skill]
  - title: 基础复习：饮食烹饪 2
    headwords: [fruit, rice, cake, bread, chocolate, meal, egg, hungry, butter, honey, juice, delicious, beef, candy, menu, dish, pie, corn, salad, soup, dining, pepper, sandwich, potato]
  - title: 基础复习：自然天地 2
    headwords: [grow, plant, weather, coast, tree, wind, surface, lake, rose, hill, stone, wood, mountain, sky, warm, rain, ocean, moon, forest, storm]
  - title: 基础复习：语言交流 2
    headwords: [write, speak, Chinese, text, message, hi, welcome, agree, letter, secret, explain, advice, meaning, speech, conversation, suggest, mention, hello, promise, joke, express, discuss, recommend, sentence, chat]
  - title: 基础复习：人物身份 2
    headwords: [personal, couple, member, boy, alone, relationship, brother, born, daughter, sir, husband, kid, sister, lady, master, Mrs, partner, adult, birth, host, youth]
  - title: 基础复习：地点方位 2
    headwords: [building, west, street, front, outside, town, position, middle, park, east, forward, central, China, sign, ahead, capital, centre, address, inside]
  - title: 基础复习：衔接与语法词 3
    headwords: [then, where, very, even, really, too, "off", why, its, than, him, into, after, over, could, these, us, because, should, may, before, those, through, while]
  - title: 基础复习：工作职业
    headwords: [work, hard, job, office, experience, project, lead, meeting, success, challenge, interview, require, boss, driver, busy, duty, task, achieve, expert, factory, pilot, engineer, worker, succeed, farmer, cooperate, astronaut, postman]
  - title: 基础复习：技术工程
    headwords: [video, control, phone, online, website, technology, Internet, radio, computer, search, machine, camera, screen, digital, click, download, email, electronic, print, connect, robot, laptop, keyboard]
  - title: 基础复习：发展变化
    headwords: [start, change, become, cause, happen, result, complete, increase, continue, effect, finish, appear, begin, remain, spread, rise, improve, influence, progress, develop, reduce, rapid, cancel]
  - title: 基础复习：经济商务
    headwords: [found, company, business, service, account, industry, bank, value, trade, loss, product, budget, produce, manage, wealth]
  - title: 基础复习：科学探索
    headwords: [power, research, space, force, sound, science, gas, material, heat, prove, planet, universe, lab, discover, physics, chemistry, explore, rocket, biology, scientist, invent]
  - title: 基础复习：生态环境
    headwords: [energy, protect, environment, waste, climate, smoke, noise, plastic, disaster, flood, earthquake, rubbish, litter, recycle, pollute]
  - title: 基础复习：购物消费
    headwords: [money, pay, buy, market, cost, price, bill, save, store, sale, sell, spend, cash, shop, cent, cheap, expensive, customer, dollar, afford, pound, coin, wallet, supermarket]
  - title: 基础复习：历史文化
    headwords: [party, present, culture, Christmas, gift, birthday, festival, holiday, tradition, celebrate, dragon, symbol, folk, lantern]
  - title: 基础复习：人体与姿态
    headwords: [head, face, hand, body, heart, sense, blood, hair, voice, eye, brain, foot, fat, mouth, arm, leg, neck, breath, nose, shoulder, smell, finger, ear, stomach, knee, tooth, slim]
  - title: 基础复习：服装穿戴
    headwords: [size, style, fit, wear, fashion, dress, clothes, suit, shirt, T-shirt, hat, cap, pocket, belt, coat, cotton, uniform, jacket, shoe, silk, jeans, shorts, skirt, sweater, glove, trousers, scarf, sock, blouse]
  - title: 基础复习：性质特征 3
    headwords: [blue, green, fast, quality, amazing, simple, safe, difficult, huge, deep, dark, straight, standard, funny, difference, normal, brown, interesting, fair, quick, wide, heavy]
  - title: 基础复习：动作行为 3
    headwords: [walk, cover, offer, build, join, cross, drop, touch, sit, carry, avoid, catch, receive, accept, lie, separate, throw, push, pull, ring, enter, shut, wake, raise]
  - title: 基础复习：时间顺序 3
    headwords: [July, September, October, November, August, January, modern, December, daily, tonight, February, tomorrow, century, minute, Friday, weekend, spring, Sunday, yesterday, winter, Saturday]
  - title: 基础复习：数量程度 3
    headwords: [speed, nearly, degree, nine, fourth, count, fifth, pair, hundred, twenty, thousand, zero, medium, mile, height, hardly, sixth, thirty, twelve, ton, fifty, none, plenty]
  - title: 基础复习：衔接与语法词 4
    headwords: [such, another, again, however, actually, maybe, something, around, between, since, under, without, against, must, might, someone, until, nothing, anything, everything, though, everyone, within]
  - title: 基础复习：情绪感受 2
    headwords: [excited, stress, tired, afraid, laugh, angry, smile, cry, pleasure, favourite, prefer, shame, joy, exciting, calm, pride, shock, boring, nervous, regret, relax, lonely, scare, satisfy, pity, admire]
  - title: 基础复习：旅行交通 2
    headwords: [bus, camp, map, guide, plane, boat, pack, journey, truck, ticket, bike, railway, vacation, abroad, arrive, passenger, underground, tourist, taxi, passport, postcard]
  - title: 基础复习：思考认知 2
    headwords: [goal, forget, truth, expect, focus, consider, knowledge, judge, opinion, wonder, imagine, choose, dream, notice, doubt, purpose, method, decide, aware, familiar, suppose, aim, compare, solve, realise, recognise]
  - title: 基础复习：健康医疗 2
    headwords: [ill, emergency, accident, weak, temperature, danger, diet, X-ray, burn, blind, harm, suffer, virus, illness, nurse, asleep, wound, fever, awake, pale, pill, deaf, flu, cough, dentist, bleed, ache]
  - title: 基础复习：性格品质 2
    headwords: [careful, manner, wise, curious, helpful, silly, brave, courage, habit, lazy, strict, clever, shy, behave, characteristic, polite, lively, energetic, careless]
  - title: 基础复习：社会与法律 2
    headwords: [allow, rule, rich, nation, queen, guard, enemy, survey, lawyer, newspaper, flag, soldier, charity, steal, citizen, belong, honour, volunteer, emperor, donate, punish, policeman, policewoman]
  - title: 基础复习：居家生活 2
    headwords: [mess, plate, bathroom, lock, shower, mirror, wash, bedroom, bath, clock, knife, pot, toilet, brush, lamp, fork, fridge, shelf, sweep, spoon, sofa, tidy, housework]
  - title: 基础复习：文学艺术 2
    headwords: [magazine, classic, drama, actor, talent, novel, literature, programme, concert, sing, theatre, paint, guitar, actress, piano, opera, instrument, poem, poet, publish, cartoon, hobby, violin]
  - title: 基础复习：体育运动 2
    headwords: [exercise, pool, champion, prize, basketball, baseball, gym, compete, medal, tennis, bat, climb, swim, ski, athlete, cheer, hike, chess, volleyball, skate, jog, badminton]
  - title: 基础复习：物品材料 2
    headwords: [bottle, tool, object, circle, wheel, tape, toy, alarm, treasure, stamp, basket, rope, balloon, umbrella, candle, glue, scissors, kite]
  - title: 基础复习：动物世界 2
    headwords: [snake, duck, sheep, pig, zoo, cow, eagle, shark, elephant, monkey, rabbit, whale, ant, insect, panda, hen, giraffe]
  - title: 基础复习：性质特征 4
    headwords: [worst, direct, necessary, basic, worse, wonderful, slow, famous, benefit, dangerous, advantage, impossible, lovely, dry, excellent, shape, proper, fantastic, terrible, yellow, soft, comfortable]
  - title: 基础复习：校园学习 3
    headwords: [pen, exam, classroom, homework, cheat, dictionary, absent, geography, pencil, ruler, playground, maths, notebook, PE, chalk, classmate, blackboard, eraser, schoolbag]
  - title: 基础复习：饮食烹饪 3
    headwords: [lemon, cookie, pork, banana, bean, vegetable, snack, onion, tomato, boil, picnic, thirsty, strawberry, grape, carrot, cabbage, pear, hamburger, biscuit, noodle, pancake, watermelon, chopsticks, dumpling]
  - title: 基础复习：自然天地 3
    headwords: [snow, wave, blow, survive, cloud, sand, soil, flower, desert, grass, landscape, leaf, shine, thunder, freeze, rainbow, sunny, bamboo, windy, cloudy]
  - title: 基础复习：语言交流 3
    headwords: [describe, excuse, reply, repeat, argue, remind, introduce, spell, praise, goodbye, dialogue, passage, communicate, grammar, instruction, advise, diary, shout, paragraph, warn, translate, pardon, greet, pronounce, aloud, congratulation]
  - title: 基础复习：人物身份 3
    headwords: [treat, hero, Ms, guest, parent, relative, encourage, uncle, cousin, marry, friendship, invite, grandfather, handsome, gentleman, aunt, grandmother, elder, pioneer, neighbour, madam]
  - title: 基础复习：地点方位 3
    headwords: [block, hall, square, bottom, village, bridge, farm, corner, somewhere, anywhere, museum, everywhere, tower, gate, palace, cinema, countryside, hometown, opposite]
  - title: 基础复习：衔接与语法词 5
    headwords: [else, probably, rather, quite, instead, especially, anyone, along, either, whether, yourself, myself, among, although, behind, near, according to, himself, across, above, themselves, whatever, upon, itself]
  - title: 基础复习：动作行为 4
    headwords: [fix, fly, mix, feed, fill, lay, hang, kiss, prepare, hide, tie, lift, rush, repair, refuse, collect, knock, shake, dig, hurry, pour, hug, borrow, lend, nod]
  - title: 基础复习：时间顺序 4
    headwords: [evening, Monday, forever, afternoon, quarter, ancient, era, Tuesday, usual, Thursday, Wednesday, everyday, "p.m.", sudden, "a.m.", calendar, spare, autumn, noon, o'clock, seldom, weekday]
  - title: 基础复习：数量程度 4
    headwords: [seventh, eighth, forty, fifteen, divide, eleven, ninth, weigh, sixteen, sixty, tenth, thirteen, fourteen, seventeen, eighteen, twentieth, seventy, metre, eighty, ninety, nineteen, twelfth, kilometre, kilo]
  - title: 基础复习：性质特征 5
    headwords: [cute, strange, "false", tiny, bright, empty, dirty, wet, loud, pink, tall, colour, grey, thin, thick, awful, silent, ugly, smooth, narrow, purple, convenient]
  - title: 基础复习：衔接与语法词 6
    headwords: [perhaps, anyway, therefore, depend, whose, below, mine, shall, except, unless, nobody, whom, everybody, somebody, herself, nor, neither, yours, whenever, ourselves, anybody, beside, ours, hers]
