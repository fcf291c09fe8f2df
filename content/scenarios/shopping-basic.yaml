title: 购物砍价
situation: shopping
topic: daily
level: basic
lines:
  - speaker: a
    en: Good morning! What are you looking for?
    zh: 早上好！想买点什么？
  - speaker: learner
    en: I like this T-shirt. How much is it?
    zh: 我喜欢这件T恤。多少钱？
  - speaker: a
    en: It's twenty dollars.
    zh: 二十美元。
  - speaker: learner
    en: That's a little expensive. Can you make it cheaper?
    zh: 有点贵。能便宜一点吗？
  - speaker: a
    en: How about eighteen dollars?
    zh: 十八美元怎么样？
  - speaker: learner
    en: Can I have two for thirty dollars?
    zh: 三十美元两件可以吗？
  - speaker: a
    en: All right, two for thirty. Which colours would you like?
    zh: 好吧，三十美元两件。要什么颜色？
  - speaker: learner
    en: One blue and one white, please. Can I pay by card?
    zh: 请给我一件蓝的、一件白的。可以刷卡吗？
  - speaker: a
    en: Of course. Here you are.
    zh: 当然可以。给您。
  - speaker: learner
    en: Thank you. Have a nice day!
    zh: 谢谢。祝您愉快！
