title: An Invitation to Culture Day
examType: 中考
year: 2027
prompt: 假如你是李华，学校将举办“中国传统文化日”。请写邮件邀请交换生 Peter 参加，80 至 100 词。要点：1. 时间和地点：下周五下午两点，学校礼堂；2. 活动：学剪纸、品茶、看京剧；3. 请他准备一段简短的发言，介绍本国的一项传统；4. 期待回复。
outline:
  - 写称呼，说明写信的目的。
  - 交代时间和地点。
  - 介绍三项活动，并礼貌地提出发言的请求。
  - 表达期待，最后署名。
phrases:
  - I am writing to invite you
  - will be held
  - have a chance to
  - After that
  - Could you please
  - let me know
  - looking forward to
modelEssay: |
  Dear Peter,

  I am writing to invite you to our Traditional Chinese Culture Day. It will be held in the school hall at 2 p.m. next Friday.

  You will have a chance to learn paper cutting and take your work home. After that, we will taste different kinds of tea while watching Beijing Opera. We would also love to hear about your culture. Could you please prepare a short talk on a tradition from your country?

  Please let me know if you can come. I am looking forward to your reply.

  Yours,
  Li Hua
modelEssayNotes:
  - 首句说明来意，紧接着用被动语态 will be held 交代时间和地点。
  - After that 和 while 把三项活动连成一个过程，没有简单罗列。
  - 先表示想了解对方的文化，再用 Could you please 提出请求，语气得体。
minWords: 80
maxWords: 100
