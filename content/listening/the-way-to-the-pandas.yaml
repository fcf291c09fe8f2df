title: The Way to the Pandas
examType: 小升初
level: 1
year: 2027
premium: true
transcript:
  - speaker: male
    en: Excuse me, where are the pandas? I can only find the monkeys.
    zh: 请问，熊猫在哪里？我只找到了猴子。
  - speaker: female
    en: Go straight and turn left at the lake. They are next to the elephants.
    zh: 直走，到湖边左转。它们在大象旁边。
  - speaker: male
    en: Is it far? Should I take the zoo bus?
    zh: 远吗？我要坐园内巴士吗？
  - speaker: female
    en: No, just walk. It takes five minutes.
    zh: 不用，走过去就行，五分钟就到。
  - speaker: male
    en: Good! I want to draw them for my homework.
    zh: 太好了！我想把它们画下来当作业。
  - speaker: female
    en: Then go now. They are eating, but they will go to sleep soon.
    zh: 那现在就去吧。它们正在吃东西，不过很快就要睡觉了。
  - speaker: male
    en: Thank you very much!
    zh: 非常感谢！
questions:
  - stem: Where should the boy turn left?
    options:
      - At the bus stop.
      - At the gate.
      - At the lake.
    answerIndex: 2
    explanation: 女士说“turn left at the lake”。对话提到了园内巴士，但没有说在 bus stop 转弯。
  - stem: Which animals are next to the pandas?
    options:
      - The tigers.
      - The monkeys.
      - The elephants.
    answerIndex: 2
    explanation: 女士说“They are next to the elephants”。monkeys 是男孩已经找到的动物。
  - stem: How will the boy get there?
    options:
      - By boat.
      - On foot.
      - By bus.
    answerIndex: 1
    explanation: 女士说“No, just walk”，男孩表示赞同。By bus 是他问的办法，被否定了。
  - stem: What does the boy want to do?
    options:
      - Feed the pandas.
      - Draw the pandas.
      - Take some photos.
    answerIndex: 1
    explanation: 男孩说“I want to draw them for my homework”。熊猫正在吃东西，但他没有说要 Feed the pandas。
  - stem: Why should the boy go now?
    options:
      - The pandas will sleep soon.
      - The bus is leaving.
      - The zoo is going to close soon.
    answerIndex: 0
    explanation: 女士说“they will go to sleep soon”。soon 说的是熊猫快睡了，不是动物园要 close。
