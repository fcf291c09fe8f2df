title: The Case of the Missing Painting
examType: 中考
edition: 译林版
level: 3
year: 2027
premium: true
passage: |
  It had snowed from midnight until six, and the town was white and silent when Detective Lu arrived at the Hill Art Museum at seven. A small but valuable painting had disappeared from the second floor. The guard had seen it on his two o'clock walk, but at five the wall was empty. No doors or windows were broken, and apart from the guard, who had been with a workmate all night, only three people had keys.

  Detective Lu visited them one by one. Mrs Fang, the manager, came to the door with a red nose. "I've been in bed with a cold since yesterday," she said. The snow on her front path lay smooth and deep.

  Mr Bell, the cleaner, was clearing his steps. "I was on the night train from my sister's," he said. "It got in at half past six." A call to the station showed that this was true.

  The last was Mr Stone, who repaired the museum's pictures. He lived ten kilometres out of town. "How terrible!" he said. "I drove home at eight last night, and neither I nor my car has moved since." Detective Lu looked along the street. Every car was wearing a thick white coat, except Mr Stone's, which had only a thin one.

  "You take good care of your car," she said. "Do you brush it during the night?"

  "Of course not. I was fast asleep."

  "Then perhaps you can explain why six hours of snow fell on your neighbours' cars, and only about one hour of snow fell on yours."

  Mr Stone opened his mouth and closed it again. Twenty minutes later, the painting was found under his bed, carefully wrapped in a blanket.
questions:
  - stem: When was the painting taken?
    options:
      - Before midnight.
      - Between midnight and two.
      - Between two and five.
      - Between six and seven.
    answerIndex: 2
    explanation: 第一段说“The guard had seen it on his two o'clock walk, but at five the wall was empty”。两点时画还在，“Between midnight and two”不对。
  - stem: Why did Detective Lu visit only three people?
    options:
      - They all lived near the museum.
      - The thief had probably used a key.
      - They all knew how to paint.
      - The guard had seen them at the museum.
    answerIndex: 1
    explanation: “No doors or windows were broken”，说明窃贼很可能用了钥匙。保安看到的是画，不是嫌疑人，“The guard had seen them at the museum”不对。
  - stem: How did Detective Lu know that Mr Bell was telling the truth?
    options:
      - She checked with the station.
      - She looked at the snow on his steps.
      - She spoke to his sister.
      - She saw his train ticket.
    answerIndex: 0
    explanation: 文中说“A call to the station showed that this was true”。他只是提到从姐妹家回来，侦探并没有联系她，“She spoke to his sister”不对。
  - stem: What did the thin snow on Mr Stone's car suggest?
    options:
      - It had been parked there since eight.
      - It had broken down in the cold.
      - It was newer than the other cars.
      - It had been driven somewhere during the night.
    answerIndex: 3
    explanation: 别的车积了六小时的雪，他的车上“only about one hour of snow”，说明夜里开出去过。“It had been parked there since eight”是他的谎话。
  - stem: How did Detective Lu solve the case?
    options:
      - By watching the museum's videos.
      - By waiting for the thief to come back.
      - By searching all three people's homes.
      - By comparing words with what she saw.
    answerIndex: 3
    explanation: 他说“neither I nor my car has moved since”，侦探却发现积雪与这话不符。她是先识破谎言才找到画的，“By searching all three people's homes”没有依据。
