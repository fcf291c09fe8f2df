title: Getting Ready for Mars
examType: 中考
edition: 译林版
level: 3
year: 2027
premium: false
passage: |
  In films, people on Mars drive fast cars across red deserts. Real life there would be less exciting and far more difficult. The air is too thin to breathe, the average temperature is about sixty degrees below zero, and the journey takes at least six months with today's rockets.

  The biggest problem is that travellers cannot take everything they need. Every extra kilogram requires more fuel, so they will have to make things from what is already there. There is ice under the ground, which could be turned into drinking water. The air is mostly carbon dioxide, and in 2021 a small machine on an American robot succeeded in making oxygen from it. It produced only a few grams, but it proved that the idea works.

  Food is another challenge. In Beijing, volunteers have lived in a closed laboratory called Lunar Palace 1, in an experiment that lasted 370 days. They grew wheat and vegetables, recycled their water and even raised worms to eat. The plants gave them oxygen, and their waste helped to feed the plants.

  Then there is a problem that no machine can solve. A message between Mars and the Earth takes from about three to twenty-two minutes to travel one way, so a normal phone call is impossible. A small group will see only each other for years. For this reason, being easy to live with may matter as much as being good at science.

  Some people ask why we should spend so much on such an unfriendly place. One answer is that a home on Mars must waste almost nothing. If we can learn to live like that there, we can use the same skills on the planet we already have.
questions:
  - stem: Why can't travellers take everything they need to Mars?
    options:
      - Carrying more weight uses more fuel.
      - Things would freeze on the way.
      - The journey is too short.
      - Robots will bring things later.
    answerIndex: 0
    explanation: 第二段说“Every extra kilogram requires more fuel”。低温说的是火星表面，“Things would freeze on the way”不是文中给出的原因。
  - stem: Why was the machine in 2021 important?
    options:
      - It helped a robot to travel much faster.
      - It showed that oxygen can be made on Mars.
      - It found drinking water under the ground.
      - It made enough oxygen for a group of people.
    answerIndex: 1
    explanation: 它用火星空气制出了氧气，“it proved that the idea works”。产量只有几克，“It made enough oxygen for a group of people”不对。
  - stem: What did the volunteers in Lunar Palace 1 do?
    options:
      - They turned ice into rocket fuel.
      - They practised driving in a desert.
      - They produced food in a closed space.
      - They travelled to the moon and back.
    answerIndex: 2
    explanation: 志愿者在封闭实验室里“grew wheat and vegetables”。“月宫一号”位于北京，“They travelled to the moon and back”是望文生义。
  - stem: What kind of person does Paragraph 4 suggest Mars travellers should be?
    options:
      - Quick at repairing all kinds of machines.
      - Happy to work alone.
      - Good at getting on with others.
      - Good at talking on the phone.
    answerIndex: 2
    explanation: 第四段说“being easy to live with may matter as much as being good at science”。他们要多年朝夕相处，而不是独处，“Happy to work alone”不对。
  - stem: What does the writer suggest in the last paragraph?
    options:
      - Everyone will have to move to Mars one day.
      - Mars is friendlier than it looks.
      - Travelling to Mars is a waste of money.
      - Mars research can help life on the Earth.
    answerIndex: 3
    explanation: 结尾说“we can use the same skills on the planet we already have”，即这些本领能用于地球。“Travelling to Mars is a waste of money”是一些人的质疑，不是作者的观点。
