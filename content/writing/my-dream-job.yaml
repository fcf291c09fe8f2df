title: My Dream Job
examType: 小升初
year: 2027
prompt: 长大后你想做什么？请以“My Dream Job”为题写一篇短文，40 至 60 词。要点：1. 你想从事的职业；2. 选择它的原因；3. 你打算怎样努力。
outline:
  - 开头说出理想的职业。
  - 用一段经历或一项爱好说明原因。
  - 写一两件为此要做的事。
  - 用一句表达希望的话结尾。
phrases:
  - I want to be
  - when I grow up
  - Last year
  - I will
  - study hard
  - come true
modelEssay: |
  I want to be an animal doctor when I grow up. Last year, my dog was very ill, and a kind doctor saved him. I want to be like her.

  I will study hard and read more books about animals. I hope my dream will come true.
modelEssayNotes:
  - 第一句就点明职业，读者马上知道主题。
  - 理由来自小狗获救的亲身经历，比“这份工作很好”更有说服力。
  - 经历用过去时，打算用 will，两种时间分得很清楚。
minWords: 40
maxWords: 60
