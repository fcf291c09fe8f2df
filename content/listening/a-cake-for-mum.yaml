title: A Cake for Mum
examType: 小升初
level: 1
year: 2027
premium: true
transcript:
  - speaker: male
    en: Anna, Mum's birthday is tomorrow. Shall we buy her some flowers?
    zh: 安娜，明天是妈妈的生日。我们给她买些花好吗？
  - speaker: female
    en: Dad is buying flowers. Let's make a cake!
    zh: 爸爸会买花。我们做个蛋糕吧！
  - speaker: male
    en: Great, I love chocolate cake.
    zh: 太好了，我爱吃巧克力蛋糕。
  - speaker: female
    en: But it's for Mum, Jack, and she likes strawberry cake best.
    zh: 可这是给妈妈的，杰克，她最喜欢草莓蛋糕。
  - speaker: male
    en: You're right. We have milk and strawberries, but only one egg.
    zh: 你说得对。我们有牛奶和草莓，但只有一个鸡蛋。
  - speaker: female
    en: We need four eggs. You go to the shop, and I'll draw a card.
    zh: 我们需要四个鸡蛋。你去商店，我来画贺卡。
  - speaker: male
    en: OK. Don't tell Mum!
    zh: 好。别告诉妈妈！
questions:
  - stem: When is Mum's birthday?
    options:
      - Today.
      - Tomorrow.
      - Next Sunday.
    answerIndex: 1
    explanation: 杰克说“Mum's birthday is tomorrow”。他们今天只是做准备，不能选 Today。
  - stem: Who is buying flowers?
    options:
      - Anna.
      - Jack.
      - Dad.
    answerIndex: 2
    explanation: 安娜说“Dad is buying flowers”。Jack 提议过买花，但后来同意做蛋糕。
  - stem: What cake will they make?
    options:
      - A strawberry cake.
      - A banana cake.
      - A chocolate cake.
    answerIndex: 0
    explanation: 安娜说妈妈“likes strawberry cake best”，杰克同意了。chocolate cake 是杰克自己爱吃的。
  - stem: How many more eggs do they need?
    options:
      - One.
      - Three.
      - Four.
    answerIndex: 1
    explanation: 家里“only one egg”，而“We need four eggs”，还差三个。Four 是总数，不是还缺的数量。
  - stem: What will Anna do next?
    options:
      - Draw a card.
      - Talk to Mum.
      - Go to the shop.
    answerIndex: 0
    explanation: 安娜说“I'll draw a card”。Go to the shop 是她让杰克做的事。
