title: A Greener School
examType: 中考
year: 2027
prompt: 学校将开展“绿色校园”活动。请你代表学生会写一封英文倡议书，80 至 100 词。要点：1. 校园里存在的浪费现象；2. 至少三条具体建议；3. 向全校同学发出号召。
outline:
  - 写称呼，用身边的现象引出问题。
  - 分条提出建议，每条都要具体可行。
  - 说明小行动的意义。
  - 发出号召并署名。
phrases:
  - Have you ever noticed
  - It is time to
  - To begin with
  - What's more
  - Last but not least
  - make a difference
  - Let's
modelEssay: |
  Dear schoolmates,

  Have you ever noticed lights burning in empty classrooms or good food lying in the bins? It is time to stop this waste.

  To begin with, the last person to leave a room should turn off the lights. What's more, we can ask for smaller meals and go back if we are still hungry. Last but not least, why not bring our own bottles instead of buying plastic ones?

  There are two thousand of us, so even small actions will make a difference. Let's start with today's lunch!

  The Students' Union
modelEssayNotes:
  - 用问句开头，让读者想起亲眼见过的浪费现象。
  - 三条建议分别用 should、can 和 why not，句式多样，而且都能马上做到。
  - 结尾号召“从今天的午饭开始”，比空喊口号更有力。
minWords: 80
maxWords: 100
