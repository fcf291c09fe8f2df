title: The Notebook of Mistakes
examType: 中考
edition: 人教版
level: 3
year: 2027
premium: false
passage: |
  In Grade Eight, I had a simple way of dealing with bad English tests. I folded them twice and pushed them to the bottom of my schoolbag. I studied hard, copying every new word twenty times, but my marks never changed.

  One afternoon, I borrowed a notebook from Lin Yue, the best student in our class. I expected pages of perfect sentences. Instead, it was full of wrong ones. Under each, she had written why it was wrong and a new example of her own.

  "These are all my mistakes since Grade Seven," she said. "That's the third notebook." I couldn't believe that she had made so many. "Why would I spend time on what I already know?" she went on. "A mistake is a signpost. It shows me exactly where to go next."

  That night, I dug out my old tests and read them properly for the first time. It was not pleasant, but I discovered something surprising. I had thought I was bad at everything. In fact, more than half of my lost marks came from just two problems: the past tense and words like "in", "on" and "at". My spelling, which took up most of my study time, was nearly perfect.

  I started my own notebook. Every Sunday, I covered the answers and tested myself. When I got a question right three weeks in a row, I crossed it out. I even began to speak more in class, because a wrong answer was now something I could use.

  My marks rose slowly, and I am still not top of the class. But when a test comes back these days, the red ink is the first thing I read.
questions:
  - stem: What did the writer use to do with bad tests?
    options:
      - Copy them twenty times.
      - Show them to Lin Yue.
      - Hide them in a schoolbag.
      - Correct them in red ink.
    answerIndex: 2
    explanation: 第一段说“I folded them twice and pushed them to the bottom of my schoolbag”。抄二十遍的是生词，不是试卷，“Copy them twenty times”不对。
  - stem: Why was the writer surprised by Lin Yue's notebook?
    options:
      - It was filled with mistakes.
      - It was almost empty.
      - It had only perfect sentences.
      - It was written by a teacher.
    answerIndex: 0
    explanation: 第二段说“Instead, it was full of wrong ones”。“It had only perfect sentences”是作者原先的预想，Instead 之后才是事实。
  - stem: What does Lin Yue mean by "A mistake is a signpost"?
    options:
      - It is easy for others to see.
      - It tells you what you need to work on next.
      - It stays in one place forever.
      - It warns you to give up early.
    answerIndex: 1
    explanation: 她紧接着解释“It shows me exactly where to go next”，即错误指明了努力方向。路标是指路的，不是劝退的，“It warns you to give up early”不对。
  - stem: What did the writer learn from the old tests?
    options:
      - Every part of English needed the same amount of work.
      - Much study time had been spent on the wrong thing.
      - The teacher had marked some answers wrongly.
      - Spelling was the biggest problem of all.
    answerIndex: 1
    explanation: 丢分主要在时态和介词，而“My spelling, which took up most of my study time, was nearly perfect”，说明时间用错了地方。拼写几乎全对，“Spelling was the biggest problem of all”与原文相反。
  - stem: What is the main idea of the passage?
    options:
      - Good friends should share their notes.
      - Copying is the best way to learn words.
      - Studying our errors helps us improve.
      - Top students seldom get things wrong.
    answerIndex: 2
    explanation: 作者从藏起试卷变为“the red ink is the first thing I read”，成绩也提高了，主旨是从错误中学习。林悦的错题记了三本，“Top students seldom get things wrong”不对。
