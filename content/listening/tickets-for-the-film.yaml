title: Tickets for the Film
examType: 中考
level: 1
year: 2027
premium: false
transcript:
  - speaker: female
    en: Two tickets for Ocean Giants at three o'clock, please.
    zh: 请给我两张三点的《海洋巨兽》的票。
  - speaker: male
    en: I'm afraid only the front row is left. There are plenty of good seats at half past five.
    zh: 恐怕只剩第一排了。五点半那场还有很多好座位。
  - speaker: female
    en: Sitting so close hurts my father's neck, so we'll take the later one. How much is it?
    zh: 坐那么近我爸爸脖子会疼，我们就看晚一点的那场吧。多少钱？
  - speaker: male
    en: Sixty yuan each, and half price for students.
    zh: 每张六十元，学生半价。
  - speaker: female
    en: One adult and one student, then. Here's my student card.
    zh: 那就一张成人票、一张学生票。这是我的学生证。
  - speaker: male
    en: Thanks. There's a cafe downstairs if you need somewhere to wait.
    zh: 谢谢。如果需要地方等，楼下有家咖啡馆。
  - speaker: female
    en: We'll look around the bookshop instead. I need a book on whales for my science report.
    zh: 我们还是去逛书店吧。我写科学报告需要一本关于鲸的书。
questions:
  - stem: When will the girl see the film?
    options:
      - At 3:00.
      - At 5:00.
      - At 5:30.
    answerIndex: 2
    explanation: 好座位在“at half past five”，女孩说“we'll take the later one”。3:00 是她起初想看的场次。
  - stem: Why does she change her plan?
    options:
      - The early show has sold out.
      - The seats left are too close.
      - Her father is going to be late.
    answerIndex: 1
    explanation: 三点那场“only the front row is left”，坐太近爸爸脖子会疼。第一排还有票，所以不是 sold out。
  - stem: How much will she pay?
    options:
      - 60 yuan.
      - 90 yuan.
      - 120 yuan.
    answerIndex: 1
    explanation: 票价是“Sixty yuan each, and half price for students”，成人 60 元加学生 30 元，共 90 元。120 yuan 没有算学生半价。
  - stem: Where will she go before the film?
    options:
      - To a bookshop.
      - To a cafe.
      - To a science museum.
    answerIndex: 0
    explanation: 女孩说“We'll look around the bookshop instead”。cafe 是售票员的建议，instead 表明她没有采纳。
  - stem: What is the man's job?
    options:
      - Selling tickets.
      - Teaching science.
      - Making films.
    answerIndex: 0
    explanation: 女孩向他要“Two tickets”，他介绍座位和票价，可见是售票员。science 只与女孩的报告有关。
