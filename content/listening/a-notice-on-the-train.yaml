title: A Notice on the Train
examType: 中考
level: 3
year: 2027
premium: false
transcript:
  - speaker: female
    en: Good afternoon, passengers. This is the two o'clock train to Lake City.
    zh: 各位旅客，下午好。本次列车是两点开往湖城的列车。
  - speaker: female
    en: We are sorry that we have stopped. Last night's storm blew a tree onto the line, and workers are moving it now.
    zh: 很抱歉列车临时停车。昨夜的暴风雨把一棵树刮倒在铁轨上，工人正在清理。
  - speaker: female
    en: We were due to arrive at ten past four, but we will now be about thirty minutes late.
    zh: 列车原定四点十分到达，现在预计晚点约三十分钟。
  - speaker: female
    en: If you are changing trains for the airport, don't worry. That train will wait for you at Platform Three.
    zh: 需要换乘去机场的旅客请不要担心，那趟列车会在三号站台等候。
  - speaker: female
    en: While we wait, free tea and water are being served in Car Five. Sandwiches are on sale as usual.
    zh: 等候期间，五号车厢免费供应茶和水。三明治照常出售。
  - speaker: female
    en: Finally, a brown toy bear has been found in Car Eight.
    zh: 最后，我们在八号车厢捡到一只棕色玩具熊。
  - speaker: female
    en: He is sitting safely in our office, but he would very much like to see his owner again.
    zh: 它正安安稳稳地坐在我们的办公室里，不过它很想再见到自己的主人。
questions:
  - stem: Why has the train stopped?
    options:
      - Its engine needs repairing.
      - A tree is blocking the way.
      - A storm is coming this way.
    answerIndex: 1
    explanation: 广播说“Last night's storm blew a tree onto the line”。暴风雨是昨夜的事，storm is coming 不对。
  - stem: About when will the train arrive?
    options:
      - At 4:10.
      - At 4:30.
      - At 4:40.
    answerIndex: 2
    explanation: 原定“ten past four”，将晚点“about thirty minutes”，即 4:40 左右。4:10 是原定时间。
  - stem: What should passengers for the airport do in Lake City?
    options:
      - Take a free bus.
      - Go to Platform Three.
      - Change their tickets at the office.
    answerIndex: 1
    explanation: 广播说“That train will wait for you at Platform Three”。office 是玩具熊所在的地方，不需要去改票。
  - stem: What can passengers get for free?
    options:
      - Drinks.
      - Sandwiches.
      - Toys.
    answerIndex: 0
    explanation: 广播说“free tea and water are being served”。Sandwiches 照常出售，要付钱。
  - stem: Why does the speaker mention a bear?
    options:
      - To sell a new toy.
      - To warn of danger.
      - To find its owner.
    answerIndex: 2
    explanation: 广播说玩具熊“would very much like to see his owner again”，是幽默的失物招领。那只是玩具，谈不上 danger。
