title: The Class Sleep Survey
examType: 分班考
edition: 北师大版
level: 2
year: 2027
premium: false
passage: |
  Why do so many of us feel tired in the first lesson? For our health project, my group asked all forty students in our class about their sleep.

  Doctors say that children aged six to twelve need nine to twelve hours a night. However, only ten students in our class get nine hours or more. Twenty-two get about eight hours, and the rest get seven or less.

  We thought homework would be the main reason, but we were wrong. Most students finish it by half past eight. The real problem is what comes next. Twenty-five students said they watch videos in bed. "I plan to watch just one," one boy told us, "and suddenly it's eleven o'clock."

  So we tried an experiment. For two weeks, twelve volunteers left their phones and tablets in the living room at night. They could read or listen to their parents' stories instead. The first three nights were difficult. After that, they fell asleep about forty minutes earlier than before, and nine of them said it was easier to get up.

  Our advice is simple and costs nothing: give your phone its own bedroom. Our teacher liked the idea so much that she is trying it herself.
questions:
  - stem: Why did the group do the survey?
    options:
      - A doctor asked them for help.
      - Many students were tired in the morning.
      - Some parents wanted less homework.
      - The class had too many tests.
    answerIndex: 1
    explanation: 开头的问题“Why do so many of us feel tired in the first lesson?”就是调查的起因。医生的话只是引用的标准，“A doctor asked them for help”不对。
  - stem: How many students sleep seven hours or less?
    options:
      - Eight.
      - Ten.
      - Twelve.
      - Twenty-two.
    answerIndex: 0
    explanation: 全班四十人，减去十人和二十二人，“the rest get seven or less”就是八人。“Ten”是睡足九小时的人数。
  - stem: What is the main reason that students sleep late?
    options:
      - Doing homework.
      - Talking with parents.
      - Reading storybooks.
      - Watching videos.
    answerIndex: 3
    explanation: 文中说“Twenty-five students said they watch videos in bed”。“Doing homework”是小组原先的猜想，后面说 we were wrong。
  - stem: What does "give your phone its own bedroom" mean?
    options:
      - Use it only in your bedroom.
      - Put it under your pillow.
      - Keep it in another room at night.
      - Buy a nice new case to put it in.
    answerIndex: 2
    explanation: 实验中志愿者“left their phones and tablets in the living room at night”，这句建议就是让手机在别的房间过夜。“Use it only in your bedroom”意思正相反。
  - stem: What kind of text is this?
    options:
      - A project report.
      - A letter to a doctor.
      - A bedtime story.
      - An ad for a phone.
    answerIndex: 0
    explanation: 文中有“For our health project”，还有调查数据、实验和建议，是一份项目报告。睡前故事只是一个细节，“A bedtime story”不对。
