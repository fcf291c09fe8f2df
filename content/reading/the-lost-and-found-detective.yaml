title: The Lost and Found Detective
examType: 分班考
edition: 外研版
level: 2
year: 2027
premium: false
passage: |
  Betty helps in the school's lost and found office on Mondays. Most things there have no names on them, so they stay on the shelves for months. Betty likes to study them like a detective.

  Last week, someone brought in a blue bag from the dining hall. There was no name, but there were three things inside: a pair of swimming glasses, a Grade Seven maths book and a pair of scissors. Betty tried the scissors, but she couldn't cut anything with her right hand. Then she noticed some short white hairs on the bag.

  After school, she went to the pool. Five Grade Seven students were in the swimming team. She asked each of them to write down the name of a pet. Two of them wrote with their left hands. Tony had a goldfish, and Lucy had a white cat.

  "I think this is yours," Betty said, and she held out the bag. Its owner could hardly believe it.

  "How can I thank you?" the owner asked. Betty took out a pen. "That's easy," she said. "Write your name on it."
questions:
  - stem: Why do many things stay in the office for months?
    options:
      - The office opens only on Mondays.
      - They are too old to use.
      - They have no names on them.
      - Betty wants to keep them.
    answerIndex: 2
    explanation: 第一段说“Most things there have no names on them, so they stay on the shelves for months”。周一只是 Betty 值班的日子，不等于“The office opens only on Mondays”。
  - stem: Where was the bag found?
    options:
      - At the swimming pool.
      - On the school bus.
      - In the dining hall.
      - In a maths classroom.
    answerIndex: 2
    explanation: 第二段说“someone brought in a blue bag from the dining hall”。“At the swimming pool”是 Betty 去找失主的地方。
  - stem: What did the scissors tell Betty?
    options:
      - The owner was good at art.
      - The owner had short hair.
      - The owner was in Grade Seven.
      - The owner was left-handed.
    answerIndex: 3
    explanation: 她“couldn't cut anything with her right hand”，后来又留意谁用左手写字，说明那是左手剪刀。年级是从数学书看出来的，“The owner was in Grade Seven”不对。
  - stem: Whose bag was it?
    options:
      - Lucy's.
      - Betty's.
      - A teacher's.
      - Tony's.
    answerIndex: 0
    explanation: 包上有“short white hairs”，而两个左撇子中“Lucy had a white cat”。Tony 也用左手，但金鱼不会掉毛，所以不是“Tony's”。
  - stem: Which words best describe Betty?
    options:
      - Shy and quiet.
      - Careful and clever.
      - Funny but forgetful.
      - Strong and sporty.
    answerIndex: 1
    explanation: Betty 喜欢“study them like a detective”，凭几条小线索找到失主，既细心又聪明。她去泳池是为了找人，不能说明她“Strong and sporty”。
