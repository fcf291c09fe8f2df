title: Ben's Habit Chart
examType: 小升初
edition: 译林版
level: 1
year: 2027
premium: false
passage: |
  Ben was often late for school. Every morning, he ran around the house looking for his books, his socks and his keys. Once he went to school in one black shoe and one brown shoe!

  His sister Nancy made a chart for him. There were three jobs on it: pack your schoolbag after dinner, put your clothes on the chair, and go to bed before nine. When Ben did all three, he could draw a star.

  In the first week, he got only two stars. In the second week, he got five. After a month, he didn't need to look at the chart.

  Ben still gets up at seven, just like before. But now he has time for breakfast, and he is always at school before the bell.
questions:
  - stem: Why was Ben often late?
    options:
      - He ate his breakfast too slowly.
      - He lived far away.
      - He couldn't find his things.
      - He had to wait for Nancy.
    answerIndex: 2
    explanation: 第一段说他每天早上都在“looking for his books, his socks and his keys”。他是后来才有时间吃早饭的，“He ate his breakfast too slowly”不对。
  - stem: Which job was on the chart?
    options:
      - Washing his clothes.
      - Cleaning his shoes.
      - Getting up before six.
      - Packing his schoolbag.
    answerIndex: 3
    explanation: 表上的第一件事是“pack your schoolbag after dinner”。表上只要求把衣服放在椅子上，不是“Washing his clothes”。
  - stem: How many stars did Ben get in the first two weeks altogether?
    options:
      - Two.
      - Three.
      - Five.
      - Seven.
    answerIndex: 3
    explanation: 第一周“he got only two stars”，第二周“he got five”，一共七颗。“Five”只是第二周的数量。
  - stem: Why didn't Ben need the chart after a month?
    options:
      - The holiday began.
      - The jobs became his habits.
      - Nancy did all the jobs for him.
      - He got up much earlier.
    answerIndex: 1
    explanation: “he didn't need to look at the chart”，而且不再迟到，说明他已养成习惯。他仍然七点起床，“He got up much earlier”不对。
  - stem: What does the story tell us?
    options:
      - Sisters are always right.
      - Getting ready at night helps.
      - Running is good exercise.
      - Breakfast is the best meal of the day.
    answerIndex: 1
    explanation: 表上三件事都在晚上完成，结果“he is always at school before the bell”，可见提前准备很有用。姐姐只是帮了这一次忙，“Sisters are always right”太绝对。
