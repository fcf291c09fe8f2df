title: 机场问路
situation: airport
topic: travel
level: basic
lines:
  - speaker: a
    en: Hello. Can I help you?
    zh: 您好，需要帮忙吗？
  - speaker: learner
    en: Yes, please. Where is Gate Twelve?
    zh: 是的，请问十二号登机口在哪里？
  - speaker: a
    en: Go straight and turn left at the coffee shop.
    zh: 直走，到咖啡店左转。
  - speaker: learner
    en: Sorry, could you say that again, please?
    zh: 抱歉，您能再说一遍吗？
  - speaker: a
    en: Sure. Go straight, then turn left at the coffee shop.
    zh: 当然。直走，然后在咖啡店左转。
  - speaker: learner
    en: I see. Is it far from here?
    zh: 明白了。离这里远吗？
  - speaker: a
    en: No, it's about five minutes on foot.
    zh: 不远，步行大约五分钟。
  - speaker: learner
    en: Good. Is there a toilet on the way?
    zh: 好的。路上有洗手间吗？
  - speaker: a
    en: Yes, there's one next to the gate.
    zh: 有，登机口旁边就有一个。
  - speaker: learner
    en: Thank you for your help!
    zh: 谢谢您的帮助！
