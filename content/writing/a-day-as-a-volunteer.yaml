title: A Day as a Volunteer
examType: 中考
year: 2027
prompt: 某英文网站正在征集中学生的志愿服务故事。请以“A Day as a Volunteer”为题投稿，80 至 100 词。要点：1. 活动的时间和地点；2. 你和同伴做了什么；3. 印象最深的一件事；4. 你的收获。
outline:
  - 交代时间、地点和参加的人。
  - 简要写大家的分工。
  - 详写印象最深的一个人或一个瞬间。
  - 写出收获和今后的打算。
phrases:
  - took part in
  - Some of us ... while others
  - What impressed me most
  - To my surprise
  - made me realise
  - From now on
modelEssay: |
  Last Saturday, I took part in a volunteer activity at a home for the elderly. Some of us cleaned the windows, while others sang for the old people.

  What impressed me most was meeting Grandpa Sun, who was sitting alone with a chessboard. I offered to play and lost three games. To my surprise, he held my hand and thanked me, saying that he had not had a partner for months.

  The day made me realise that time can be the best gift. From now on, I will visit him monthly, and perhaps one day I will win.
modelEssayNotes:
  - 先概括集体活动，再聚焦一位老人，有详有略。
  - 定语从句和 What impressed me most 丰富了句式，读起来仍然自然。
  - “时间是最好的礼物”来自下棋的经历，结尾的“也许有一天能赢”照应了前文。
minWords: 80
maxWords: 100
