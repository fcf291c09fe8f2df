title: How I Have Changed
examType: 中考
year: 2027
prompt: 初中三年，你一定有不少变化。请以“How I Have Changed”为题写一篇短文，80 至 100 词。要点：1. 你过去是什么样的；2. 是什么让你改变；3. 你现在的样子；4. 你的感悟。
outline:
  - 总说变化，并用 used to 描述过去的自己。
  - 用过去时写促使你改变的一件事。
  - 用现在时写如今的做法，与过去形成对比。
  - 用一句感悟收尾。
phrases:
  - I used to
  - in the past three years
  - One day
  - From then on
  - no longer
  - As a result
  - I have learned that
modelEssay: |
  I have changed a lot in the past three years. I used to leave everything until the last minute.

  One day, my group had to give a report, but I hadn't finished my part. We came last because of me. Nobody blamed me, which made me feel even worse. From then on, I made a list every evening and did the hardest task first.

  Now I no longer keep others waiting. As a result, my classmates trust me and have chosen me as group leader. I have learned that managing time is a way of respecting others.
modelEssayNotes:
  - 按“过去、转折、现在”展开，只写一个变化，写得很透。
  - used to、一般过去时和现在完成时各司其职，时间线清楚。
  - 结尾从管理时间上升到尊重他人，感悟由故事自然得出。
minWords: 80
maxWords: 100
