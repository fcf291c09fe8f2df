title: A Week Without a Phone
examType: 中考
level: 2
year: 2027
premium: true
transcript:
  - speaker: male
    en: Welcome to School Radio. Today's guest is Julia, who has just spent a week without her phone.
    zh: 欢迎收听校园广播。今天的嘉宾是朱莉娅，她刚度过了没有手机的一周。
  - speaker: male
    en: Julia, was it your parents' idea?
    zh: 朱莉娅，这是你父母的主意吗？
  - speaker: female
    en: No, it was mine. My phone showed that I was using it four hours a day, and I was shocked.
    zh: 不，是我自己的主意。手机显示我每天用它四个小时，我吓了一跳。
  - speaker: male
    en: What was the hardest part?
    zh: 最难的是什么？
  - speaker: female
    en: I thought I'd miss games most, but it was actually music. The bus ride felt so long without it.
    zh: 我原以为最想念的会是游戏，结果是音乐。没有音乐，坐公交车的时间显得特别长。
  - speaker: male
    en: Did anything go wrong?
    zh: 出过什么岔子吗？
  - speaker: female
    en: On Tuesday our volleyball practice was moved, and everyone got the message except me. I waited alone in the gym for half an hour.
    zh: 周二排球训练改期了，除了我大家都收到了消息。我一个人在体育馆等了半小时。
  - speaker: male
    en: And the good side?
    zh: 那好的一面呢？
  - speaker: female
    en: I slept better, and my grandfather taught me to play chess. I never knew he was so funny.
    zh: 我睡得更好了，爷爷还教会了我下棋。我以前都不知道他这么风趣。
  - speaker: male
    en: So will you give up your phone for good?
    zh: 那你会从此不用手机吗？
  - speaker: female
    en: No, it's too useful. But now I leave it in the living room at night.
    zh: 不会，它太有用了。不过现在我晚上把它留在客厅。
  - speaker: male
    en: Any advice for our listeners?
    zh: 对听众有什么建议吗？
  - speaker: female
    en: Start small. Try just one meal without it, and see what you notice.
    zh: 从小事做起。先试试一顿饭不看手机，看看会发现什么。
questions:
  - stem: Why did Julia stop using her phone?
    options:
      - Her parents told her to stop.
      - It was not working well.
      - She was using it too much.
    answerIndex: 2
    explanation: 她发现自己“using it four hours a day”，十分吃惊。她明确说这不是 parents 的主意。
  - stem: What did Julia miss most?
    options:
      - Messages.
      - Music.
      - Games.
    answerIndex: 1
    explanation: 她说“it was actually music”。Games 是她原以为会最想念的。
  - stem: What happened on Tuesday?
    options:
      - She lost a volleyball match.
      - She missed a change of plan.
      - She took the wrong bus to school.
    answerIndex: 1
    explanation: 训练改了，“everyone got the message except me”。那只是一次训练，没有输掉 match 的事。
  - stem: What did Julia gain from the week?
    options:
      - She became a better volleyball player.
      - She got higher marks in her exams.
      - She got to know her grandfather better.
    answerIndex: 2
    explanation: 她说爷爷教她下棋，“I never knew he was so funny”。排球只出现在她白等一场的事里，没有说球技提高。
  - stem: What does Julia think about phones now?
    options:
      - They are useful but need limits.
      - They are best used at mealtimes.
      - Students should give them up for good.
    answerIndex: 0
    explanation: 她说“it's too useful”，但晚上把手机留在客厅，可见主张有节制地用。give them up for good 被她直接否定。
