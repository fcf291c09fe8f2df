title: 机场问路
situation: airport
topic: travel
level: advanced
lines:
  - speaker: a
    en: You look a little lost. Is there anything I can help you with?
    zh: 您好像有点找不着路。有什么可以帮您的吗？
  - speaker: learner
    en: Yes, my flight was delayed, and I have a tight connection to Toronto. Could you tell me where it leaves from?
    zh: 是的，我的航班晚点了，转机去多伦多的时间很紧。请问在哪里登机？
  - speaker: a
    en: Let me check. It's been moved to Gate Forty in Terminal Two.
    zh: 我查一下。已经改到二号航站楼的四十号登机口了。
  - speaker: learner
    en: Boarding starts in half an hour. What's the quickest way to get there?
    zh: 半小时后就开始登机了。怎么过去最快？
  - speaker: a
    en: Take the escalator down and catch the shuttle train. It runs every three minutes.
    zh: 乘扶梯下楼，坐摆渡列车。每三分钟一班。
  - speaker: learner
    en: Will I have to go through security again?
    zh: 我还需要再过一次安检吗？
  - speaker: a
    en: I'm afraid so, but show your boarding pass and they'll let you use the fast lane.
    zh: 恐怕需要，不过出示登机牌，他们会让您走快速通道。
  - speaker: learner
    en: That's a relief. Do I need to collect my luggage, or is it checked all the way through?
    zh: 那我就放心了。我需要取行李吗，还是行李直挂到目的地？
  - speaker: a
    en: According to your tag, it goes straight to Toronto.
    zh: 从行李牌上看，是直挂多伦多的。
  - speaker: learner
    en: So it's down the escalator, onto the shuttle, then through security. I really appreciate your help.
    zh: 也就是下扶梯、坐摆渡列车、再过安检。非常感谢您的帮助。
