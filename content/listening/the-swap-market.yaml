title: The Swap Market
examType: 分班考
level: 3
year: 2027
premium: false
transcript:
  - speaker: female
    en: Good morning, students. Do you have books or toys that you no longer use?
    zh: 同学们，早上好。你们有不再用的书或玩具吗？
  - speaker: female
    en: Bring them to our Swap Market this Friday afternoon.
    zh: 本周五下午，把它们带到我们的交换集市来吧。
  - speaker: female
    en: Last year it was on the playground, but this time it will be in the dining hall.
    zh: 去年集市在操场举办，这次改在食堂。
  - speaker: female
    en: You won't need any money. For each thing you bring, you will get one green ticket.
    zh: 不需要带钱。每带来一件物品，就能得到一张绿色的券。
  - speaker: female
    en: A book costs one ticket, and a toy costs two.
    zh: 一本书要一张券，一个玩具要两张。
  - speaker: female
    en: Everything must be clean, and please ask your parents before you take it from home.
    zh: 所有物品必须干净，从家里拿出来之前请先问过父母。
  - speaker: female
    en: Anything left at the end will go to the children's hospital.
    zh: 最后剩下的物品将送给儿童医院。
  - speaker: female
    en: We also need six helpers to move tables. If you are free, tell Mr Clark by Wednesday.
    zh: 我们还需要六名同学帮忙搬桌子。有空的话，请最晚周三告诉克拉克老师。
questions:
  - stem: Where will the market be this year?
    options:
      - In the dining hall.
      - In the school library.
      - On the playground.
    answerIndex: 0
    explanation: 通知说“this time it will be in the dining hall”。playground 是去年的地点。
  - stem: How many tickets do you need for one book and one toy?
    options:
      - Two.
      - Three.
      - Four.
    answerIndex: 1
    explanation: “A book costs one ticket, and a toy costs two”，合计三张。Two 只够换一个玩具。
  - stem: What should students do before bringing things?
    options:
      - Ask their parents.
      - Show them to Mr Clark.
      - Buy green tickets.
    answerIndex: 0
    explanation: 通知说“please ask your parents before you take it from home”。券是用物品换的，不用 Buy。
  - stem: What will happen to the things that are left?
    options:
      - They will go to a hospital.
      - They will be kept for next year.
      - They will be sold for money.
    answerIndex: 0
    explanation: 通知说剩下的物品“will go to the children's hospital”。整个活动都不用钱，sold for money 不对。
  - stem: What is the market mainly for?
    options:
      - Making money for the school.
      - Teaching students to make toys.
      - Giving old things new owners.
    answerIndex: 2
    explanation: 通知请大家带来“books or toys that you no longer use”互相交换。活动不收钱，不是为了 Making money。
