title: Goodbye, My Primary School
examType: 分班考
year: 2027
prompt: 你刚刚告别了小学。请以“Goodbye, My Primary School”为题写一篇短文，50 至 80 词。要点：1. 校园里你最喜欢的地方；2. 一位难忘的老师或一件难忘的事；3. 你想对母校说的话。
outline:
  - 点明毕业，引出回忆。
  - 写最喜欢的一个地方以及在那里做的事。
  - 用过去时写一位老师或一件事。
  - 表达感谢和不舍。
phrases:
  - How time flies
  - My favourite place
  - I will never forget
  - was afraid of
  - With her help
  - Thank you for
  - I will miss
modelEssay: |
  How time flies! I have finished primary school. My favourite place there was the big tree by the playground. We read and shared secrets under it.

  I will never forget Miss Wang. I was afraid of speaking English, so she practised with me every lunchtime. With her help, I acted in an English play.

  Dear school, thank you for six wonderful years. I will miss you, and I will come back to visit.
modelEssayNotes:
  - 三段分别写地方、人物和心里话，与三个要点一一对应。
  - 从“害怕开口”到“参演英语剧”的变化，写出了老师的帮助。
  - 结尾把学校称作 you，像当面告别一样亲切。
minWords: 50
maxWords: 80
