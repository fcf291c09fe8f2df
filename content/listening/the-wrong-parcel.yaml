title: The Wrong Parcel
examType: 四级
level: 1
year: 2027
premium: false
transcript:
  - speaker: female
    en: Hello, I ordered a desk lamp from your website, but I've just opened the parcel and found a coffee maker.
    zh: 你好，我在你们网站订了一盏台灯，可刚才打开包裹，里面是一台咖啡机。
  - speaker: male
    en: I do apologise. It appears that two address labels were switched at our warehouse.
    zh: 实在抱歉。看来是我们仓库把两张地址标签贴反了。
  - speaker: female
    en: Can you replace it quickly? My roommate goes to bed early, and I have exams to prepare for.
    zh: 能尽快换吗？我室友睡得早，而我得准备考试。
  - speaker: male
    en: Standard delivery would arrive on Friday, but I'll send it express, so you'll have it on Wednesday.
    zh: 普通配送周五到，不过我会发加急件，您周三就能收到。
  - speaker: female
    en: Do I have to post this machine back?
    zh: 我需要把这台机器寄回去吗？
  - speaker: male
    en: No, just hand it to the driver who brings the lamp. We'll also give you fifteen percent off your next order.
    zh: 不用，交给送台灯的司机就行。您下次下单还可以享受八五折。
  - speaker: female
    en: Well, that's more than I expected. Thank you.
    zh: 哦，这比我预想的还好。谢谢。
questions:
  - stem: Why is the woman calling?
    options:
      - Her parcel has not arrived.
      - She received the wrong item.
      - Her lamp has stopped working.
      - She wants to cancel an order.
    answerIndex: 1
    explanation: 她说订的是台灯，却“found a coffee maker”。包裹已经到了，只是东西不对，所以 has not arrived 不对。
  - stem: What caused the problem?
    options:
      - She gave an old address.
      - The website broke down.
      - Two labels were mixed up.
      - The driver lost his way.
    answerIndex: 2
    explanation: 男士解释“two address labels were switched at our warehouse”。错在仓库，不是她给了 old address。
  - stem: Why does the woman probably need the lamp?
    options:
      - To make her room look more attractive.
      - To replace one she broke before her exams.
      - To give her roommate a birthday surprise.
      - To study without disturbing her roommate.
    answerIndex: 3
    explanation: 她说“My roommate goes to bed early, and I have exams to prepare for”，可推知她想夜里复习又不影响室友。replace 在对话里指换货，她没有说打坏过台灯。
  - stem: When will the lamp arrive?
    options:
      - On Monday.
      - On Wednesday.
      - On Thursday.
      - On Friday.
    answerIndex: 1
    explanation: 男士说发加急件，“you'll have it on Wednesday”。Friday 是普通配送的到货时间。
  - stem: How does the woman feel in the end?
    options:
      - Impatient.
      - Doubtful.
      - Embarrassed.
      - Satisfied.
    answerIndex: 3
    explanation: 她最后说“that's more than I expected”并道谢，说明很满意。她开头确实着急，但 Impatient 不是最后的态度。
