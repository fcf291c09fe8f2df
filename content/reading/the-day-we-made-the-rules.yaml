title: The Day We Made the Rules
examType: 分班考
edition: 人教版
level: 2
year: 2027
premium: false
passage: |
  "There are too many rules in this class," Jack said one Monday. "Don't run. Don't eat. Put up your hand. We can't do anything!" To our surprise, Ms Clark agreed to try a day with no class rules.

  Tuesday began well. We sat with our friends and ate cookies in maths. But in English, everyone talked at the same time, and nobody could hear the end of the story. At lunch, no one waited in line, so it took forty minutes to get our food instead of ten. There was no time left to play. In the afternoon, Jack sat on someone's chocolate cake in his new white trousers.

  On Wednesday, Ms Clark gave us a large piece of paper. "Would you like another day like that," she asked, "or would you like to write your own rules?" Jack's hand was the first to go up, and he waited quietly until she called his name.

  We talked for an hour and wrote six rules. Then Ms Clark put the old list next to ours. Five of them were just the same! But now we know why we need them.
questions:
  - stem: What did Jack think on Monday?
    options:
      - Ms Clark talked too fast.
      - The lunch line was too long.
      - The class had too many rules.
      - The lessons were too difficult.
    answerIndex: 2
    explanation: Jack 说“There are too many rules in this class”。午饭等得久是周二的事，“The lunch line was too long”不对。
  - stem: What happened in the English lesson?
    options:
      - It was too noisy to hear.
      - The students fell asleep.
      - Ms Clark forgot the story.
      - Someone sat on a cake.
    answerIndex: 0
    explanation: 英语课上“everyone talked at the same time, and nobody could hear the end of the story”。“Someone sat on a cake”发生在下午，文中没有说是英语课。
  - stem: How much longer than usual did it take to get lunch?
    options:
      - Ten minutes.
      - Twenty minutes.
      - Thirty minutes.
      - Forty minutes.
    answerIndex: 2
    explanation: 文中说“it took forty minutes to get our food instead of ten”，比平时多三十分钟。“Forty minutes”是总共用的时间。
  - stem: What does Jack's action on Wednesday show?
    options:
      - He was afraid of Ms Clark.
      - He changed his mind about rules.
      - He had nothing to say.
      - He wanted another day without rules.
    answerIndex: 1
    explanation: 曾抱怨举手规定的 Jack 主动举手，还“waited quietly until she called his name”，说明他改变了看法。他自觉守规矩，所以“He wanted another day without rules”不对。
  - stem: What did the students learn?
    options:
      - Friends should not sit together.
      - Rules are there for a reason.
      - Old rules are usually wrong.
      - Teachers should make all the rules.
    answerIndex: 1
    explanation: 结尾“now we know why we need them”点明规则自有道理。新写的六条里有五条和原来一样，“Old rules are usually wrong”不对。
