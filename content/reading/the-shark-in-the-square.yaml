title: The Shark in the Square
examType: 中考
edition: 北师大版
level: 3
year: 2027
premium: true
passage: |
  After a night of heavy rain, my phone woke me with a surprising picture. It showed the square in the centre of our town under brown water, and in the middle of it was a shark. "Taken this morning!" said the message. "Share this to keep your family safe!" Within ten seconds, I had sent it to our class group.

  At breakfast, I showed it to my cousin Wen, who works for a news website. She didn't say it was false. She just asked, "Who took it?" I had no idea. The message had come from a friend, who got it from his uncle, who got it from somebody else.

  "Is anyone else reporting it?" she went on. I checked the local news. There were warnings about closed roads, but not a word about a shark, which would surely have been the story of the year.

  "Now look closely." I made the picture larger. The trees in the square had no leaves, although it was July. Then Wen showed me how to search by image. The flood photo had been taken in another year, and the very same shark had already "visited" streets in four different countries. Besides, as she gently pointed out, we live nine hundred kilometres from the sea.

  "Don't feel too bad," she said. "These things are designed to frighten you, because frightened people don't stop to think. The more a message pushes you to hurry, the slower you should go."

  I wanted to quietly delete my post, but twenty classmates had already seen it. So I wrote another, saying that I had been wrong and explaining how I knew. It took much longer than ten seconds. I wish I could say that it was shared as many times as the shark.
questions:
  - stem: What did the writer do right after seeing the picture?
    options:
      - Asked Wen who took it.
      - Ran to the town square.
      - Checked the local news.
      - Passed it on to classmates.
    answerIndex: 3
    explanation: 第一段说“Within ten seconds, I had sent it to our class group”。“Checked the local news”是早饭时经 Wen 提醒才做的。
  - stem: What in the picture showed that it was not taken that morning?
    options:
      - The sky.
      - The trees.
      - The water.
      - The road signs.
    answerIndex: 1
    explanation: 文中说“The trees in the square had no leaves, although it was July”，季节对不上。夜里确实下了大雨，“The water”本身说明不了问题。
  - stem: Why does the writer say the shark had "visited" four countries?
    options:
      - Its image had been used in other false photos.
      - It had swum a very long way from its home in the sea.
      - It had been followed by news reporters.
      - It had been shown in several foreign zoos.
    answerIndex: 0
    explanation: 以图搜图发现“the very same shark”出现在多国街道上，引号表示并非真的到过。鲨鱼是拼上去的，“It had swum a very long way from its home in the sea”不对。
  - stem: What can we infer from the last sentence?
    options:
      - The correction spread less widely than the picture.
      - The shark picture turned out to be real.
      - The classmates refused to read it.
      - The writer deleted both posts.
    answerIndex: 0
    explanation: “I wish I could say”表示事实并非如此，即更正的转发次数不如假图多。转发少不等于没人肯看，“The classmates refused to read it”推断过度。
  - stem: What is the writer's main purpose?
    options:
      - To introduce a cousin's interesting job.
      - To advise us to leave class groups.
      - To teach us how to stay safe in a flood.
      - To remind us to check before sharing.
    answerIndex: 3
    explanation: 文章借亲身经历说明“The more a message pushes you to hurry, the slower you should go”。洪水只是假消息的内容，“To teach us how to stay safe in a flood”不对。
