title: 日常寒暄
situation: small-talk
topic: daily
level: advanced
lines:
  - speaker: a
    en: Robin! I haven't seen you for ages. What have you been up to?
    zh: 罗宾！好久不见。你最近在忙什么？
  - speaker: learner
    en: What a nice surprise! I've been busy moving house, and I'm still living out of boxes.
    zh: 真是惊喜！我一直忙着搬家，到现在东西还都在箱子里呢。
  - speaker: a
    en: I know the feeling. How do you like the new neighbourhood?
    zh: 我懂那种感觉。新住处周围怎么样？
  - speaker: learner
    en: It took some getting used to, but it's growing on me. Anyway, how are things with you?
    zh: 花了些时间才适应，不过我越来越喜欢了。对了，你怎么样？
  - speaker: a
    en: Can't complain. I've taken up running, believe it or not.
    zh: 还不错。信不信由你，我开始跑步了。
  - speaker: learner
    en: No way! You used to take the lift to go up one floor. What got you into it?
    zh: 不会吧！你以前上一层楼都要坐电梯。怎么喜欢上跑步的？
  - speaker: a
    en: We got a puppy, so I didn't have much choice.
    zh: 我们养了只小狗，所以由不得我。
  - speaker: learner
    en: That explains it! Speaking of dogs, there's a lovely park just around the corner from my place.
    zh: 难怪！说到狗，我家附近就有一个很漂亮的公园。
  - speaker: a
    en: We should go sometime and catch up properly.
    zh: 我们改天一起去，好好聊聊。
  - speaker: learner
    en: I'd love that. I'd better let you go, but I'll message you this evening.
    zh: 好啊。那我不耽误你了，今晚给你发消息。
