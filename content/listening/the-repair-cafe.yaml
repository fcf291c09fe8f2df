title: The Repair Cafe
examType: 中考
level: 4
year: 2027
premium: false
transcript:
  - speaker: female
    en: When my grandmother's old radio stopped working, my father said we should just buy her a new one.
    zh: 奶奶的旧收音机不响了，爸爸说给她买台新的就行。
  - speaker: female
    en: But she refused, because it was the first present my grandfather ever gave her.
    zh: 可她不肯，因为那是爷爷送给她的第一件礼物。
  - speaker: female
    en: Two shops told me that it was too old to fix. Then a classmate mentioned the Repair Cafe.
    zh: 两家店都说它太旧，修不了。后来一位同学提到了“修理咖啡馆”。
  - speaker: female
    en: It opens in our community centre on the first Sunday of every month, and everyone who works there is a volunteer.
    zh: 它每月第一个周日在社区中心开放，在那里干活的都是志愿者。
  - speaker: female
    en: The service is free, but there is one rule. You can't leave your things and walk away; you have to stay and help.
    zh: 服务是免费的，但有一条规矩：不能放下东西就走，必须留下来一起修。
  - speaker: female
    en: I sat down with Mr Baker, a retired engineer, who handed me a tool and told me to open the back.
    zh: 我在退休工程师贝克先生身边坐下，他递给我一件工具，让我打开后盖。
  - speaker: female
    en: My hands were shaking, as I was sure I would make things worse.
    zh: 我的手直发抖，觉得自己肯定会越修越糟。
  - speaker: female
    en: We spent an hour checking every part, and finally found one broken wire.
    zh: 我们花了一个小时检查每个零件，终于发现有一根线断了。
  - speaker: female
    en: Joining it again took only five minutes, and suddenly music filled the room.
    zh: 重新接上只用了五分钟，屋里一下子响起了音乐。
  - speaker: female
    en: When Grandma heard it that evening, she said nothing, but she listened with her eyes closed until bedtime.
    zh: 那天晚上奶奶听到它的声音，什么也没说，只是闭着眼睛一直听到睡觉。
  - speaker: female
    en: Now I go back every month as Mr Baker's helper.
    zh: 现在我每个月都去给贝克先生当助手。
  - speaker: female
    en: I used to ask how much a new thing would cost. These days, I ask what is wrong with the old one.
    zh: 以前我会问买新的要多少钱。如今我会问旧的哪里坏了。
questions:
  - stem: Why didn't Grandma want a new radio?
    options:
      - She did not want to waste money.
      - The old one held special memories.
      - New radios were too hard for her to use.
    answerIndex: 1
    explanation: 短文说那是“the first present my grandfather ever gave her”，有纪念意义。她拒绝不是因为怕 waste money。
  - stem: What is the rule at the Repair Cafe?
    options:
      - Visitors must join in the work.
      - Visitors must bring their own tools.
      - Visitors must buy a drink.
    answerIndex: 0
    explanation: 规矩是“you have to stay and help”。工具是贝克先生递给她的，不必带 own tools。
  - stem: How did the speaker feel when she began?
    options:
      - Nervous.
      - Bored.
      - Proud.
    answerIndex: 0
    explanation: 她说“My hands were shaking”，担心越修越糟，可见很紧张。Proud 或许是修好之后的心情，不是开始时的。
  - stem: What took the most time in the repair?
    options:
      - Joining the broken wire.
      - Waiting for new parts.
      - Finding the problem.
    answerIndex: 2
    explanation: 短文说“We spent an hour checking every part”。Joining the broken wire 只用了五分钟。
  - stem: How has the speaker changed?
    options:
      - She now listens to the radio daily.
      - She now compares prices carefully.
      - She now thinks of repairing first.
    answerIndex: 2
    explanation: 结尾说“These days, I ask what is wrong with the old one”。关心 prices 是她以前的习惯。
