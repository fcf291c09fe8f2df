title: Planning a Picnic
examType: 小升初
level: 2
year: 2027
premium: false
transcript:
  - speaker: male
    en: Lily, shall we have our picnic on Saturday?
    zh: 莉莉，我们周六去野餐好吗？
  - speaker: female
    en: The radio says it will rain on Saturday. Sunday will be sunny and windy.
    zh: 广播说周六会下雨。周日是晴天，有风。
  - speaker: male
    en: Sunday, then. Shall we go to the beach or to Green Park?
    zh: 那就周日。我们去海滩还是格林公园？
  - speaker: female
    en: The beach is too far. We can ride our bikes to the park.
    zh: 海滩太远了。我们可以骑车去公园。
  - speaker: male
    en: OK. I'll make some egg sandwiches.
    zh: 好。我来做些鸡蛋三明治。
  - speaker: female
    en: Great! I'll bring grapes and orange juice.
    zh: 太好了！我带葡萄和橙汁。
  - speaker: male
    en: Can my cousin Sam come too? He is new here and has no friends yet.
    zh: 我表弟萨姆也能来吗？他刚来这里，还没有朋友。
  - speaker: female
    en: Of course. What does he like doing?
    zh: 当然可以。他喜欢做什么？
  - speaker: male
    en: He likes flying kites. He has a big one, and it looks like a fish.
    zh: 他喜欢放风筝。他有一只大风筝，样子像条鱼。
  - speaker: female
    en: Then Sunday's weather is just right for him! Shall we meet at nine?
    zh: 那周日的天气正合他意！我们九点见好吗？
  - speaker: male
    en: I need more time for the sandwiches. Let's meet at half past nine.
    zh: 我做三明治需要多一点时间。九点半见吧。
  - speaker: female
    en: All right. See you then!
    zh: 好的，到时候见！
questions:
  - stem: Why won't they have the picnic on Saturday?
    options:
      - They will be busy.
      - It will be too windy.
      - It will be rainy.
    answerIndex: 2
    explanation: 莉莉说“it will rain on Saturday”。windy 说的是周日的天气。
  - stem: Where will they have the picnic?
    options:
      - In a park.
      - At Sam's home.
      - On the beach.
    answerIndex: 0
    explanation: 莉莉说“We can ride our bikes to the park”，男孩同意了。beach 因为太远被放弃。
  - stem: What will Lily bring?
    options:
      - Egg sandwiches.
      - Fish and bread.
      - Fruit and juice.
    answerIndex: 2
    explanation: 莉莉说“I'll bring grapes and orange juice”，葡萄是水果。Egg sandwiches 由男孩准备。
  - stem: Why is Sunday's weather right for Sam?
    options:
      - He can fly his kite.
      - He can swim in the sea.
      - He can go fishing.
    answerIndex: 0
    explanation: 周日“sunny and windy”，而萨姆“likes flying kites”。fish 是风筝的样子，不是说他要 go fishing。
  - stem: When will they meet?
    options:
      - At 8:30.
      - At 9:00.
      - At 9:30.
    answerIndex: 2
    explanation: 男孩说“Let's meet at half past nine”，莉莉同意了。9:00 是她最初的提议。
