title: A Book I Love
examType: 分班考
year: 2027
prompt: 班级读书角请每人推荐一本书。请以“A Book I Love”为题写一篇短文，50 至 80 词。要点：1. 书名和主要内容；2. 你最喜欢的角色及原因；3. 你从书中学到了什么。
outline:
  - 说出书名，用一两句话概括内容。
  - 介绍最喜欢的角色，举出他（她）的一个特点。
  - 联系自己，写读后的收获。
  - 向同学推荐这本书。
phrases:
  - My favourite book is
  - It is about
  - I like ... best
  - not only ... but also
  - teaches me
  - give up
  - is worth reading
modelEssay: |
  My favourite book is Journey to the West. It is about a monk and his three helpers on a long, dangerous trip.

  I like the Monkey King best. He is not only clever but also brave. When one plan fails, he tries another. The story teaches me never to give up. Now, when I meet a hard maths problem, I call it a monster and fight it!

  This book is worth reading again and again.
modelEssayNotes:
  - 故事内容只用一句话概括，把篇幅留给了自己的看法。
  - not only ... but also 连接两个优点，后一句再给出依据。
  - 把难题当作妖怪来打，让读书的收获落到了生活里。
minWords: 50
maxWords: 80
