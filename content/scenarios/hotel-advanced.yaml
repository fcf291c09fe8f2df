title: 酒店入住
situation: hotel
topic: travel
level: advanced
lines:
  - speaker: a
    en: Good evening. Are you checking in?
    zh: 晚上好。您要办理入住吗？
  - speaker: learner
    en: Yes, I reserved a twin room for three nights. Here's my confirmation email.
    zh: 是的，我订了三晚的双床房。这是确认邮件。
  - speaker: a
    en: I'm terribly sorry, but the only twin room left faces the main road.
    zh: 非常抱歉，剩下的唯一一间双床房朝着大马路。
  - speaker: learner
    en: I specifically asked for a quiet room, as I'm a light sleeper. Is there anything else available?
    zh: 我睡得浅，所以特意要求了安静的房间。还有别的房间吗？
  - speaker: a
    en: We do have a suite overlooking the garden, for an extra forty dollars a night.
    zh: 我们有一间面向花园的套房，每晚加四十美元。
  - speaker: learner
    en: Since the mistake wasn't mine, would you be able to offer it at the original rate?
    zh: 既然不是我的失误，能按原价给我吗？
  - speaker: a
    en: That seems only fair. It'll be ready in about twenty minutes.
    zh: 这很合理。房间大约二十分钟后准备好。
  - speaker: learner
    en: I appreciate that. Could I leave my luggage here in the meantime?
    zh: 非常感谢。这段时间我可以把行李寄存在这里吗？
  - speaker: a
    en: Certainly. Is there anything else I can do for you?
    zh: 当然可以。还有什么可以为您效劳的吗？
  - speaker: learner
    en: Actually, I was wondering if I could have a late checkout on Sunday. My flight isn't until the evening.
    zh: 其实我想问问周日能否延迟退房。我的航班要到晚上才起飞。
