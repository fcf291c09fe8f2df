title: The Helping Hands Board
examType: 分班考
edition: 译林版
level: 2
year: 2027
premium: false
passage: |
  When Simon's family moved into Sunshine Building, they didn't know anybody. People looked at their phones in the lift and never said hello.

  One day, Simon's bike broke, and his father couldn't fix it. Simon put a note on the wall by the lift: "Can anyone help with a bike? I can walk your dog in return. Simon, Flat 502." That evening, Mr Ma from Flat 301 knocked on the door with a box of tools. He used to be an engineer. "I don't have a dog," he said, "but could you show me how to make video calls? My granddaughter lives in Canada."

  Simon forgot to take his note down. Two days later, there were three more beside it. A nurse needed someone to water her plants. A college student offered maths lessons for a home-cooked meal. A little girl was looking for a chess partner. Soon the manager put up a real board and wrote "Helping Hands" at the top.

  That was a year ago. Now Simon's mother says the lift is the slowest in town. There is nothing wrong with it. People just keep holding the door open to finish their conversations.
questions:
  - stem: Why did Simon write the note?
    options:
      - His bike needed fixing.
      - His maths was not good.
      - He lost a box of tools.
      - He wanted to buy a dog.
    answerIndex: 0
    explanation: 自行车坏了，纸条上写着“Can anyone help with a bike?”。遛狗是他提出的回报，不是“He wanted to buy a dog”。
  - stem: What did Mr Ma want Simon to do?
    options:
      - Water his plants.
      - Write a letter to his granddaughter.
      - Walk his dog in the evening.
      - Teach him to make video calls.
    answerIndex: 3
    explanation: 马先生问“could you show me how to make video calls?”。他说自己没有狗，“Walk his dog in the evening”不对。
  - stem: What did the college student hope to get?
    options:
      - A chess partner.
      - A meal.
      - Some money.
      - A maths lesson.
    answerIndex: 1
    explanation: 文中说“A college student offered maths lessons for a home-cooked meal”，想换一顿家常饭。“A maths lesson”是这位大学生提供的，不是想得到的。
  - stem: Why is the lift slow now?
    options:
      - Children often play in it.
      - It is too old to work well.
      - More families have moved in.
      - Neighbours keep it waiting while they chat.
    answerIndex: 3
    explanation: 结尾说“People just keep holding the door open to finish their conversations”。文中说电梯没有毛病，“It is too old to work well”不对。
  - stem: What is the story mainly about?
    options:
      - How a note brought neighbours together.
      - How an engineer found a new job.
      - Why phones are bad for old people.
      - Why Simon's family moved to a new flat.
    answerIndex: 0
    explanation: 邻居们从“never said hello”变得互帮互助，起因是一张纸条。马先生只是帮忙修车，“How an engineer found a new job”不对。
