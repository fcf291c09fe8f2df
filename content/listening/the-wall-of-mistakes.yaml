title: The Wall of Mistakes
examType: 中考
level: 3
year: 2027
premium: true
transcript:
  - speaker: male
    en: When I started Grade Eight, I never put up my hand in maths, because I was afraid of being wrong.
    zh: 刚上八年级时，我在数学课上从不举手，因为怕答错。
  - speaker: male
    en: Then we got a new teacher, Mrs Lee, who covered one wall with our wrong answers, without any names.
    zh: 后来来了一位新老师李老师，她把我们的错误答案贴满了一面墙，都不写名字。
  - speaker: male
    en: Every Friday, she chose the most interesting mistake, and we worked in groups to find out where it came from.
    zh: 每周五，她挑出最有意思的一个错误，我们分组找出它的来由。
  - speaker: male
    en: One week she chose mine, and I felt my face turn red.
    zh: 有一周她选中了我的，我觉得脸都红了。
  - speaker: male
    en: But then the best student in our class said that she had made exactly the same mistake.
    zh: 可这时，班上成绩最好的同学说，她也犯了一模一样的错。
  - speaker: male
    en: I was so surprised that I told everyone it was mine and explained my thinking.
    zh: 我太意外了，便告诉大家那是我的，还讲了自己的思路。
  - speaker: male
    en: I still get things wrong, but these days my hand is usually the first one up.
    zh: 我现在还是会出错，但通常第一个举手的就是我。
questions:
  - stem: Why did the speaker keep quiet in maths at first?
    options:
      - He disliked the new teacher.
      - He feared making mistakes.
      - He found the lessons too easy.
    answerIndex: 1
    explanation: 他说“I was afraid of being wrong”。new teacher 是后来才来的，不是他沉默的原因。
  - stem: What did Mrs Lee put on the wall?
    options:
      - Students' names.
      - Wrong answers.
      - The best test papers.
    answerIndex: 1
    explanation: 她“covered one wall with our wrong answers, without any names”。墙上特意不写 names。
  - stem: What did the class do on Fridays?
    options:
      - Took a short maths test.
      - Chose the best student.
      - Discussed one mistake.
    answerIndex: 2
    explanation: 短文说“we worked in groups to find out where it came from”，it 指被选中的错误。每周挑的是错误，不是 best student。
  - stem: What surprised the speaker?
    options:
      - His answer was right after all.
      - A top student had the same error.
      - The teacher read out his name.
    answerIndex: 1
    explanation: 成绩最好的同学说“she had made exactly the same mistake”。是他自己承认的，老师没有念 his name。
  - stem: What does the story tell us?
    options:
      - Mistakes can help us learn.
      - It is better to work alone.
      - Good students are never wrong.
    answerIndex: 0
    explanation: 全班从错误中学习，他也变得“usually the first one up”。最好的学生也会出错，never wrong 与故事相反。
