title: Birthday Food Around the World
examType: 分班考
edition: 人教版
level: 2
year: 2027
premium: true
passage: |
  What do you eat on your birthday? Three students tell us about their favourite birthday food.

  Wang Fei, China: My grandma gets up early and makes noodles by hand. There is only one noodle in my bowl, but it is over a metre long! It stands for a long life, so I try not to break it. She always hides an egg at the bottom.

  Min-jun, South Korea: We have seaweed soup for breakfast. In my country, mothers eat this soup after they have a baby, because people believe it helps them get strong again. So when I eat it, I remember to thank my mum. This year I'm going to cook it for her myself.

  Ruby, Australia: No party is complete without fairy bread. It's white bread with butter and lots of tiny, colourful sweets on top. We cut it into triangles. It takes only five minutes, and you don't need to cook anything, so even my four-year-old brother can help. Dad says it isn't healthy, but he always takes three pieces!

  The food is different, but it all says the same thing: we are happy that you are here.
questions:
  - stem: Why does Wang Fei try not to break the noodle?
    options:
      - It is very expensive to buy.
      - Grandma wants to share it.
      - It is a sign of a long life to come.
      - There is an egg inside it.
    answerIndex: 2
    explanation: 王飞说“It stands for a long life, so I try not to break it”。鸡蛋藏在碗底，不在面条里，“There is an egg inside it”不对。
  - stem: Who does the soup make Min-jun think of?
    options:
      - His mother.
      - His baby brother.
      - His father.
      - His grandma.
    answerIndex: 0
    explanation: Min-jun 说“when I eat it, I remember to thank my mum”。baby 只出现在对习俗的介绍里，文中没有“His baby brother”。
  - stem: Why can Ruby's little brother help with fairy bread?
    options:
      - It is healthy food.
      - He is good at cooking.
      - Dad teaches him every day.
      - It is easy to make.
    answerIndex: 3
    explanation: 文中说“It takes only five minutes, and you don't need to cook anything”，可见做法简单。这种点心根本不用烹饪，“He is good at cooking”不对。
  - stem: What can we learn about Ruby's dad?
    options:
      - He enjoys fairy bread.
      - He dislikes parties.
      - He never eats sweet food.
      - He makes the bread by hand.
    answerIndex: 0
    explanation: 爸爸嘴上说不健康，“but he always takes three pieces”，可见他其实爱吃。只看前半句会误选“He never eats sweet food”。
  - stem: What does the writer want to tell us?
    options:
      - Birthday food should be sweet.
      - Noodles are popular everywhere.
      - Children should cook more often.
      - Birthday food shows love.
    answerIndex: 3
    explanation: 结尾说各地食物表达同一个意思：“we are happy that you are here”，也就是家人的爱。三种食物中只有一种是甜的，“Birthday food should be sweet”不对。
