title: Why We Always Finish Late
examType: 四级
level: 4
year: 2027
premium: true
transcript:
  - speaker: male
    en: Have you ever set aside a weekend for an essay, only to find yourself still writing on Wednesday?
    zh: 你是否曾留出一个周末写论文，结果到了周三还在写？
  - speaker: male
    en: Psychologists call this the planning fallacy, our tendency to underestimate how long a task will take.
    zh: 心理学家称之为“规划谬误”，即我们往往会低估一项任务所需的时间。
  - speaker: male
    en: In one well-known study, students predicted that they would finish their final-year papers in about thirty-four days.
    zh: 在一项著名的研究中，学生预计自己大约三十四天能写完毕业论文。
  - speaker: male
    en: On average, they actually needed about fifty-five.
    zh: 实际上，他们平均用了大约五十五天。
  - speaker: male
    en: The cause is not simply laziness. When we make a plan, we picture each step going smoothly, and leave out illness, visitors and broken computers.
    zh: 原因不只是懒惰。做计划时，我们想象每一步都很顺利，却没有算上生病、来客和电脑故障。
  - speaker: male
    en: Experience does little to cure us, since we treat every past delay as a special case that won't happen again.
    zh: 经验也很难纠正这一点，因为我们把过去的每次延误都当作不会再发生的特例。
  - speaker: male
    en: Curiously, we are far more realistic when judging other people's plans.
    zh: 有趣的是，评判别人的计划时，我们要现实得多。
  - speaker: male
    en: Knowing little about their good intentions, we rely on their record instead.
    zh: 由于不太了解他们的良好意愿，我们便依据他们过去的表现来判断。
  - speaker: male
    en: This points to a practical solution, which is to look at yourself as an outsider would.
    zh: 这就提示了一个实用的办法：像旁观者那样看待自己。
  - speaker: male
    en: Find out how long similar tasks took you before, and make that your starting figure.
    zh: 查一查以前做类似的任务花了多久，以那个数字为起点。
  - speaker: male
    en: It also helps to divide a project into small steps, because listing them exposes work that you had overlooked.
    zh: 把项目拆成小步骤也有帮助，因为逐项列出会让你发现原先忽略的工作。
  - speaker: male
    en: The resulting schedule may look discouraging, but it is one that you can actually keep.
    zh: 这样排出的时间表也许令人泄气，却是你真正能做到的。
questions:
  - stem: About how long did the students actually take?
    options:
      - 24 days.
      - 34 days.
      - 45 days.
      - 55 days.
    answerIndex: 3
    explanation: 短文说“they actually needed about fifty-five”。34 days 是学生自己预计的时间。
  - stem: What is the main cause of the planning fallacy?
    options:
      - We are too lazy to make detailed plans.
      - We accept too many tasks at once.
      - We imagine that nothing will go wrong.
      - We depend too heavily on computers.
    answerIndex: 2
    explanation: 短文说“we picture each step going smoothly”。讲话人明确说原因不只是懒惰，too lazy 不是要点。
  - stem: Why does experience fail to help?
    options:
      - We see past delays as exceptions.
      - We copy other people's mistakes.
      - We seldom do the same task twice.
      - We forget our deadlines quickly.
    answerIndex: 0
    explanation: 短文说“we treat every past delay as a special case”。我们记得延误，只是把它当特例，不是 forget。
  - stem: Why are we more realistic about other people's plans?
    options:
      - We understand their intentions better.
      - We judge by their past performance.
      - We discuss the details with them.
      - We secretly expect to outdo them.
    answerIndex: 1
    explanation: 短文说“we rely on their record instead”。我们恰恰不太了解他们的 intentions，该项与原文相反。
  - stem: What is the benefit of dividing a project into steps?
    options:
      - It shortens the final schedule.
      - It makes the job more enjoyable.
      - It allows others to share the load.
      - It uncovers hidden work.
    answerIndex: 3
    explanation: 短文说“listing them exposes work that you had overlooked”。这样排出的时间表往往更长，shortens 不对。
