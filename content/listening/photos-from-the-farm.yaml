title: Photos from the Farm
examType: 小升初
level: 2
year: 2027
premium: false
transcript:
  - speaker: male
    en: These are nice photos, Emma. Where did you take them?
    zh: 这些照片真好看，埃玛。在哪里拍的？
  - speaker: female
    en: On my aunt's farm. I stayed there for a week in July.
    zh: 在我姑姑的农场。我七月在那里住了一周。
  - speaker: male
    en: Did you go by car?
    zh: 你是坐汽车去的吗？
  - speaker: female
    en: No, by train. It's faster.
    zh: 不，坐火车。火车更快。
  - speaker: male
    en: What did you do there every day?
    zh: 你每天在那里做什么？
  - speaker: female
    en: In the morning, I fed the chickens. In the afternoon, I picked tomatoes.
    zh: 上午喂鸡，下午摘西红柿。
  - speaker: male
    en: Did you ride this horse?
    zh: 你骑这匹马了吗？
  - speaker: female
    en: No, he was too tall for me, but my brother did.
    zh: 没有，它对我来说太高了，不过我哥哥骑了。
  - speaker: male
    en: Look at this photo! Why do you have only half a hat?
    zh: 看这张照片！你的帽子怎么只有一半？
  - speaker: female
    en: I put it on the grass, and a goat ate the other half!
    zh: 我把它放在草地上，一只山羊把另一半吃了！
  - speaker: male
    en: Oh no! Were you angry?
    zh: 哎呀！你生气了吗？
  - speaker: female
    en: No, I couldn't stop laughing. I want to go again next summer, with two hats!
    zh: 没有，我笑得停不下来。明年夏天我还想去，要带两顶帽子！
questions:
  - stem: Whose farm did Emma visit?
    options:
      - Her brother's.
      - Her aunt's.
      - Her grandpa's.
    answerIndex: 1
    explanation: 埃玛说“On my aunt's farm”。brother 只是在农场骑了马，不是农场主人。
  - stem: How did Emma get there?
    options:
      - By plane.
      - By train.
      - By car.
    answerIndex: 1
    explanation: 埃玛回答“No, by train”。By car 是男孩的猜测。
  - stem: What did Emma do in the morning?
    options:
      - She fed the chickens.
      - She rode a horse.
      - She picked tomatoes.
    answerIndex: 0
    explanation: 她说“In the morning, I fed the chickens”。picked tomatoes 是下午做的事。
  - stem: What happened to Emma's hat?
    options:
      - The wind took it away.
      - A goat ate part of it.
      - A horse walked on it.
    answerIndex: 1
    explanation: 她说“a goat ate the other half”。horse 出现在另一张照片里，与帽子无关。
  - stem: How did Emma feel about her holiday?
    options:
      - It was fun.
      - It was too long.
      - It was boring.
    answerIndex: 0
    explanation: 她说“I couldn't stop laughing”，还说“I want to go again”，可见玩得开心。她还想再去，不会觉得 too long。
