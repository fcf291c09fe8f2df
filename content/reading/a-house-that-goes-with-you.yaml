title: A House That Goes with You
examType: 分班考
edition: 译林版
level: 2
year: 2027
premium: true
passage: |
  What is your dream home like? Mine has no stairs, no corners and no address. It is my grandparents' ger, a round tent on the grassland of Inner Mongolia. I stay there every summer.

  My grandparents keep three hundred sheep. When the grass in one place gets short, they move to another so that it can grow again. Their home moves with them. Four people can take it down in about an hour, and it all fits on one small truck.

  A ger may look simple, but it is very clever. Strong winds go around it easily because it is round. Its walls are covered with thick felt, which is made from wool and keeps out the cold. On hot days, Grandma rolls up the bottom of the felt, and cool air comes in. There is a round window at the top. Grandpa can tell the time from where the sunlight falls.

  Some things are new. A solar panel outside makes electricity for the lights and the fridge.

  My flat in Hohhot is bigger, and I have my own bedroom there. But when I lie in that bed and look up, I see only a white ceiling. In the ger, I see stars.
questions:
  - stem: Why do the grandparents move from place to place?
    options:
      - To sell their sheep in town.
      - To be nearer to the writer.
      - To give the grass time to grow back.
      - To get away from strong winds.
    answerIndex: 2
    explanation: 第二段说“they move to another so that it can grow again”，it 指草。大风是介绍蒙古包形状时提到的，“To get away from strong winds”不是搬家的原因。
  - stem: How does the round shape help?
    options:
      - It makes more electricity.
      - It lets the wind pass easily.
      - It makes the ger light to carry.
      - It keeps the sheep outside.
    answerIndex: 1
    explanation: 文中说“Strong winds go around it easily because it is round”。蒙古包便于搬运是因为能拆开，“It makes the ger light to carry”与形状无关。
  - stem: What does Grandma do on hot days?
    options:
      - She puts water on the walls.
      - She takes the whole ger down.
      - She lifts part of the felt.
      - She closes the top window.
    answerIndex: 2
    explanation: 文中说“Grandma rolls up the bottom of the felt, and cool air comes in”。搬家时才需要拆掉蒙古包，“She takes the whole ger down”不对。
  - stem: How can the writer see stars from bed in the ger?
    options:
      - Through the window at the top.
      - By turning on the solar panel.
      - Through a hole in the old door.
      - By climbing up the stairs.
    answerIndex: 0
    explanation: 前文说“There is a round window at the top”，躺着向上看就能看到星星。蒙古包没有楼梯，“By climbing up the stairs”不对。
  - stem: What is the writer's main purpose?
    options:
      - To sell holidays on the grassland.
      - To describe a much-loved home.
      - To teach readers how to keep sheep.
      - To complain about a small flat.
    answerIndex: 1
    explanation: 文章以“What is your dream home like?”开头，介绍作者心爱的蒙古包。作者说城里的房子更大，“To complain about a small flat”不对。
