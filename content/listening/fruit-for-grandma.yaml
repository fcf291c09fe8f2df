title: Fruit for Grandma
examType: 小升初
level: 1
year: 2027
premium: false
transcript:
  - speaker: male
    en: Good afternoon! Can I help you?
    zh: 下午好！想买点什么？
  - speaker: female
    en: Yes, I want some fruit for my grandma. She is coming this evening.
    zh: 我想给奶奶买些水果。她今晚要来。
  - speaker: male
    en: How about these apples? They are very sweet.
    zh: 这些苹果怎么样？很甜的。
  - speaker: female
    en: They are too hard for her teeth. How much are the bananas?
    zh: 她的牙咬不动。香蕉多少钱？
  - speaker: male
    en: Eight yuan a kilo.
    zh: 八元一公斤。
  - speaker: female
    en: Two kilos, please. Here is twenty yuan.
    zh: 请给我两公斤。给您二十元。
  - speaker: male
    en: And here is four yuan back. Do you need a bag?
    zh: 找你四元。需要袋子吗？
  - speaker: female
    en: No, thanks. I have a basket on my bike.
    zh: 不用了，谢谢。我的自行车上有个筐。
questions:
  - stem: Where are the speakers?
    options:
      - At Grandma's home.
      - In a bike shop.
      - In a fruit shop.
    answerIndex: 2
    explanation: 男士问“Can I help you”，女孩说“I want some fruit”，可见是在水果店。奶奶还没来，这里也不是 Grandma's home。
  - stem: When is the girl's grandma coming?
    options:
      - This morning.
      - This afternoon.
      - This evening.
    answerIndex: 2
    explanation: 女孩说“She is coming this evening”。afternoon 只出现在开头的问候里。
  - stem: Why doesn't the girl buy apples?
    options:
      - They are too hard.
      - They are not sweet.
      - They are too small.
    answerIndex: 0
    explanation: 女孩说“They are too hard for her teeth”。店主说苹果很甜，not sweet 与原文相反。
  - stem: How much does the girl spend?
    options:
      - 8 yuan.
      - 16 yuan.
      - 20 yuan.
    answerIndex: 1
    explanation: 香蕉“Eight yuan a kilo”，她要“Two kilos”，共 16 元。20 yuan 是她递过去的钱，店主还找了 4 元。
  - stem: How will the girl take the fruit home?
    options:
      - In a basket.
      - In a bag.
      - In a box.
    answerIndex: 0
    explanation: 女孩说“I have a basket on my bike”。店主问她要不要 bag，她说不用。
