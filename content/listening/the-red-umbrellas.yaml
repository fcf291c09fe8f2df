title: The Red Umbrellas
examType: 小升初
level: 4
year: 2027
premium: true
transcript:
  - speaker: male
    en: Mr Wood has a small bread shop next to a school.
    zh: 伍德先生在学校旁边开了一家小面包店。
  - speaker: male
    en: One rainy afternoon, he saw a girl running home with a book on her head.
    zh: 一个下雨的午后，他看见一个女孩头顶着书往家跑。
  - speaker: male
    en: The next day, he bought ten red umbrellas and put them in a box by his door.
    zh: 第二天，他买了十把红伞，放在门边的箱子里。
  - speaker: male
    en: On the box he wrote, "Take one, and bring it back when the sun comes out."
    zh: 他在箱子上写道：“拿一把吧，天晴了再还回来。”
  - speaker: male
    en: His wife said, "You will never see them again."
    zh: 他妻子说：“你再也见不到这些伞了。”
  - speaker: male
    en: On Monday it rained, and soon the box was empty.
    zh: 周一下雨了，箱子很快就空了。
  - speaker: male
    en: It rained on Tuesday and Wednesday too, and no umbrellas came back.
    zh: 周二和周三也在下雨，一把伞也没有还回来。
  - speaker: male
    en: On Thursday, the sun came out at last.
    zh: 周四，太阳终于出来了。
  - speaker: male
    en: That evening, Mr Wood looked in the box and found all his red umbrellas, and five blue ones too!
    zh: 那天傍晚，伍德先生往箱子里一看，红伞全都在，还多了五把蓝伞！
  - speaker: male
    en: There was also a card from the children. It said, "These are from our homes, and we want to help too."
    zh: 里面还有孩子们的一张卡片，写着：“这些是我们从家里带来的，我们也想帮忙。”
  - speaker: male
    en: His wife read it and went to find a bigger box.
    zh: 他妻子读完卡片，就去找一个更大的箱子了。
questions:
  - stem: What does Mr Wood sell?
    options:
      - Umbrellas.
      - Bread.
      - Books.
    answerIndex: 1
    explanation: 开头说他有“a small bread shop”。Umbrellas 是免费借给别人的，不是卖的。
  - stem: What did his wife think at first?
    options:
      - No one would like the colour red.
      - The box was too big for the shop.
      - No one would return the umbrellas.
    answerIndex: 2
    explanation: 妻子说“You will never see them again”，认为伞有去无回。她没有评论伞的 colour。
  - stem: Why did no umbrellas come back on Wednesday?
    options:
      - The shop was closed.
      - The children lost them.
      - It was still raining.
    answerIndex: 2
    explanation: 箱子上写着天晴再还，而“It rained on Tuesday and Wednesday too”。伞后来全还了，孩子们并没有 lost them。
  - stem: How many umbrellas were in the box on Thursday evening?
    options:
      - Five.
      - Ten.
      - Fifteen.
    answerIndex: 2
    explanation: “ten red umbrellas”全都还了，又多了“five blue ones”，共十五把。Ten 漏算了蓝伞。
  - stem: What does the story tell us?
    options:
      - Children should not run in the rain.
      - One kind act can bring more.
      - We should buy cheap things.
    answerIndex: 1
    explanation: 伍德先生借伞，孩子们说“we want to help too”，善意带来了更多善意。女孩在雨中跑只是起因，should not run 不是故事的道理。
