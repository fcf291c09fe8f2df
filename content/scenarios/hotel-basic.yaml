title: 酒店入住
situation: hotel
topic: travel
level: basic
lines:
  - speaker: a
    en: Good evening. Welcome to the Park Hotel.
    zh: 晚上好。欢迎光临公园酒店。
  - speaker: learner
    en: Good evening. I have a booking for two nights.
    zh: 晚上好。我预订了两晚。
  - speaker: a
    en: May I see your passport, please?
    zh: 请出示您的护照好吗？
  - speaker: learner
    en: Sure, here it is.
    zh: 好的，给您。
  - speaker: a
    en: Thank you. Your room is on the fifth floor. Here's your key.
    zh: 谢谢。您的房间在五楼。这是房卡。
  - speaker: learner
    en: Thanks. What time is breakfast?
    zh: 谢谢。早餐是几点？
  - speaker: a
    en: From seven to ten, in the restaurant behind you.
    zh: 七点到十点，在您身后的餐厅。
  - speaker: learner
    en: Great. What's the Wi-Fi password?
    zh: 好的。无线网密码是多少？
  - speaker: a
    en: It's on the back of your key. Enjoy your stay!
    zh: 在房卡背面。祝您入住愉快！
  - speaker: learner
    en: Thank you. Good night!
    zh: 谢谢。晚安！
