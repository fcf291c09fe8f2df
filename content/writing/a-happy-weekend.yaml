title: A Happy Weekend
examType: 小升初
year: 2027
prompt: 上个周末你过得怎么样？请以“A Happy Weekend”为题写一篇短文，40 至 60 词。要点：1. 周六做了什么；2. 周日做了什么；3. 和谁在一起；4. 你的感受。注意使用一般过去时。
outline:
  - 用一句话总说上个周末过得怎样。
  - 写周六的活动，加一个有趣的细节。
  - 写周日的活动和同伴。
  - 写出感受，再检查动词是否都用了过去式。
phrases:
  - last weekend
  - On Saturday
  - went to
  - On Sunday
  - stayed at home
  - had a good time
  - tired but happy
modelEssay: |
  I had a good time last weekend. On Saturday, I went to the lake with my grandpa. We fished for two hours but only caught an old shoe!

  On Sunday, I stayed at home and made dumplings with my mother. They looked funny but tasted great. I was tired but happy.
modelEssayNotes:
  - On Saturday 和 On Sunday 把两天分开，条理清楚。
  - went、caught、made 等不规则动词的过去式使用准确。
  - “只钓到一只旧鞋”这个细节让文章有了自己的特点。
minWords: 40
maxWords: 60
