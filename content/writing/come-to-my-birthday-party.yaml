title: Come to My Birthday Party
examType: 小升初
year: 2027
prompt: 假如你是李华，本周六是你的十二岁生日。请写一张便条，邀请同学 Amy 参加生日聚会，40 至 60 词。要点：1. 聚会下午三点在你家开始；2. 你家在书店旁边，可乘 5 路公交车；3. 聚会的活动；4. 请她回复。
outline:
  - 写好称呼，说明缘由并发出邀请。
  - 交代时间、地点和交通方式。
  - 用 be going to 介绍活动。
  - 请对方回复，最后署名。
phrases:
  - Would you like to
  - starts at
  - next to
  - You can take
  - We are going to
  - Please tell me
modelEssay: |
  Dear Amy,

  This Saturday is my twelfth birthday. Would you like to come to my party? It starts at three in the afternoon. My home is next to the bookshop. You can take the No. 5 bus.

  We are going to play games and make pizza. Please tell me if you can come.

  Yours,
  Li Hua
modelEssayNotes:
  - 称呼、正文、署名齐全，符合便条的格式。
  - Would you like to 是礼貌发出邀请的常用句型。
  - 时间、地点、路线都交代清楚，对方读完就知道怎么来。
minWords: 40
maxWords: 60
