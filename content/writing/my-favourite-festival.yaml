title: My Favourite Festival
examType: 分班考
year: 2027
prompt: 假如你是李华，你的笔友 Tom 来信问你最喜欢哪个中国节日。请给他回一封邮件，60 至 80 词。要点：1. 节日的名称和时间；2. 节日的食物和活动；3. 你喜欢它的原因；4. 问问他最喜欢的节日。
outline:
  - 写称呼，回应对方的来信。
  - 介绍节日的名称和时间。
  - 写食物和活动，并说明喜欢的原因。
  - 向对方提问，最后署名。
phrases:
  - Thanks for your email
  - My favourite festival is
  - On that day
  - get together
  - stand for
  - I like it because
  - What about you
modelEssay: |
  Dear Tom,

  Thanks for your email. My favourite festival is the Mid-Autumn Festival. It comes in September or October.

  On that day, families get together for a big dinner. Then we enjoy the full moon and share mooncakes. The round cakes stand for family love. I like it because my father, who works far away, always comes home.

  What about you? Which festival do you like best?

  Yours,
  Li Hua
modelEssayNotes:
  - 开头回应来信，结尾向对方提问，像真正的通信。
  - 不只列出月饼，还用 stand for 解释含义，照顾了外国读者。
  - “在外工作的爸爸会回家”是属于自己的理由，容易打动人。
minWords: 60
maxWords: 80
