title: 购物砍价
situation: shopping
topic: daily
level: advanced
lines:
  - speaker: a
    en: You've got a good eye. That bag is real leather, and it's handmade.
    zh: 您真有眼光。那个包是真皮的，手工制作。
  - speaker: learner
    en: It's lovely, but I'm on a tight budget. How much are you asking for it?
    zh: 是很好看，不过我预算有限。您开价多少？
  - speaker: a
    en: A hundred and twenty dollars, and it'll last you a lifetime.
    zh: 一百二十美元，够您用一辈子。
  - speaker: learner
    en: That's more than I was hoping to spend. I saw a similar one for eighty around the corner.
    zh: 这超出我的预算了。我在拐角那边看到一个差不多的，才八十。
  - speaker: a
    en: Not of this quality. I could come down to a hundred and ten.
    zh: 质量可不一样。我可以降到一百一十。
  - speaker: learner
    en: There's a small scratch on the side, though. Would you take ninety if I paid in cash?
    zh: 不过侧面有一道小划痕。我付现金的话，九十行吗？
  - speaker: a
    en: At that price, I'd hardly make a thing.
    zh: 这个价我几乎没得赚了。
  - speaker: learner
    en: Why don't we meet halfway? I'll give you a hundred if you throw in that key ring.
    zh: 我们各让一步怎么样？您把那个钥匙扣送我，我就出一百。
  - speaker: a
    en: You drive a hard bargain! All right, it's a deal.
    zh: 您可真会砍价！好吧，成交。
  - speaker: learner
    en: Wonderful. Could I have a receipt, in case I need to exchange it?
    zh: 太好了。能给我一张收据吗？万一需要换货。
