title: 看病就医
situation: doctor
topic: daily
level: basic
lines:
  - speaker: a
    en: Come in, please. What's the matter?
    zh: 请进。哪里不舒服？
  - speaker: learner
    en: I have a headache and a sore throat.
    zh: 我头疼，嗓子也疼。
  - speaker: a
    en: When did it start?
    zh: 什么时候开始的？
  - speaker: learner
    en: Two days ago. I feel very tired, too.
    zh: 两天前。我还觉得很累。
  - speaker: a
    en: Let me have a look. You have a cold.
    zh: 我来看看。你感冒了。
  - speaker: learner
    en: Do I need to take any medicine?
    zh: 我需要吃药吗？
  - speaker: a
    en: Yes. Take this twice a day, and drink lots of water.
    zh: 需要。这个药一天吃两次，还要多喝水。
  - speaker: learner
    en: OK. Can I go out tomorrow?
    zh: 好的。我明天可以出门吗？
  - speaker: a
    en: No, stay at home and rest for two days.
    zh: 不行，在家休息两天。
  - speaker: learner
    en: I will. Thank you, doctor.
    zh: 我会的。谢谢医生。
