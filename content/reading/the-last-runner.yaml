title: The Last Runner
examType: 小升初
edition: 北师大版
level: 1
year: 2027
premium: false
passage: |
  Friday was our school sports day. Ken was in the 400-metre race. He ran every morning for a month, and he really wanted to win.

  At first, Ken was in second place. Peter was just in front of him. Suddenly, Peter fell and hurt his knee. The other runners ran past. Ken could see the finish line, but he stopped and went back. He helped Peter up, and they walked slowly to the line together. They were the last two, but everyone stood up and cheered.

  Ken didn't get a medal that day. On Monday, he found a paper one on his desk. It said, "Number One Friend." Across the room, Peter was smiling at him. Ken put it on and wore it all day.
questions:
  - stem: How did Ken get ready for the race?
    options:
      - He walked with Peter.
      - He went to bed early.
      - He bought new running shoes.
      - He went running every morning.
    answerIndex: 3
    explanation: 第一段说“He ran every morning for a month”。和 Peter 一起走是比赛中发生的事，“He walked with Peter”不是赛前准备。
  - stem: Who was in first place before the fall?
    options:
      - Peter.
      - Ken.
      - A new student.
      - Ken's brother.
    answerIndex: 0
    explanation: 由“Ken was in second place. Peter was just in front of him”可知 Peter 排第一。“Ken”当时是第二名。
  - stem: Why did everyone cheer?
    options:
      - The sports day was over.
      - Ken won the 400-metre race.
      - Peter ran very fast.
      - Ken helped another runner.
    answerIndex: 3
    explanation: Ken“helped Peter up”，两人一起走到终点，大家为此欢呼。他们是最后两名，“Ken won the 400-metre race”不对。
  - stem: Who probably made the paper medal?
    options:
      - The PE teacher.
      - The winner.
      - Peter.
      - Ken's mother.
    answerIndex: 2
    explanation: 奖牌上写着“Number One Friend”，而且“Peter was smiling at him”，可推知是 Peter 做的。“The PE teacher”在文中没有出现。
  - stem: What does the story tell us?
    options:
      - We should never stop in the middle of a race.
      - Helping can matter more than winning.
      - Long races are too hard for children.
      - Running every day makes us strong.
    answerIndex: 1
    explanation: Ken 本可能获胜，“but he stopped and went back”，因此赢得了友谊。故事赞扬的正是他停了下来，“We should never stop in the middle of a race”意思相反。
