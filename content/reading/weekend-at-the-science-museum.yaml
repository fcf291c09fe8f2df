title: Weekend at the Science Museum
examType: 小升初
edition: 人教版
level: 1
year: 2027
premium: true
passage: |
  What are you going to do this weekend? Come to Green City Science Museum! We are open from 9 a.m. to 5 p.m.

  Robot Football: Saturday, 10 a.m., Room 1. Watch six small robots play a match. You can give your favourite robot a name.

  A Trip to the Moon: Saturday, 2 p.m., Room 2. See a short film and try on a space suit.

  Paper Planes: Sunday, 10 a.m., in the garden. Make a plane and see how far it flies. If it rains, we will meet in Room 3.

  Tickets are 20 yuan for adults and 10 yuan for children. Children under eight must come with an adult. The museum is next to the post office. Take the No. 6 bus.
questions:
  - stem: What can children do in Room 1?
    options:
      - Try on a space suit.
      - Watch robots play.
      - Fly a paper plane.
      - Make a small robot.
    answerIndex: 1
    explanation: Room 1 的活动是“Watch six small robots play a match”。孩子们可以给机器人起名字，但不能动手制作，“Make a small robot”不对。
  - stem: Lily loves space. When should she come?
    options:
      - On Saturday morning.
      - On Saturday afternoon.
      - On Sunday morning.
      - On Sunday afternoon.
    answerIndex: 1
    explanation: '与太空有关的是“A Trip to the Moon: Saturday, 2 p.m.”，在周六下午。“On Saturday morning”是机器人足球赛的时间。'
  - stem: Where will Paper Planes be on a rainy day?
    options:
      - In Room 1.
      - In Room 2.
      - In Room 3.
      - In the garden.
    answerIndex: 2
    explanation: 文中说“If it rains, we will meet in Room 3”。“In the garden”是不下雨时的地点。
  - stem: How much will a father and his two children pay?
    options:
      - 20 yuan.
      - 30 yuan.
      - 40 yuan.
      - 60 yuan.
    answerIndex: 2
    explanation: 票价是“20 yuan for adults and 10 yuan for children”，20＋10＋10＝40 元。“30 yuan”少算了一个孩子。
  - stem: What is this text for?
    options:
      - To ask people to visit a museum.
      - To teach people how to make planes.
      - To tell a story about the moon.
      - To sell toy robots.
    answerIndex: 0
    explanation: 开头的“Come to Green City Science Museum”以及时间、票价都说明这是邀请大家参观的海报。文中没有折纸飞机的步骤，“To teach people how to make planes”不对。
