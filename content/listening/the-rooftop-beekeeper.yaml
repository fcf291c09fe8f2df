title: The Rooftop Beekeeper
examType: 四级
level: 2
year: 2027
premium: true
transcript:
  - speaker: male
    en: My guest today keeps bees on the roof of a city hotel. Laura, how did an accountant end up doing that?
    zh: 今天的嘉宾在市区一家酒店的屋顶养蜂。劳拉，一名会计怎么干起了这一行？
  - speaker: female
    en: By accident. A neighbour moved abroad and left me his bees, and within two years I had quit my office job.
    zh: 纯属偶然。一位邻居移居国外，把蜜蜂留给了我，不到两年我就辞去了办公室的工作。
  - speaker: male
    en: Surely bees would be better off in the countryside?
    zh: 蜜蜂在乡下肯定过得更好吧？
  - speaker: female
    en: Not necessarily. Large farms often grow a single crop that flowers for a few weeks, whereas city parks and gardens offer something from spring to autumn.
    zh: 不一定。大农场往往只种一种作物，花期只有几周，而城市的公园和花园从春到秋都有花开。
  - speaker: male
    en: Don't the hotel guests complain?
    zh: 酒店客人不投诉吗？
  - speaker: female
    en: Most have no idea the bees are there until they taste the honey at breakfast. My real problem is the wind, so I have to tie every box down.
    zh: 多数人直到早餐尝到蜂蜜才知道那里有蜜蜂。真正的麻烦是风，我得把每个蜂箱都绑牢。
  - speaker: male
    en: I imagine you'd like to see bees on every roof.
    zh: 我想你一定希望每个屋顶都养上蜜蜂。
  - speaker: female
    en: Actually, no. There's only so much food, and too many honeybees leave very little for wild bees.
    zh: 其实不然。食物就那么多，蜜蜂养得太多，留给野生蜂的就很少了。
  - speaker: male
    en: Then what should listeners do if they want to help?
    zh: 那想出一份力的听众该做什么呢？
  - speaker: female
    en: Grow flowers, even in a window box. That's what I'll be teaching in primary schools from next month.
    zh: 种花，哪怕只是种在窗台的花箱里。从下个月起，我就要去小学教这个。
  - speaker: male
    en: And do you ever miss your old job?
    zh: 你怀念过去的工作吗？
  - speaker: female
    en: Only on wet mornings in January.
    zh: 只在一月下雨的早晨才会。
questions:
  - stem: How did Laura start keeping bees?
    options:
      - She grew up on a large farm.
      - She learned it while living abroad.
      - A hotel offered her some training.
      - A neighbour left his bees to her.
    answerIndex: 3
    explanation: 她说“A neighbour moved abroad and left me his bees”。出国的是邻居，living abroad 张冠李戴。
  - stem: Why can cities be good for bees?
    options:
      - The temperature is higher in winter.
      - Flowers are available for longer.
      - Tall buildings block the wind.
      - There are fewer natural enemies.
    answerIndex: 1
    explanation: 她说城市的公园和花园“offer something from spring to autumn”，花期更长。风恰恰是她的麻烦，block the wind 不对。
  - stem: What is Laura's main difficulty?
    options:
      - Strong winds.
      - Guests' complaints.
      - Lack of space.
      - Low honey prices.
    answerIndex: 0
    explanation: 她说“My real problem is the wind”。多数客人根本不知道有蜜蜂，complaints 只是主持人的猜测。
  - stem: Why doesn't she want bees on every roof?
    options:
      - Wild bees would be short of food.
      - Old roofs would be damaged.
      - More people would get hurt.
      - Her own honey would be harder to sell.
    answerIndex: 0
    explanation: 她说“too many honeybees leave very little for wild bees”。她担心的是蜂争夺食物，不是蜂蜜 harder to sell。
  - stem: What can be inferred about her change of career?
    options:
      - She made it for the money.
      - She planned it for years.
      - She sees it as temporary.
      - She seldom regrets it.
    answerIndex: 3
    explanation: 问她是否怀念旧工作，她打趣说“Only on wet mornings in January”，可见很少后悔。她入行是“By accident”，不是 planned it for years。
