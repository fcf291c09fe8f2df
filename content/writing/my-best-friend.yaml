title: My Best Friend
examType: 小升初
year: 2027
prompt: 请以“My Best Friend”为题，用英语介绍你最好的朋友，40 至 60 词。要点：1. 他（她）的名字和外貌；2. 他（她）的特长；3. 你们常一起做的事；4. 你喜欢他（她）的原因。
outline:
  - 开门见山：说出好朋友是谁。
  - 写一两处外貌特点，再写特长，注意动词的第三人称单数。
  - 写你们常一起做的事，用一件小事表现他（她）的好。
  - 用一句话表达你对这份友谊的感受。
phrases:
  - my best friend
  - is good at
  - after school
  - We often
  - helps me
  - I am lucky to
modelEssay: |
  Li Mei is my best friend. She has short hair and a big smile. She is good at drawing cats.

  We often ride our bikes after school. She always helps me when I am in trouble. Once I forgot my umbrella, and she walked me home. I am lucky to have such a kind friend.
modelEssayNotes:
  - 第一句直接点题，外貌只抓短发和笑容两个特点，简洁好记。
  - 没有空说“她很好”，而是用雨天送我回家的小事来证明。
  - 介绍日常用一般现在时（has、helps），讲往事改用过去时（forgot、walked），时态清楚。
minWords: 40
maxWords: 60
