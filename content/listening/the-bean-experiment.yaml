title: The Bean Experiment
examType: 分班考
level: 2
year: 2027
premium: false
transcript:
  - speaker: female
    en: How is your science project going, Eric?
    zh: 埃里克，你的科学课题进展如何？
  - speaker: male
    en: Very well. Ten days ago I planted beans in three cups.
    zh: 很顺利。十天前我在三个杯子里种了豆子。
  - speaker: female
    en: Did you put them all in the same place?
    zh: 你把它们都放在同一个地方了吗？
  - speaker: male
    en: No, the first is by the window and the second is in a dark cupboard. I water both every day.
    zh: 没有，第一杯在窗边，第二杯在黑暗的柜子里。这两杯我每天都浇水。
  - speaker: female
    en: And the third?
    zh: 第三杯呢？
  - speaker: male
    en: It's by the window too, but it gets no water. Nothing has come up.
    zh: 也在窗边，但不浇水。什么都没长出来。
  - speaker: female
    en: I guess the one by the window with water is the tallest.
    zh: 我猜窗边浇了水的那棵最高。
  - speaker: male
    en: I thought so too, but the one in the cupboard is taller! It's thin and yellow, though.
    zh: 我原来也这么想，可柜子里的那棵更高！不过它又细又黄。
  - speaker: female
    en: How strange! Why is that?
    zh: 真奇怪！为什么呢？
  - speaker: male
    en: My teacher says it's growing fast to look for light. The window plant is shorter, but it's green and strong.
    zh: 老师说它为了找光才长得快。窗边那棵矮一些，但是又绿又壮。
  - speaker: female
    en: Are you going to write a report?
    zh: 你要写报告吗？
  - speaker: male
    en: No, I took a photo every day, so I'll make a short video. Could you read the words for it?
    zh: 不，我每天都拍了照片，所以要做个短视频。你能帮它配音吗？
  - speaker: female
    en: I'd love to!
    zh: 我很乐意！
questions:
  - stem: When did Eric plant the beans?
    options:
      - Three days ago.
      - A week ago.
      - Ten days ago.
    answerIndex: 2
    explanation: 埃里克说“Ten days ago I planted beans in three cups”。three 是杯子的数量，不是天数。
  - stem: Why has nothing come up in the third cup?
    options:
      - It has no light.
      - It is too cold.
      - It has no water.
    answerIndex: 2
    explanation: 第三杯“by the window too, but it gets no water”。它在窗边，有光，no light 说的是第二杯。
  - stem: What is the plant in the cupboard like?
    options:
      - Green and strong.
      - Short and green.
      - Tall and yellow.
    answerIndex: 2
    explanation: 他说柜子里的那棵“is taller”，而且“thin and yellow”。Green and strong 描述的是窗边那棵。
  - stem: What does the project show?
    options:
      - Beans grow well without any water.
      - Healthy plants need water and light.
      - Plants grow strongest in dark places.
    answerIndex: 1
    explanation: 只有既浇水又见光的那棵“green and strong”。暗处的那棵虽高却细弱，不能说 strongest in dark places。
  - stem: What will the girl help Eric do?
    options:
      - Make a video.
      - Water the beans.
      - Write a report.
    answerIndex: 0
    explanation: 埃里克说“I'll make a short video”，请她配音，她答应了。Write a report 是她的猜测，被否定了。
