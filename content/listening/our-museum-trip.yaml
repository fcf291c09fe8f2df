title: Our Museum Trip
examType: 小升初
level: 3
year: 2027
premium: false
transcript:
  - speaker: male
    en: Listen, everyone. Tomorrow we are going to the Science Museum.
    zh: 大家听好。明天我们要去科学博物馆。
  - speaker: male
    en: Please come to the playground at eight. The bus will leave at a quarter past eight.
    zh: 请八点到操场。大巴八点一刻出发。
  - speaker: male
    en: In the morning, we will see a robot play ping-pong.
    zh: 上午我们去看机器人打乒乓球。
  - speaker: male
    en: After lunch, we will watch a film about the moon.
    zh: 午饭后，我们看一部关于月球的电影。
  - speaker: male
    en: You don't need to bring food, because the museum will give us lunch.
    zh: 你们不用带食物，博物馆会提供午餐。
  - speaker: male
    en: But please bring a notebook and some water.
    zh: 不过请带上笔记本和水。
  - speaker: male
    en: You can take photos there, but you must not run.
    zh: 在那里可以拍照，但不许奔跑。
  - speaker: male
    en: And wear your orange school caps, so I can find you easily.
    zh: 还要戴上橙色校帽，这样我就容易找到你们。
questions:
  - stem: When will the bus leave?
    options:
      - At 8:00.
      - At 8:15.
      - At 8:45.
    answerIndex: 1
    explanation: 老师说“The bus will leave at a quarter past eight”，即 8:15。8:00 是到操场集合的时间。
  - stem: What will the children do in the afternoon?
    options:
      - Make a robot.
      - See a film.
      - Play ping-pong.
    answerIndex: 1
    explanation: 老师说“After lunch, we will watch a film about the moon”。ping-pong 是上午机器人表演的项目。
  - stem: What should the children bring?
    options:
      - Some money.
      - Their lunch.
      - A notebook.
    answerIndex: 2
    explanation: 老师说“please bring a notebook and some water”。lunch 由博物馆提供，不用带。
  - stem: What can't the children do in the museum?
    options:
      - Take photos.
      - Run around.
      - Wear caps.
    answerIndex: 1
    explanation: 老师说“you must not run”。Take photos 是允许的。
  - stem: Who is the speaker most likely to be?
    options:
      - A bus driver.
      - A film maker.
      - A teacher.
    answerIndex: 2
    explanation: 他说“Tomorrow we are going to the Science Museum”，还叮嘱大家戴校帽，应是带队老师。bus driver 不会安排全天的活动。
