title: My Family
examType: 小升初
year: 2027
prompt: 你的英国笔友想认识你的家人。请以“My Family”为题写一篇短文，30 至 50 词。要点：1. 家里有几口人；2. 家人的职业或爱好；3. 全家常一起做的事。
outline:
  - 先总说家里有几口人。
  - 每位家人用一句话介绍职业或爱好，句式尽量不同。
  - 写一项全家的活动，再表达对家的爱。
phrases:
  - There are ... in my family
  - works in
  - likes cooking
  - At weekends
  - together
  - I love
modelEssay: |
  There are four people in my family. My father is a bus driver, and he likes cooking. My mother works in a hospital. My little brother sings all day.

  At weekends, we fly kites together in the park. Our home is small and noisy, but I love it.
modelEssayNotes:
  - 按“总说、分说、总结”的顺序写，层次一目了然。
  - 介绍三位家人分别用了 is、works、sings，避免句句相同。
  - 结尾用 but 转折，“又小又吵但我爱它”比单说喜欢更真实。
minWords: 30
maxWords: 50
