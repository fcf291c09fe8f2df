title: The Panda Keeper
examType: 小升初
edition: 外研版
level: 1
year: 2027
premium: false
passage: |
  Ms Zhao works at a panda centre in Sichuan. She looks after a young panda called Doudou.

  Her day starts at seven. First, she cleans Doudou's room. Then she washes lots of fresh bamboo. Pandas eat for about twelve hours a day, so she is always busy. In the afternoon, she hides pieces of apple in boxes and behind trees. Doudou has to walk and climb to find them. It is good exercise for him.

  The hardest job comes in the evening. Doudou loves to sit in a tall tree, and he doesn't want to come down. Ms Zhao calls and calls, but he doesn't move. Then she takes out his milk bowl. In one minute, he is at her feet!
questions:
  - stem: What does Ms Zhao do first every day?
    options:
      - She cleans Doudou's room.
      - She gets the milk ready.
      - She hides some apples.
      - She washes the fresh bamboo.
    answerIndex: 0
    explanation: 第二段说“First, she cleans Doudou's room”。“She washes the fresh bamboo”跟在 Then 后面，是第二件事。
  - stem: How long do pandas eat every day?
    options:
      - About two hours.
      - About seven hours.
      - About twelve hours.
      - About twenty hours.
    answerIndex: 2
    explanation: 文中说“Pandas eat for about twelve hours a day”。seven 是赵女士开始工作的钟点，所以“About seven hours”不对。
  - stem: Why does Ms Zhao hide the apples?
    options:
      - To give them to the birds.
      - To stop Doudou from eating.
      - To keep them fresh for tomorrow.
      - To make Doudou move more.
    answerIndex: 3
    explanation: 文中说“Doudou has to walk and climb to find them. It is good exercise for him”。藏苹果是让他边找边运动，不是不让他吃，“To stop Doudou from eating”不对。
  - stem: What can we learn about Doudou?
    options:
      - He can't hear well.
      - He is afraid of tall trees.
      - He loves milk.
      - He is very old.
    answerIndex: 2
    explanation: 一拿出奶盆，“In one minute, he is at her feet”，可见他爱喝奶。叫他不动是因为他不想下来，不能推出“He can't hear well”。
  - stem: What is the passage mainly about?
    options:
      - How to climb a tall tree.
      - Different kinds of bamboo.
      - A school trip to Sichuan.
      - A panda keeper's working day.
    answerIndex: 3
    explanation: 文章从“Her day starts at seven”写到傍晚，讲的是饲养员的一天。四川只是她工作的地方，文中没有“A school trip to Sichuan”。
