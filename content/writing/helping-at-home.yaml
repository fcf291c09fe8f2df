title: Helping at Home
examType: 分班考
year: 2027
prompt: 学校布置了假期劳动作业。请以“Helping at Home”为题写一篇短文，50 至 80 词。要点：1. 你平时做哪些家务；2. 一次学做家务的经历；3. 你对做家务的看法。
outline:
  - 用一般现在时写平时做的家务。
  - 用过去时写一次经历，包括困难和结果。
  - 写出家人的反应。
  - 总结自己的看法。
phrases:
  - help my parents
  - take out the rubbish
  - learned to
  - At first
  - In the end
  - was proud of
  - I think
modelEssay: |
  I often help my parents at home. I make my bed and take out the rubbish every day.

  Last Sunday, I learned to cook eggs with tomatoes. At first, I dropped an egg on my foot! Mum showed me again, and I tried more slowly. In the end, my family ate everything, and I was proud of myself.

  I think housework is everyone's job because the home belongs to all of us.
modelEssayNotes:
  - 三段分别写平时、一次经历和看法，时态随内容变化。
  - At first 和 In the end 写出了从失败到成功的过程。
  - “全家吃光了”从侧面说明菜做得好，结尾的观点也有理由支持。
minWords: 50
maxWords: 80
