title: How Bees Give Directions
examType: 分班考
edition: 北师大版
level: 2
year: 2027
premium: true
passage: |
  When you find a good restaurant, you tell your friends where it is. Honeybees do the same thing, but they do it by dancing.

  A bee that finds flowers flies home and climbs onto the wall of the honeycomb. If the flowers are very near, she runs in small circles. If they are far away, she dances in the shape of the number 8. In the middle of the 8, she runs in a straight line and shakes her body from side to side.

  That line carries two messages. The first is direction. Running straight up means "Fly towards the sun", and running straight down means "Fly away from the sun". The second is distance. The longer she shakes, the farther away the flowers are.

  It is dark inside the hive, so the other bees cannot watch the show. They follow close behind and feel the dancer's movements. They also smell the flowers on her body. Then they fly out and find the place, even when it is several kilometres away.

  An Austrian scientist, Karl von Frisch, spent many years working out this language. He marked bees with spots of paint so that he could tell them apart. In 1973, he shared a Nobel Prize.
questions:
  - stem: What does a bee do when the flowers are very near?
    options:
      - She flies towards the sun.
      - She runs in circles.
      - She makes a loud sound.
      - She dances in a big 8.
    answerIndex: 1
    explanation: 第二段说“If the flowers are very near, she runs in small circles”。花在远处时才跳 8 字舞，“She dances in a big 8”不对。
  - stem: A bee runs straight down and shakes for a long time. Where are the flowers?
    options:
      - Near, towards the sun.
      - Near, away from the sun.
      - Far, towards the sun.
      - Far, away from the sun.
    answerIndex: 3
    explanation: 向下跑表示“Fly away from the sun”，而“The longer she shakes, the farther away the flowers are”。“Far, towards the sun”对应的是向上跑。
  - stem: How do the other bees get the message?
    options:
      - By following the sunlight inside.
      - By watching from far away.
      - By looking at spots of paint.
      - By feeling and smelling the dancing bee.
    answerIndex: 3
    explanation: 蜜蜂们“feel the dancer's movements”，还会闻她身上的花香。蜂巢里很黑，“By watching from far away”不对。
  - stem: Why did von Frisch put paint on bees?
    options:
      - To know which bee was which.
      - To help them see in the dark.
      - To make them look like flowers.
      - To stop them from flying away.
    answerIndex: 0
    explanation: 文中说“so that he could tell them apart”，tell apart 意为“区分”。颜料是给科学家看的，“To help them see in the dark”不对。
  - stem: What is the passage mainly about?
    options:
      - Who won a Nobel Prize.
      - How bees share information.
      - How bees make their honey.
      - Why flowers need bees.
    answerIndex: 1
    explanation: 第一段点题：蜜蜂也会告诉同伴食物在哪里，“but they do it by dancing”。诺贝尔奖只是结尾的补充，“Who won a Nobel Prize”不能概括全文。
