title: 电话沟通
situation: phone
topic: workplace
level: advanced
lines:
  - speaker: a
    en: Northside Printing, Jamie speaking. How may I help you?
    zh: 这里是北区印刷，我是杰米。有什么可以帮您？
  - speaker: learner
    en: Hello, this is Robin from Bright Design. I'm calling to follow up on an order that was due yesterday.
    zh: 您好，我是明亮设计公司的罗宾。我来电是想跟进一笔本应昨天到货的订单。
  - speaker: a
    en: Let me look it up. Ah, yes, it's now expected on the thirtieth.
    zh: 我查一下。啊，是的，现在预计三十号到。
  - speaker: learner
    en: Sorry, the line is breaking up. Did you say the thirteenth or the thirtieth?
    zh: 抱歉，信号断断续续的。您说的是十三号还是三十号？
  - speaker: a
    en: The thirtieth, I'm afraid. One of our machines has broken down.
    zh: 很遗憾，是三十号。我们有一台机器坏了。
  - speaker: learner
    en: That puts us in a difficult position. We need those brochures for a trade fair on the twentieth.
    zh: 这让我们很为难。二十号的展销会要用这些宣传册。
  - speaker: a
    en: I understand. We could send half of them this Friday, if that would help.
    zh: 我理解。如果有帮助的话，我们可以本周五先发一半。
  - speaker: learner
    en: That would work, provided you cover the extra delivery cost.
    zh: 可以，前提是额外的运费由你们承担。
  - speaker: a
    en: Certainly. I'll arrange it straight away.
    zh: 当然。我马上安排。
  - speaker: learner
    en: Thank you. Would you mind confirming that by email, so that we both have it in writing?
    zh: 谢谢。能麻烦您发邮件确认一下吗？这样双方都有书面记录。
