title: An Unforgettable Trip
examType: 分班考
year: 2027
prompt: 校英语报正在征集旅行故事。请以“An Unforgettable Trip”为题投稿，60 至 80 词。要点：1. 时间、地点和同行的人；2. 旅途中的见闻和活动；3. 最难忘的一刻；4. 你的感受。
outline:
  - 交代时间、地点、同伴和交通方式。
  - 按先后顺序简要写一两项活动。
  - 详写最难忘的一刻，写出看到或听到了什么。
  - 用感受或愿望结尾。
phrases:
  - Last summer
  - On the first day
  - The next morning
  - At first
  - so ... that
  - I hope to
modelEssay: |
  Last summer, I went to Qingdao with my parents by train. On the first day, we built sandcastles and ate fresh seafood.

  The next morning, Dad woke me at four to see the sunrise. At first, I was cold and sleepy. Then the sun jumped out of the sea and turned the water gold. It was so beautiful that I forgot to take photos.

  I hope to see that golden sea again.
modelEssayNotes:
  - 第一句就交代了时间、地点、人物和交通方式。
  - 第一天略写，看日出详写，重点突出。
  - so ... that 句型用“忘了拍照”写出景色之美，比只用 very 更生动。
minWords: 60
maxWords: 80
