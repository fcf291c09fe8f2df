title: A City like a Sponge
examType: 中考
edition: 北师大版
level: 3
year: 2027
premium: true
passage: |
  When rain falls on a forest, most of it sinks into the ground. When it falls on a city, it lands on roofs, roads and car parks, and has nowhere to go but the drains. In a big storm, the pipes fill up and streets turn into rivers. Strangely, the same city may be short of water a few months later, because all that rain was sent away as fast as possible.

  The usual answer has been to build bigger pipes and higher walls. But Chinese landscape designer Yu Kongjian, who grew up in a village in Zhejiang, argued for a different approach. As a boy, he had seen how farmers used ponds and fields to hold water in the wet season and save it for the dry one. Instead of fighting water, he said, we should make friends with it.

  This is the idea behind "sponge cities". Pavements are made of materials that let water through. Roofs are covered with plants. Low gardens beside the roads collect rain and clean it as it passes through the soil. Some parks are even designed to be flooded. In Jinhua, one riverside park disappears under water during heavy summer rains, while people cross above it on a colourful bridge. When the water goes down, it leaves rich mud that feeds the grasses.

  There are other benefits, too. Green spaces cool the air, and birds and frogs return to places they left long ago.

  However, every sponge can hold only so much. In the most serious storms, parks and gardens are not enough, so cities still need good drains and early warnings. Sponge design cannot replace these, but it can take a lot of the pressure off them, and unlike a pipe, it is somewhere to enjoy on a sunny day.
questions:
  - stem: Why do cities flood more easily than forests?
    options:
      - Cities have too many ponds.
      - Hard surfaces keep rain out of the ground.
      - Much more rain falls on cities than on forests.
      - City people use too much water.
    answerIndex: 1
    explanation: 第一段说雨水落在屋顶和路面上，“has nowhere to go but the drains”。文中比较的是雨水的去向，不是雨量，“Much more rain falls on cities than on forests”不对。
  - stem: Where did Yu Kongjian's idea come from?
    options:
      - Farming in his home village.
      - A book about foreign cities.
      - A bridge he saw in Jinhua.
      - His work on bigger pipes.
    answerIndex: 0
    explanation: 第二段说“As a boy, he had seen how farmers used ponds and fields to hold water”。金华的公园是这种理念的应用，“A bridge he saw in Jinhua”不是来源。
  - stem: Why does the writer mention the park in Jinhua?
    options:
      - To show the damage that storms can do.
      - To describe a mistake in city design.
      - To give an example of planned flooding.
      - To suggest a place for summer swimming.
    answerIndex: 2
    explanation: 前一句是“Some parks are even designed to be flooded”，金华的公园就是例子。被淹是有意设计的，还带来肥泥，“To show the damage that storms can do”不对。
  - stem: What does "every sponge can hold only so much" mean?
    options:
      - Sponge design cannot deal with every storm.
      - Sponge materials break easily.
      - Sponge cities need more rain.
      - Sponge parks cost too much.
    answerIndex: 0
    explanation: 下一句解释“In the most serious storms, parks and gardens are not enough”，即吸水能力有限。so much 指水量而非费用，“Sponge parks cost too much”不对。
  - stem: What does the writer think of sponge design?
    options:
      - It should take the place of all pipes.
      - It is suitable only for villages.
      - It works well together with drains.
      - It looks nice but is of little use.
    answerIndex: 2
    explanation: 结尾说它“can take a lot of the pressure off them”，但城市仍需要排水系统。文中明说不能取代，“It should take the place of all pipes”不对。
