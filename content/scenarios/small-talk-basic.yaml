title: 日常寒暄
situation: small-talk
topic: daily
level: basic
lines:
  - speaker: a
    en: Hi there! How are you today?
    zh: 嗨！今天好吗？
  - speaker: learner
    en: I'm fine, thanks. It's a lovely day, isn't it?
    zh: 很好，谢谢。今天天气真好，是吧？
  - speaker: a
    en: It really is. How was your weekend?
    zh: 确实。你周末过得怎么样？
  - speaker: learner
    en: It was great. I went to the park with my family.
    zh: 很棒。我和家人去了公园。
  - speaker: a
    en: That sounds nice. I stayed at home and made a cake.
    zh: 听起来不错。我待在家里做了个蛋糕。
  - speaker: learner
    en: Really? What kind of cake?
    zh: 真的吗？什么蛋糕？
  - speaker: a
    en: Chocolate. I'll bring you some tomorrow.
    zh: 巧克力的。明天给你带一些。
  - speaker: learner
    en: That's so kind of you! Oh, here comes my bus.
    zh: 你真好！哦，我的公交车来了。
  - speaker: a
    en: See you tomorrow, then.
    zh: 那明天见。
  - speaker: learner
    en: See you. Take care!
    zh: 再见，保重！
