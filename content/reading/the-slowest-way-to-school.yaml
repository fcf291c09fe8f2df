title: The Slowest Way to School
examType: 小升初
edition: 人教版
level: 1
year: 2027
premium: false
passage: |
  My friends come to school in different ways. Mike comes by bus, and it takes him ten minutes. Sarah comes by subway. Chen Jie comes in her mother's car.

  I walk with my grandpa. Our home is only five minutes from school, but we need twenty! Why? Grandpa stops for everything. He says hello to the bread seller. He shows me new flowers in the park. Yesterday we watched some ants carry a big leaf across the road.

  We leave home at seven twenty, so I am never late. Mike says my way is the slowest. He is right, but I always have a new story to tell him.
questions:
  - stem: How does Sarah come to school?
    options:
      - On foot.
      - By subway.
      - By bus.
      - By car.
    answerIndex: 1
    explanation: 第一段说“Sarah comes by subway”。“By bus”是 Mike 的上学方式，注意把人名和交通工具对应起来。
  - stem: Why do the writer and Grandpa need so much time?
    options:
      - They wait for the bus.
      - Their home is far from school.
      - Grandpa has a bad leg.
      - They often stop to look and talk on the way.
    answerIndex: 3
    explanation: 第二段用“Grandpa stops for everything”解释了原因。家离学校只有五分钟的路，所以“Their home is far from school”不对。
  - stem: What did they do yesterday?
    options:
      - They carried a big leaf.
      - They watched some ants.
      - They picked some flowers.
      - They bought some bread.
    answerIndex: 1
    explanation: 文中说“Yesterday we watched some ants carry a big leaf”。搬树叶的是蚂蚁，不是祖孙俩，所以“They carried a big leaf”不对。
  - stem: When does the writer get to school?
    options:
      - At 7:20.
      - At 7:25.
      - At 7:30.
      - At 7:40.
    answerIndex: 3
    explanation: 由“We leave home at seven twenty”和“we need twenty”可算出 7:40 到校。“At 7:25”是按五分钟算的，忘了他们一路上走走停停。
  - stem: How does the writer feel about the walk?
    options:
      - It is fun.
      - It is too short.
      - It is dangerous.
      - It is boring.
    answerIndex: 0
    explanation: 结尾说“I always have a new story to tell him”，可见作者觉得一路很有趣。作者只承认走得慢，并没有觉得无聊，“It is boring”不对。
