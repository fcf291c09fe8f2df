title: 餐厅点餐
situation: restaurant
topic: daily
level: basic
lines:
  - speaker: a
    en: Hello! A table for how many?
    zh: 您好！请问几位？
  - speaker: learner
    en: A table for two, please. Can we see the menu?
    zh: 两位。可以看一下菜单吗？
  - speaker: a
    en: Here you are. What would you like?
    zh: 给您。想吃点什么？
  - speaker: learner
    en: I'd like the chicken and rice. Is it spicy?
    zh: 我想要鸡肉饭。辣吗？
  - speaker: a
    en: No, not at all. And for your friend?
    zh: 一点也不辣。您的朋友呢？
  - speaker: learner
    en: The tomato noodles, please.
    zh: 请来一份番茄面。
  - speaker: a
    en: Would you like anything to drink?
    zh: 要喝点什么吗？
  - speaker: learner
    en: Two glasses of water, please. No ice.
    zh: 请来两杯水，不加冰。
  - speaker: a
    en: Here's your food. I hope you enjoy it.
    zh: 您的菜来了，请慢用。
  - speaker: learner
    en: It looks delicious. Thank you!
    zh: 看起来很好吃。谢谢！
