title: My Favourite Season
examType: 小升初
year: 2027
prompt: 一年四季，你最喜欢哪一个？请以“My Favourite Season”为题写一篇短文，30 至 50 词。要点：1. 你最喜欢的季节；2. 这个季节的天气和景色；3. 你在这个季节能做的事。
outline:
  - 第一句说出最喜欢的季节。
  - 写天气，再写一处看得见的景色。
  - 写一两项活动，最后再次点题。
phrases:
  - My favourite season is
  - The weather is
  - I can
  - with my
  - Best of all
  - That is why
modelEssay: |
  My favourite season is autumn. The weather is cool, and yellow leaves dance in the wind.

  I can climb hills with my parents. Best of all, the oranges in Grandma's garden turn sweet. I pick a big basket every year. That is why I love autumn.
modelEssayNotes:
  - 天气、景色、活动三个要点依次出现，没有遗漏。
  - leaves dance in the wind 用简单的词写出了画面。
  - Best of all 突出最重要的理由，That is why 与开头呼应。
minWords: 30
maxWords: 50
