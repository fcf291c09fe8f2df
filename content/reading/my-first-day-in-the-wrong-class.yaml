title: My First Day in the Wrong Class
examType: 分班考
edition: 北师大版
level: 2
year: 2027
premium: false
passage: |
  My primary school had only six classrooms. My new junior high has four buildings, and they all look the same. On the first morning, I ran into Room 203 just as the bell rang and sat down next to a tall girl.

  The teacher began to talk about the speed of sound. I didn't understand a word, but everyone else was taking notes. "Junior high is much harder than I thought," I said to myself. I wanted to cry.

  Then the tall girl looked at my timetable. "You need Room 203 in the East Building," she whispered. "This is the West Building, and this is Grade Eight physics." She put up her hand, explained the problem to the teacher and walked me across the playground. On the way, she drew a map on the back of my timetable. "Don't worry," she said. "On my first day, I walked into a teachers' meeting."

  I was fifteen minutes late for English, but it was wonderfully easy.

  Her name is Jiaming, and we still have lunch together on Fridays. I know my way around now, but I am keeping the map. Next September, somebody is going to need it.
questions:
  - stem: Why did the writer go to the wrong room?
    options:
      - It was hard to tell the buildings apart.
      - A tall girl showed the way.
      - The classrooms had no numbers.
      - The timetable had a mistake.
    answerIndex: 0
    explanation: 第一段说四栋楼“all look the same”，作者因此进错了楼。女孩正是看了课表才发现问题，所以“The timetable had a mistake”不对。
  - stem: What lesson did the writer walk into?
    options:
      - Geography.
      - Physics.
      - Music.
      - English.
    answerIndex: 1
    explanation: 女孩说“this is Grade Eight physics”。老师讲的是声速，不是“Music”；“English”才是作者本该上的课。
  - stem: Why did the writer want to cry?
    options:
      - The timetable was lost.
      - The lesson seemed too hard.
      - The other students laughed.
      - The teacher was very angry.
    answerIndex: 1
    explanation: 作者“didn't understand a word”，以为初中课程太难。文中没有人嘲笑作者，“The other students laughed”不对。
  - stem: Why did Jiaming talk about her own first day?
    options:
      - To explain why she was late.
      - To show that she knew the teachers.
      - To make the writer feel better.
      - To invite the writer to a meeting.
    answerIndex: 2
    explanation: 她先说“Don't worry”，再讲自己的糗事，是为了安慰作者。误闯教师会议不是炫耀，“To show that she knew the teachers”不对。
  - stem: What will the writer probably do next September?
    options:
      - Help a new student.
      - Draw a new timetable.
      - Move to another school.
      - Give the map back to Jiaming.
    answerIndex: 0
    explanation: 结尾说“Next September, somebody is going to need it”，somebody 指会迷路的新生。Jiaming 早已熟悉校园，“Give the map back to Jiaming”不合情理。
