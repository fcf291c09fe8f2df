title: Getting Ready for Sports Day
examType: 小升初
level: 2
year: 2027
premium: true
transcript:
  - speaker: male
    en: Sports Day is next Wednesday, Nancy. Will you do the high jump again?
    zh: 南希，下周三就是运动会了。你还参加跳高吗？
  - speaker: female
    en: Not this year. I'm going to run the four hundred metres.
    zh: 今年不了。我要跑四百米。
  - speaker: male
    en: Wow! Do you run every day?
    zh: 哇！你每天都跑步吗？
  - speaker: female
    en: Yes, before breakfast. My dog runs with me, and he always wins!
    zh: 是的，早饭前跑。我的狗陪我跑，而且总是它赢！
  - speaker: male
    en: I wanted to do the long jump, but I hurt my foot last week.
    zh: 我本想参加跳远，可上周脚受伤了。
  - speaker: female
    en: I'm sorry to hear that. Did you hurt it playing football?
    zh: 真遗憾。是踢足球时伤的吗？
  - speaker: male
    en: No, a big dictionary fell on it.
    zh: 不是，是被一本大词典砸的。
  - speaker: female
    en: Poor Henry! Will you stay at home that day?
    zh: 可怜的亨利！那天你会待在家里吗？
  - speaker: male
    en: No, I'll sit by the playground and take photos for the school newspaper.
    zh: 不，我会坐在操场边给校报拍照。
  - speaker: female
    en: Please take a good one of me. I'll be in a red T-shirt.
    zh: 请给我拍张好看的。我会穿红色T恤。
  - speaker: male
    en: OK, but don't run too fast for my camera!
    zh: 好，不过别跑太快，我的相机会跟不上的！
questions:
  - stem: What will Nancy do on Sports Day?
    options:
      - Do the high jump.
      - Do the long jump.
      - Run in a race.
    answerIndex: 2
    explanation: 南希说“I'm going to run the four hundred metres”。high jump 是她以前参加的项目。
  - stem: When does Nancy run every day?
    options:
      - In the morning.
      - At noon.
      - In the evening.
    answerIndex: 0
    explanation: 她说“before breakfast”，早饭前就是早晨。遛狗虽常在 evening，但对话不是这样说的。
  - stem: How did Henry hurt his foot?
    options:
      - A dog jumped on it.
      - A book fell on it.
      - He fell in a football game.
    answerIndex: 1
    explanation: 亨利说“a big dictionary fell on it”，词典是一种书。football 是南希的猜测，被他否定了。
  - stem: What will Henry do next Wednesday?
    options:
      - Sell newspapers.
      - Stay at home.
      - Take photos.
    answerIndex: 2
    explanation: 他说要“take photos for the school newspaper”。他是给校报拍照，不是 Sell newspapers。
  - stem: What are they mainly talking about?
    options:
      - Their plans for a school event.
      - Their favourite pets at home.
      - Their new sports clothes.
    answerIndex: 0
    explanation: 对话从“Sports Day is next Wednesday”开始，一直在谈两人那天做什么。狗只是顺带一提，pets 不是主题。
