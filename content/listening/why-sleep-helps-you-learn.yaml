title: Why Sleep Helps You Learn
examType: 中考
level: 4
year: 2027
premium: false
transcript:
  - speaker: male
    en: Good morning, everyone. With exams coming, many of you are staying up late, so today I want to talk about sleep.
    zh: 大家早上好。考试临近，很多同学在熬夜，所以今天我想谈谈睡眠。
  - speaker: male
    en: You may think that your brain switches off at night, but in fact it is busy.
    zh: 你们也许以为大脑夜里会关机，其实它很忙。
  - speaker: male
    en: It works like a librarian after closing time, putting the day's new knowledge on the right shelves.
    zh: 它就像闭馆后的图书管理员，把白天的新知识放到合适的书架上。
  - speaker: male
    en: If you cut your sleep short, some of that knowledge is left lying on the floor.
    zh: 如果睡得太少，一部分知识就会散落在地上。
  - speaker: male
    en: Teenagers need eight to ten hours a night, but our school survey shows that most of you get only seven.
    zh: 青少年每晚需要睡八到十个小时，而学校的调查显示，你们多数人只睡七个小时。
  - speaker: male
    en: So here are three suggestions.
    zh: 所以我提三条建议。
  - speaker: male
    en: First, get up at about the same time every day. Sleeping until noon on Sunday only makes Monday harder.
    zh: 第一，每天在差不多的时间起床。周日睡到中午，只会让周一更难熬。
  - speaker: male
    en: Second, avoid tea and coffee in the evening, and put away your screens an hour before bed.
    zh: 第二，晚上别喝茶和咖啡，睡前一小时收起电子屏幕。
  - speaker: male
    en: Third, if worries keep you awake, write down what you need to do tomorrow. Once it's on paper, your mind can let it go.
    zh: 第三，如果因为担心而睡不着，就把明天要做的事写下来。写在纸上，心里就能放下。
  - speaker: male
    en: This week, I'd like each of you to record when you go to bed and how you feel the next day.
    zh: 这一周，请每位同学记录自己几点上床，以及第二天感觉如何。
  - speaker: male
    en: Bring your notes to my office next Monday if you'd like to talk about them.
    zh: 如果想聊一聊，下周一可以带着记录来我的办公室。
  - speaker: male
    en: Remember, sleeping is not time taken away from studying. It is part of studying.
    zh: 记住，睡觉不是占用学习的时间，它本身就是学习的一部分。
questions:
  - stem: Why does the speaker mention a librarian?
    options:
      - To explain how the brain works.
      - To introduce a new school worker.
      - To ask students to read more books.
    answerIndex: 0
    explanation: 他说大脑“works like a librarian after closing time”，这是打比方。他并不是劝大家 read more books。
  - stem: How long do most students at the school sleep?
    options:
      - 7 hours.
      - 8 hours.
      - 10 hours.
    answerIndex: 0
    explanation: 调查显示“most of you get only seven”。8 hours 到 10 hours 是青少年需要的睡眠时长。
  - stem: What should students do if worries keep them awake?
    options:
      - Make a list for tomorrow.
      - Drink a cup of warm tea.
      - Watch a relaxing video.
    answerIndex: 0
    explanation: 他建议“write down what you need to do tomorrow”。tea 和屏幕都是他要求睡前避开的。
  - stem: What are the students asked to do this week?
    options:
      - Design a school survey.
      - Sleep late on Sunday.
      - Keep a sleep diary.
    answerIndex: 2
    explanation: 他请大家“record when you go to bed and how you feel the next day”。survey 学校已经做过了。
  - stem: What is the speaker's main point?
    options:
      - The night is the best time to study.
      - Exams give students too much stress.
      - Enough sleep helps students learn.
    answerIndex: 2
    explanation: 他总结说睡觉“is part of studying”。Exams 只是引出话题的背景。
