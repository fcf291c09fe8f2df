title: Where Is the Cat?
examType: 小升初
level: 1
year: 2027
premium: false
transcript:
  - speaker: female
    en: Dad, I can't find Snowball! It's time for her lunch.
    zh: 爸爸，我找不到雪球了！她该吃午饭了。
  - speaker: male
    en: Is she under your bed? She often plays there.
    zh: 她在你床底下吗？她常在那儿玩。
  - speaker: female
    en: No, and she isn't in the kitchen.
    zh: 不在，也不在厨房。
  - speaker: male
    en: Wait, why is my hat moving on the sofa?
    zh: 等等，我的帽子怎么在沙发上动？
  - speaker: female
    en: I can see a white tail! She is sleeping under your hat.
    zh: 我看到一条白尾巴！她在你的帽子下面睡觉呢。
  - speaker: male
    en: But I need it. It's sunny, and I'm going to water the flowers.
    zh: 可我要戴呀。太阳很大，我正要去浇花。
  - speaker: female
    en: That's easy. I'll bring her fish here, and she will come out.
    zh: 这好办。我把她的鱼拿过来，她就会出来了。
questions:
  - stem: Why is the girl looking for Snowball?
    options:
      - To give her lunch.
      - To play a game with her.
      - To give her a bath.
    answerIndex: 0
    explanation: 女孩说“It's time for her lunch”。爸爸说的是猫常在床下玩，女孩找她不是为了 play a game。
  - stem: Where is Snowball?
    options:
      - Under the bed.
      - On the sofa.
      - In the kitchen.
    answerIndex: 1
    explanation: 爸爸说“my hat moving on the sofa”，猫就在帽子下面。Under the bed 是爸爸的猜测，女孩否定了。
  - stem: What colour is Snowball's tail?
    options:
      - White.
      - Brown.
      - Black.
    answerIndex: 0
    explanation: 女孩说“I can see a white tail”。Black 和 Brown 虽是猫常见的毛色，对话里都没有出现。
  - stem: What is Dad going to do?
    options:
      - Water the flowers.
      - Cook fish for lunch.
      - Buy a hat.
    answerIndex: 0
    explanation: 爸爸说“I'm going to water the flowers”。鱼是女孩要拿给猫的，爸爸并不是要 Cook fish。
  - stem: How will the girl get the hat back?
    options:
      - By calling the cat's name.
      - By using some food.
      - By moving the sofa.
    answerIndex: 1
    explanation: 女孩说“I'll bring her fish here, and she will come out”，她要用食物把猫引出来。moving 在对话里说的是帽子，不是搬沙发。
