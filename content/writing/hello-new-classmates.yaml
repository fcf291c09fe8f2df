title: Hello, New Classmates
examType: 分班考
year: 2027
prompt: 初中的第一节英语课上，老师请每位同学作自我介绍。请写一篇发言稿，50 至 80 词。要点：1. 姓名和年龄；2. 性格与爱好；3. 想要改进的一个方面；4. 对初中生活的期待。文中不要出现真实的姓名和校名。
outline:
  - 向大家问好，介绍姓名和年龄。
  - 写性格和爱好，给出一个让人记住你的细节。
  - 坦率地说一个不足和改进的打算。
  - 表达期待并致谢。
phrases:
  - My name is
  - In my free time
  - I am interested in
  - However
  - I plan to
  - make friends with
  - Thank you
modelEssay: |
  Hello, everyone! My name is Li Hua, and I am twelve years old. I am quiet at first, but I talk a lot when you know me.

  I am interested in stars. In my free time, I watch the night sky with my father. However, I am not good at sports, so I plan to run every morning.

  I hope to make friends with all of you. Who wants to run with me? Thank you!
modelEssayNotes:
  - 有问候、有致谢，还向听众提问，符合发言稿的特点。
  - “和爸爸看夜空”让爱好具体起来，容易被新同学记住。
  - However 引出不足，so 引出办法，句子之间的关系很清楚。
minWords: 50
maxWords: 80
