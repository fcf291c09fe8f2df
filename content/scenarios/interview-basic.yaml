title: 求职面试
situation: interview
topic: workplace
level: basic
lines:
  - speaker: a
    en: Please sit down. Why do you want to work in our bookshop?
    zh: 请坐。你为什么想来我们书店工作？
  - speaker: learner
    en: I love books, and I like helping people.
    zh: 我爱看书，也喜欢帮助别人。
  - speaker: a
    en: Have you worked in a shop before?
    zh: 你以前在商店工作过吗？
  - speaker: learner
    en: Yes, I worked in a supermarket last summer.
    zh: 是的，去年夏天我在超市工作过。
  - speaker: a
    en: What are you good at?
    zh: 你擅长什么？
  - speaker: learner
    en: I learn fast, and I can speak Chinese and English.
    zh: 我学东西快，会说中文和英语。
  - speaker: a
    en: Can you work at weekends?
    zh: 你周末能上班吗？
  - speaker: learner
    en: Yes, I can. I can start next week.
    zh: 可以。我下周就能开始。
  - speaker: a
    en: Great. We'll call you on Friday.
    zh: 很好。我们周五给你打电话。
  - speaker: learner
    en: Thank you for your time.
    zh: 感谢您抽出时间。
