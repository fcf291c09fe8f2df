title: Welcome to My Hometown
examType: 分班考
year: 2027
prompt: 一群外国学生要来你的家乡参观。请写一篇欢迎词，60 至 80 词。要点：1. 家乡的位置和特点；2. 一处值得去的地方；3. 一种特色美食；4. 你的祝愿。
outline:
  - 表示欢迎，介绍家乡的位置。
  - 说出家乡最有名的特点。
  - 推荐一处景点和一种美食，各加一个细节。
  - 送上祝愿。
phrases:
  - Welcome to
  - in the south of
  - is famous for
  - You can
  - If you
  - Don't forget to
  - enjoy your stay
modelEssay: |
  Welcome to Guilin, my hometown! It is a beautiful city in the south of China, and it is famous for its green hills and clear rivers.

  You can take a boat down the Li River. If you look carefully, you will see a hill like an elephant drinking water. Don't forget to try our rice noodles. They are so delicious that I eat them every morning.

  I hope you will enjoy your stay!
modelEssayNotes:
  - 先总体介绍，再推荐景点和美食，顺序符合游客的需要。
  - 全文用 you 直接对客人说话，语气热情。
  - “像大象喝水的山”和“每天早上都吃”让推荐具体可感。
minWords: 60
maxWords: 80
