title: 看病就医
situation: doctor
topic: daily
level: advanced
lines:
  - speaker: a
    en: Have a seat. What seems to be the problem?
    zh: 请坐。哪里不舒服？
  - speaker: learner
    en: I twisted my ankle playing badminton on Sunday, and it's been swollen ever since.
    zh: 我周日打羽毛球时扭了脚踝，之后一直肿着。
  - speaker: a
    en: How would you describe the pain?
    zh: 能描述一下是怎么个疼法吗？
  - speaker: learner
    en: It's a dull ache most of the time, but it turns sharp when I go downstairs.
    zh: 大多数时候是隐隐作痛，但下楼时会刺痛。
  - speaker: a
    en: It doesn't appear to be broken. Are you taking any medication, or do you have any allergies?
    zh: 看起来没有骨折。你在服用什么药吗？有没有过敏史？
  - speaker: learner
    en: I'm not taking anything at the moment, but I'm allergic to penicillin.
    zh: 我目前没有吃药，不过我对青霉素过敏。
  - speaker: a
    en: I'll make a note of that. Keep your foot raised, and use this gel for the pain.
    zh: 我记下了。把脚抬高，疼的话涂这种凝胶。
  - speaker: learner
    en: How often should I apply it, and are there any side effects I should watch out for?
    zh: 多久涂一次？有什么需要留意的副作用吗？
  - speaker: a
    en: Three times a day, and stop if you get a rash. No sport for at least three weeks.
    zh: 一天三次，如果起疹子就停用。至少三周不要运动。
  - speaker: learner
    en: Understood. If it hasn't improved by next week, I'll make another appointment.
    zh: 明白了。如果到下周还没好转，我再来预约。
