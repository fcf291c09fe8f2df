title: 小学核心词汇
level: A1
premium: false
units:
  - title: 书包和教室
    headwords: [schoolbag, book, pencil, pen, ruler, desk, chair, blackboard, classroom, bag, paper, picture, map, computer, box, school, teacher, student, playground, library]
  - title: 你好，新朋友
    headwords: [hello, hi, name, friend, boy, girl, meet, welcome, please, thank, sorry, fine, "yes", "no", OK, sure, Mr, Mrs, Miss, Ms, dear, goodbye]
  - title: 颜色和玩具
    headwords: [colour, red, yellow, blue, green, black, white, pink, brown, toy, ball, doll, kite, robot, game, play, like, favourite, share]
  - title: 我的家人
    headwords: [family, father, mother, parent, brother, sister, grandfather, grandmother, uncle, aunt, cousin, baby, child, kid, man, woman, people, love, photo, age]
  - title: 数字 1 到 20
    headwords: [one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve, thirteen, fourteen, fifteen, sixteen, seventeen, eighteen, nineteen, twenty]
  - title: 动物朋友
    headwords: [animal, cat, dog, bird, fish, rabbit, pet, panda, monkey, tiger, lion, elephant, bear, zoo, farm, cow, horse, sheep, pig, duck, chicken, mouse, bee, tail]
  - title: 身体和健康
    headwords: [body, head, hair, face, eye, ear, nose, mouth, arm, hand, leg, foot, healthy, strong, ill, hurt, doctor, nurse, hospital, see, hear]
  - title: 水果和零食
    headwords: [fruit, apple, banana, orange, grape, cake, candy, ice cream, juice, milk, water, tea, cup, glass, eat, drink, want]
  - title: 一日三餐
    headwords: [breakfast, lunch, dinner, food, rice, noodle, bread, egg, meat, soup, vegetable, tomato, potato, hungry, cook, cut, make, have]
  - title: 我的家
    headwords: [home, house, room, kitchen, toilet, garden, door, window, wall, floor, bed, table, light, fan, clock, TV, phone, live, open, close]
  - title: 我、你、他
    headwords: [I, you, he, she, it, we, they, my, your, his, her, its, our, their, me, him, us, them, be]
  - title: 在课堂上
    headwords: [class, lesson, subject, Chinese, English, maths, science, art, PE, learn, study, read, write, listen, speak, ask, answer, question, word, right, wrong, easy, difficult]
  - title: 穿衣和购物
    headwords: [clothes, shirt, sweater, coat, dress, skirt, trousers, shorts, sock, shoe, cap, pair, wear, shop, supermarket, buy, sell, money, new, try]
  - title: 我的一天
    headwords: [morning, afternoon, evening, night, time, o'clock, hour, minute, early, late, wake, hurry, begin, do, chore, wash, sweep, clean, tidy, dirty, busy, sleep]
  - title: 运动和爱好
    headwords: [sport, football, basketball, ping-pong, exercise, run, jump, swim, catch, win, music, sing, song, dance, piano, draw, film, story, watch, can, well]
  - title: 天气和四季
    headwords: [weather, sunny, cloudy, windy, rain, snow, ice, umbrella, season, spring, summer, autumn, winter, warm, hot, cool, cold]
  - title: 美丽的大自然
    headwords: [sun, moon, star, earth, space, world, air, tree, flower, grass, plant, hill, river, lake, sea, beach, fire, beautiful]
  - title: 出门去
    headwords: [bike, bus, car, taxi, train, plane, boat, ship, go, come, walk, fly, travel, visit, wait, stop, fast, slow, safe]
  - title: 城市和职业
    headwords: [city, hometown, China, street, park, cinema, place, way, turn, famous, job, work, worker, farmer, driver, police, astronaut, help, hard]
  - title: 它在哪里
    headwords: [left, front, middle, top, back, in, "on", under, behind, beside, between, near, far, over, at, here, there, up, down, out, "off"]
  - title: 心情和性格
    headwords: [happy, sad, angry, excited, tired, feel, cry, worry, kind, nice, clever, helpful, careful, quiet, cute, lovely, think, know, idea]
  - title: 大和小，多和少
    headwords: [big, small, long, short, tall, thin, heavy, old, young, good, bad, best, great, wonderful, interesting, little, many, much, lot, some, any, all, very]
  - title: 星期和日子
    headwords: [Monday, Tuesday, Wednesday, Thursday, Friday, Saturday, Sunday, week, day, today, tomorrow, yesterday, now, next, last, ago, every, always, often, sometimes, never, free]
  - title: 月份和生日
    headwords: [birthday, party, gift, card, candle, wish, holiday, year, month, January, February, March, April, May, June, July, August, September, October, November, December]
  - title: 动一动，说一说
    headwords: [stand, sit, look, find, put, take, bring, give, get, keep, move, use, show, let, say, tell, talk, call, letter, email, Internet]
  - title: 我会提问
    headwords: [what, who, whose, which, where, when, why, how, this, that, these, those, may, will, should, must, not]
  - title: 把句子连起来
    headwords: [and, but, or, because, so, then, before, after, again, also, too, a, an, the, to, from, for, with, of, about, by]
  - title: 第几个
    headwords: [first, second, third, fourth, fifth, sixth, seventh, eighth, ninth, tenth, eleventh, twelfth, thirteenth, fourteenth, fifteenth, sixteenth, seventeenth, eighteenth, nineteenth, twentieth]
  - title: 更大的数
    headwords: [thirty, forty, fifty, sixty, seventy, eighty, ninety, hundred, thousand, million, half, thirtieth, fortieth, fiftieth, sixtieth, seventieth, eightieth, ninetieth, hundredth]
