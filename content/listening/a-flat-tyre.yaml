title: A Flat Tyre
examType: 中考
level: 1
year: 2027
premium: false
transcript:
  - speaker: male
    en: You look tired, Helen. Didn't you ride to school today?
    zh: 海伦，你看起来很累。今天没骑车上学吗？
  - speaker: female
    en: I started to, but I rode over some glass near the bridge and got a flat tyre.
    zh: 本来是骑的，可我在桥附近轧到了碎玻璃，车胎瘪了。
  - speaker: male
    en: So you caught a bus?
    zh: 所以你坐公交车了？
  - speaker: female
    en: They don't take bikes. I pushed it for twenty-five minutes, and the ride usually takes only ten.
    zh: 公交车不让带自行车。我推着走了二十五分钟，平时骑车只要十分钟。
  - speaker: male
    en: There's no need to go to a repair shop. My uncle taught me to fix tyres, and I can show you at lunchtime.
    zh: 不用去修车铺。我叔叔教过我补胎，午饭时间我可以教你。
  - speaker: female
    en: Wonderful! But first I'll tell our teacher about that glass, before anyone else rides over it.
    zh: 太好了！不过我要先把碎玻璃的事告诉老师，免得别人也轧上去。
questions:
  - stem: What happened to Helen near the bridge?
    options:
      - She fell off her bike.
      - She missed the school bus.
      - Her tyre was damaged.
    answerIndex: 2
    explanation: 海伦说她“rode over some glass near the bridge and got a flat tyre”。坏的是车胎，她没有说自己 fell off。
  - stem: How did Helen finish her journey?
    options:
      - On foot.
      - By bus.
      - In a car.
    answerIndex: 0
    explanation: 海伦说“I pushed it for twenty-five minutes”，是推车走来的。By bus 是男孩的猜测，公交车不让带自行车。
  - stem: How long does her ride usually take?
    options:
      - 10 minutes.
      - 15 minutes.
      - 25 minutes.
    answerIndex: 0
    explanation: 她说“the ride usually takes only ten”。25 minutes 是今天推车用的时间。
  - stem: What does the boy offer to do?
    options:
      - Take her to a repair shop.
      - Teach her to fix the tyre.
      - Ask his uncle to come and help.
    answerIndex: 1
    explanation: 男孩说“I can show you at lunchtime”，要亲自教她。uncle 是教过他的人，他没有说请叔叔来。
  - stem: What can we learn about Helen?
    options:
      - She is often late for school.
      - She dislikes cycling.
      - She cares about others.
    answerIndex: 2
    explanation: 她要先报告碎玻璃，“before anyone else rides over it”，说明她为别人着想。今天只是意外，推不出 often late。
