title: The Three Jars
examType: 分班考
edition: 译林版
level: 2
year: 2027
premium: true
passage: |
  Millie got twenty yuan of pocket money every Monday, and by Wednesday it was always gone. She could never remember where it went. When she asked for a pair of roller skates, her mother gave her three empty jars instead. They were marked Spend, Save and Share.

  "The skates cost 120 yuan," Mum said. "You decide how to get there." Millie made a plan. Each week, she put eight yuan into Spend, ten into Save and two into Share.

  The first weeks were hard. When her friends bought stickers and milk tea, she had to ask herself, "Will I still want this tomorrow?" Usually the answer was no. She drew a skate on the Save jar and coloured in a little more of it every Monday.

  At last the picture was finished, and Millie carried the heavy jar to the shop. On the way home, she opened the Share jar, too, and bought a bag of cat food for the animal centre.

  Last year, Millie's uncle gave her a scooter, and she left it out in the rain. But she cleans her skates after every ride and keeps them in their box. "These took me a long time," she says.
questions:
  - stem: What was Millie's problem at first?
    options:
      - She spent her money too quickly.
      - She often lost her money at school.
      - She couldn't learn to skate.
      - She got no pocket money.
    answerIndex: 0
    explanation: 周一拿到的钱“by Wednesday it was always gone”，说明花得太快。她只是不记得花在哪里，并不是“She often lost her money at school”。
  - stem: How many weeks did Millie need to save for the skates?
    options:
      - Six.
      - Ten.
      - Twelve.
      - Fifteen.
    answerIndex: 2
    explanation: “The skates cost 120 yuan”，她每周放“ten into Save”，需要十二周。“Six”是把每周二十元全存下来才够的周数。
  - stem: Why did Millie colour in the picture every Monday?
    options:
      - To finish her homework for art class.
      - To see how near she was to her goal.
      - To make a present for her mother.
      - To show the shop what she wanted.
    answerIndex: 1
    explanation: 她每周存钱时“coloured in a little more of it”，涂满时钱也攒够了，可见是在记录进度。文中没有美术作业，“To finish her homework for art class”不对。
  - stem: What did Millie buy with the Share money?
    options:
      - Stickers.
      - A scooter.
      - Milk tea.
      - Cat food.
    answerIndex: 3
    explanation: 她打开 Share 罐，“bought a bag of cat food for the animal centre”。“Milk tea”是她的朋友们买的。
  - stem: What does the last paragraph show?
    options:
      - Rain is bad for outdoor sports.
      - Skates are safer than scooters.
      - Presents are the best things to own.
      - We take better care of things we work for.
    answerIndex: 3
    explanation: 别人送的滑板车她不爱惜，自己攒钱买的鞋却精心保管，因为“These took me a long time”。文中没有比较安全性，“Skates are safer than scooters”不对。
