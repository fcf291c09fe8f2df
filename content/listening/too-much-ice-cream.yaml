title: Too Much Ice Cream
examType: 小升初
level: 2
year: 2027
premium: false
transcript:
  - speaker: female
    en: Come in and sit down, Mike. What's wrong?
    zh: 进来坐下，迈克。哪里不舒服？
  - speaker: male
    en: Good morning, Doctor Brown. My stomach hurts.
    zh: 早上好，布朗医生。我肚子疼。
  - speaker: female
    en: Do you have a headache, too?
    zh: 头也疼吗？
  - speaker: male
    en: No, my head is fine.
    zh: 不，头不疼。
  - speaker: female
    en: What did you eat yesterday?
    zh: 你昨天吃了什么？
  - speaker: male
    en: It was my friend's birthday. I had some noodles and an ice cream at his party.
    zh: 昨天是我朋友的生日。我在他的聚会上吃了些面条和一个冰激凌。
  - speaker: female
    en: Only one?
    zh: 只有一个？
  - speaker: male
    en: Well, I had two more when I got home.
    zh: 嗯，回到家我又吃了两个。
  - speaker: female
    en: That's too much cold food! Drink some warm water and stay at home today.
    zh: 凉的吃得太多啦！喝些温水，今天在家休息。
  - speaker: male
    en: Do I need any medicine?
    zh: 我需要吃药吗？
  - speaker: female
    en: No, you just need a good rest.
    zh: 不用，好好休息就行。
  - speaker: male
    en: But I have a basketball game on Friday. Can I still play?
    zh: 可我周五有一场篮球赛。我还能上场吗？
  - speaker: female
    en: Don't worry, today is only Monday. You will be fine in two days.
    zh: 别担心，今天才周一。过两天你就好了。
questions:
  - stem: What is wrong with Mike?
    options:
      - His teeth hurt.
      - His head hurts.
      - His stomach hurts.
    answerIndex: 2
    explanation: 迈克说“My stomach hurts”。医生问过头疼不疼，他说不疼，所以 His head hurts 不对。
  - stem: How many ice creams did Mike eat yesterday?
    options:
      - One.
      - Two.
      - Three.
    answerIndex: 2
    explanation: 他在聚会上吃了一个，回家“had two more”，一共三个。Two 只是回家后吃的数量。
  - stem: What does the doctor tell Mike to do?
    options:
      - Drink cold water.
      - Rest at home.
      - Take some medicine.
    answerIndex: 1
    explanation: 医生说“stay at home today”和“you just need a good rest”。她说不用吃药，medicine 一项不对。
  - stem: When was the birthday party?
    options:
      - On Friday.
      - On Sunday.
      - On Monday.
    answerIndex: 1
    explanation: 医生说“today is only Monday”，聚会在昨天，即周日。Friday 是篮球赛的日子。
  - stem: What is Mike worried about?
    options:
      - Missing a party.
      - Failing a test.
      - Missing a game.
    answerIndex: 2
    explanation: 迈克问“I have a basketball game on Friday. Can I still play”，他担心不能比赛。party 已经参加过了。
