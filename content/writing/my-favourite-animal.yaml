title: My Favourite Animal
examType: 小升初
year: 2027
prompt: 英语角正在举办“动物朋友”展览。请以“My Favourite Animal”为题写一篇短文，30 至 50 词。要点：1. 它是什么动物，长什么样；2. 它爱吃什么、会做什么；3. 你为什么喜欢它。
outline:
  - 说出动物的名称。
  - 描写颜色和最有特点的身体部位。
  - 写它的食物和本领。
  - 写出喜欢它的原因。
phrases:
  - My favourite animal is
  - It has
  - looks like
  - likes eating
  - It can
  - makes me
modelEssay: |
  My favourite animal is the rabbit. I have a white one called Snow. It has long ears and looks like a soft ball.

  Snow likes eating grass. It can jump onto my bed! It waits for me at the door every day, and that makes me happy.
modelEssayNotes:
  - 从一类动物写到自己的一只兔子，内容更具体。
  - looks like a soft ball 是简单又贴切的比喻。
  - 用“每天在门口等我”说明喜欢的原因，感情自然。
minWords: 30
maxWords: 50
