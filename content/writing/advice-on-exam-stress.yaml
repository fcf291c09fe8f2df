title: Advice on Exam Stress
examType: 中考
year: 2027
prompt: 假如你是李华，你的朋友 Jenny 来信说，考试临近，她很紧张，晚上睡不好，也不敢告诉父母。请给她回信，80 至 100 词。要点：1. 表示理解和安慰；2. 针对她的情况提出两到三条建议；3. 给予鼓励。
outline:
  - 写称呼，先表示理解，让对方放下心来。
  - 针对紧张、失眠、不敢告诉父母分别提建议。
  - 为建议补充理由或自己的经验。
  - 用鼓励的话结尾并署名。
phrases:
  - I am sorry to hear that
  - It is normal to
  - Why not
  - You had better
  - It is a good idea to
  - Believe in yourself
modelEssay: |
  Dear Jenny,

  I am sorry to hear that you are so worried. It is normal to feel nervous before exams, and I often do, too.

  Why not divide your work into small daily tasks? Finishing each one will make you calmer. You had better stop studying an hour before bed, because a busy mind cannot sleep. Also, it is a good idea to talk to your parents. When I told mine, I found they cared more about me than my marks.

  Believe in yourself. You have worked hard all year!

  Yours,
  Li Hua
modelEssayNotes:
  - 先安慰再建议，并说自己也会紧张，让对方更容易接受。
  - 三条建议正好对应来信中的三个烦恼，每条都附有理由或经历。
  - Why not、had better、It is a good idea to 三种句型避免了反复使用 should。
minWords: 80
maxWords: 100
