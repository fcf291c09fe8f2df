title: 餐厅点餐
situation: restaurant
topic: daily
level: advanced
lines:
  - speaker: a
    en: Are you ready to order, or do you need a few more minutes?
    zh: 您可以点餐了吗，还是再看一会儿？
  - speaker: learner
    en: I'm torn between the fish and the curry. Which would you recommend?
    zh: 我在鱼和咖喱之间拿不定主意。您推荐哪个？
  - speaker: a
    en: The curry is our speciality, and it's very popular.
    zh: 咖喱是我们的招牌菜，很受欢迎。
  - speaker: learner
    en: I should mention that I'm allergic to peanuts. Could you check whether it contains any?
    zh: 我得说明一下，我对花生过敏。能帮我确认里面有没有花生吗？
  - speaker: a
    en: The chef says it does, but the fish is peanut-free and prepared separately.
    zh: 厨师说有，不过鱼不含花生，而且是分开做的。
  - speaker: learner
    en: In that case, I'll go for the fish. Could I have a salad instead of the chips?
    zh: 那我就点鱼吧。可以把薯条换成沙拉吗？
  - speaker: a
    en: No problem. Here's your fish. Is everything all right?
    zh: 没问题。您的鱼来了。都还满意吗？
  - speaker: learner
    en: It's beautifully cooked, but I'm afraid I've been given chips after all.
    zh: 鱼做得很好，不过配的恐怕还是薯条。
  - speaker: a
    en: I do apologise. I'll bring your salad right away, and dessert is on the house.
    zh: 实在抱歉。我马上把沙拉送来，甜点由本店赠送。
  - speaker: learner
    en: That's very kind of you. Could you bring the bill with it? I'm in a bit of a hurry.
    zh: 您太客气了。能把账单一起拿来吗？我有点赶时间。
