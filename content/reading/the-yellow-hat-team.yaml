title: The Yellow Hat Team
examType: 小升初
edition: 译林版
level: 1
year: 2027
premium: true
passage: |
  There is a busy road in front of our school. Every Friday, four Grade Six students put on yellow hats and help Mr Wu, a policeman, at the zebra crossing. Last Friday, it was my turn.

  My job was to wait on the pavement with the little children. When the green man came on, we looked left, right and left again. Then we crossed together.

  At about eight, a man in a hurry started to cross at the red light. He was looking at his phone. A small girl beside me called out, "Red means stop, even for big people!" The man's face turned as red as the light. He stepped back and put his phone away.

  "Maybe she needs a yellow hat, too," said Mr Wu.
questions:
  - stem: Who wears the yellow hats?
    options:
      - Some older students.
      - The bus drivers.
      - The smallest children.
      - Some young teachers.
    answerIndex: 0
    explanation: 第一段说“four Grade Six students put on yellow hats”，六年级学生是学校里的大孩子。“The smallest children”是被护送过马路的人。
  - stem: What was the writer's job?
    options:
      - To give out yellow hats.
      - To turn on the green light.
      - To help little children cross.
      - To stop the cars for Mr Wu.
    answerIndex: 2
    explanation: 作者的任务是“wait on the pavement with the little children”，再和他们一起过马路。作者没有去拦车，“To stop the cars for Mr Wu”不对。
  - stem: What did the man do wrong?
    options:
      - He left his phone on the crossing.
      - He began to cross at a red light.
      - He drove his car much too fast.
      - He shouted at a small girl.
    answerIndex: 1
    explanation: 文中说他“started to cross at the red light”。他是步行的，虽然着急，却没有开车，“He drove his car much too fast”不对。
  - stem: Why did the man's face turn red?
    options:
      - He was angry with Mr Wu.
      - He ran a long way.
      - He felt very hot.
      - He knew he was wrong.
    answerIndex: 3
    explanation: 被小女孩提醒后，他“stepped back and put his phone away”，说明他知错而脸红。吴警官没有说他，“He was angry with Mr Wu”没有依据。
  - stem: What did Mr Wu mean at the end?
    options:
      - The girl did a good job.
      - The girl should keep out of the sun.
      - The girl was too noisy.
      - The girl lost her hat.
    answerIndex: 0
    explanation: 小黄帽是交通小助手戴的，“Maybe she needs a yellow hat, too”是夸她也能当小助手。她本来就没有小黄帽，“The girl lost her hat”不对。
