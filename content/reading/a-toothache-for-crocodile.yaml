title: A Toothache for Crocodile
examType: 小升初
edition: 北师大版
level: 1
year: 2027
premium: true
passage: |
  Crocodile had a bad toothache. He couldn't eat or sleep, so on Tuesday he went to see Dr Mouse.

  "Open your mouth, please," said Dr Mouse. "And please don't close it!" She put on her boots, took a light and walked in. Soon she found a black hole in a back tooth.

  "What do you eat?" she asked when she came out. "Fish for lunch and sweets in bed," said Crocodile. "And how often do you brush your teeth?" "Once a year, on my birthday."

  Dr Mouse fixed the tooth. "No more sweets in bed," she said. "Brush twice a day, and come back in two days."

  Now Crocodile does what she said. He has so many teeth that it takes an hour, but he never has a toothache.
questions:
  - stem: What was wrong with Crocodile?
    options:
      - His back hurt.
      - He had a bad cold.
      - His tooth hurt.
      - He lost his boots.
    answerIndex: 2
    explanation: 第一句就说“Crocodile had a bad toothache”。文中的 back tooth 指靠里的牙，不是后背，“His back hurt”不对。
  - stem: Why did Dr Mouse say "please don't close it"?
    options:
      - She was going into his mouth.
      - She liked his white teeth.
      - She wanted to give him a fish.
      - She wanted to hear him sing.
    answerIndex: 0
    explanation: 说完这句话，她就“took a light and walked in”，走进了鳄鱼嘴里。鱼只是鳄鱼的午饭，“She wanted to give him a fish”不对。
  - stem: How often did Crocodile brush his teeth before?
    options:
      - Twice a day.
      - Once a week.
      - Once a month.
      - Once a year.
    answerIndex: 3
    explanation: 鳄鱼回答“Once a year, on my birthday”。“Twice a day”是医生给他的建议，不是他以前的习惯。
  - stem: When did Dr Mouse want to see Crocodile again?
    options:
      - On Monday.
      - On Tuesday.
      - On Wednesday.
      - On Thursday.
    answerIndex: 3
    explanation: 他是“on Tuesday”去看病的，医生说“come back in two days”，两天后是星期四。“On Wednesday”只过了一天。
  - stem: What does the story tell us to do?
    options:
      - Take good care of our teeth every day.
      - Eat more fish for lunch.
      - Keep away from crocodiles.
      - Sleep for an hour more.
    answerIndex: 0
    explanation: 鳄鱼照着“Brush twice a day”去做，再也不牙疼了，故事提醒我们爱护牙齿。医生没有建议多吃鱼，“Eat more fish for lunch”不对。
