title: Choosing a Club
examType: 分班考
level: 1
year: 2027
premium: false
transcript:
  - speaker: female
    en: Have you chosen a club yet, Peter? Today is the last day.
    zh: 彼得，你选好社团了吗？今天是最后一天了。
  - speaker: male
    en: I wanted to join the football club, but it's full.
    zh: 我本想参加足球社，可是满员了。
  - speaker: female
    en: Come to the robot club with me! We meet every Thursday.
    zh: 跟我一起去机器人社吧！我们每周四活动。
  - speaker: male
    en: I have swimming lessons on Thursdays. What about the cooking club?
    zh: 我周四有游泳课。烹饪社怎么样？
  - speaker: female
    en: It meets on Tuesdays, and you can eat everything you make.
    zh: 它周二活动，做出来的东西都可以吃。
  - speaker: male
    en: That's the one for me! I'm always hungry after school.
    zh: 就是它了！我放学后总是很饿。
  - speaker: female
    en: Then give your name to Miss White in Room Twelve before four o'clock.
    zh: 那就在四点前到十二号教室找怀特老师报名。
questions:
  - stem: Why can't Peter join the football club?
    options:
      - It has no places left.
      - He has hurt his leg.
      - It meets too late in the day.
    answerIndex: 0
    explanation: 彼得说“it's full”，即名额已满。对话没有提到足球社的活动时间，too late 没有依据。
  - stem: Which club is the girl in?
    options:
      - The swimming club.
      - The cooking club.
      - The robot club.
    answerIndex: 2
    explanation: 女孩说“Come to the robot club with me”。她只是介绍了 cooking club，自己并没有说参加。
  - stem: When will Peter go to his club?
    options:
      - On Tuesdays.
      - On Thursdays.
      - On Fridays.
    answerIndex: 0
    explanation: 彼得选了烹饪社，而“It meets on Tuesdays”。Thursdays 是机器人社活动和他上游泳课的日子。
  - stem: Why does Peter like his choice?
    options:
      - He can be with his best friend.
      - He can have something to eat.
      - He can get home early.
    answerIndex: 1
    explanation: 听到“you can eat everything you make”，彼得马上决定参加。女孩在另一个社团，所以不是为了和 friend 在一起。
  - stem: What must Peter do today?
    options:
      - Take a swimming lesson.
      - See Miss White.
      - Clean Room Twelve.
    answerIndex: 1
    explanation: 女孩说今天是最后一天，要“give your name to Miss White”。Room Twelve 是报名地点，不是要他去打扫。
