title: 电话沟通
situation: phone
topic: workplace
level: basic
lines:
  - speaker: a
    en: Good morning, Sunny Books. How can I help you?
    zh: 早上好，这里是阳光图书。有什么可以帮您？
  - speaker: learner
    en: Hello, this is Robin. May I speak to Mr Smith?
    zh: 您好，我是罗宾。请问史密斯先生在吗？
  - speaker: a
    en: I'm sorry, he's in a meeting.
    zh: 抱歉，他正在开会。
  - speaker: learner
    en: Can I leave a message?
    zh: 我可以留个言吗？
  - speaker: a
    en: Of course. Go ahead.
    zh: 当然可以，请讲。
  - speaker: learner
    en: Please ask him to call me this afternoon.
    zh: 请让他今天下午给我回电话。
  - speaker: a
    en: Sure. Does he have your number?
    zh: 好的。他有您的号码吗？
  - speaker: learner
    en: Yes, he does. I'm free after two o'clock.
    zh: 有的。我两点以后有空。
  - speaker: a
    en: OK, I'll tell him.
    zh: 好的，我会转告他。
  - speaker: learner
    en: Thanks a lot. Goodbye!
    zh: 多谢。再见！
