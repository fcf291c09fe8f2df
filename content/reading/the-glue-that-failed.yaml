title: The Glue That Failed
examType: 中考
edition: 人教版
level: 3
year: 2027
premium: true
passage: |
  Look around any office or classroom, and you will probably see small, colourful notes stuck to books, walls and computers. They seem so simple that it is hard to imagine anyone having to invent them. In fact, it took two people and twelve years.

  In 1968, an American scientist named Spencer Silver was trying to make a very strong glue. What he got was just the opposite. His glue held two pieces of paper together, but they could be pulled apart easily. Strangely, it could be used again and again. Silver was sure it must be good for something. For years he introduced it to other people in his company, but nobody could think of a use for it.

  One person who heard him speak was Art Fry. In his free time, Fry sang in a choir, and he marked the songs in his book with bits of paper. They kept falling out, which drove him mad. One day in 1974, he remembered Silver's talk. What he needed was a bookmark that would stay in place without harming the page!

  Fry made some, and soon found that they were even more useful for leaving messages. Yet when the notes were first put in shops, they sold poorly. People did not see why they should pay for little pieces of paper. So the company gave away lots of them for free in one city. About nine out of ten people who tried them said they would buy them. In 1980, the notes went on sale across the country.

  Even their famous colour was not planned. When the team needed paper for testing, the lab next door happened to have only yellow.
questions:
  - stem: What was Silver trying to make in 1968?
    options:
      - A bright yellow paint.
      - A powerful glue.
      - A new kind of paper.
      - A better bookmark.
    answerIndex: 1
    explanation: 第二段说他“was trying to make a very strong glue”。“A better bookmark”是几年后 Fry 想要的东西。
  - stem: What does "drove him mad" in Paragraph 3 mean?
    options:
      - Took him far away.
      - Cheered him up.
      - Made him sing louder.
      - Made him very annoyed.
    answerIndex: 3
    explanation: 前面说夹在书里的纸片“kept falling out”，这让人恼火。drove 在这里不是“开车送”，“Took him far away”不对。
  - stem: Why did the company give the notes away?
    options:
      - To thank the people who sang with Fry.
      - To let people find out how useful they were.
      - To ask people which colour they liked.
      - To get rid of paper that nobody in the lab needed.
    answerIndex: 1
    explanation: 起初“People did not see why they should pay”，试用后约九成的人愿意买，可见赠送是为了让人体验。颜色是偶然定下的，“To ask people which colour they liked”不对。
  - stem: Why were the first notes yellow?
    options:
      - Shoppers found it easy to see.
      - The glue turned the paper yellow.
      - It was Fry's favourite colour.
      - That was the paper at hand.
    answerIndex: 3
    explanation: 末段说“the lab next door happened to have only yellow”。黄色虽然醒目，但原文说颜色不是计划好的，“Shoppers found it easy to see”不是原因。
  - stem: What can we learn from the story?
    options:
      - A failure may turn out to be useful.
      - It is best to work on an idea alone.
      - Great inventions are usually made quickly.
      - Free things are never valued.
    answerIndex: 0
    explanation: Silver 得到的胶水“was just the opposite”，最后却成就了便利贴。这项发明用了十二年，“Great inventions are usually made quickly”与原文相反。
