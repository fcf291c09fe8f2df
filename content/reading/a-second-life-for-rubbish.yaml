title: A Second Life for Rubbish
examType: 小升初
edition: 译林版
level: 1
year: 2027
premium: false
passage: |
  Last month, Miss Li put a big box in our classroom. "Don't throw away your clean rubbish," she said. "Put it in here." In only five days, the box was full. We were all surprised.

  On Friday afternoon, we gave the rubbish a second life. Helen cut plastic bottles and made flower pots. Liu Tao turned a shoe box into a home for our pencils. I made a shopping bag from my old T-shirt. Now Mum takes it to the market every day, and she doesn't need plastic bags.

  "Reusing things is good," said Miss Li, "but using less is better." So we began to bring our own cups and write on both sides of our paper. This month, the box is still half empty, and we are proud of that.
questions:
  - stem: Why were the students surprised?
    options:
      - The box was very beautiful.
      - Miss Li threw the box away.
      - The box filled up so fast.
      - There were flowers in the box.
    answerIndex: 2
    explanation: “In only five days, the box was full”之后紧接着说大家很吃惊。花盆是后来才做的，“There were flowers in the box”不对。
  - stem: What did Helen make?
    options:
      - Flower pots.
      - Paper cups.
      - A pencil box.
      - A shopping bag.
    answerIndex: 0
    explanation: 第二段说“Helen cut plastic bottles and made flower pots”。“A shopping bag”是作者做的。
  - stem: What did the writer use to make a bag?
    options:
      - A plastic bottle.
      - An old T-shirt.
      - Some used paper.
      - A shoe box.
    answerIndex: 1
    explanation: 作者说“I made a shopping bag from my old T-shirt”。“A shoe box”是刘涛用的材料。
  - stem: Why is the box half empty this month?
    options:
      - The class makes less rubbish than before.
      - Mum takes the rubbish away.
      - The students are on holiday.
      - The class has a much bigger box.
    answerIndex: 0
    explanation: 同学们开始“bring our own cups and write on both sides of our paper”，垃圾就少了。妈妈每天带走的是购物袋，“Mum takes the rubbish away”不对。
  - stem: What is the main idea of the passage?
    options:
      - We should clean our classroom every day.
      - We can reuse things and use less.
      - We can make money from rubbish.
      - We should grow more flowers.
    answerIndex: 1
    explanation: 李老师的话“Reusing things is good”和“using less is better”点明了主旨。同学们做的东西没有拿去卖，“We can make money from rubbish”不对。
