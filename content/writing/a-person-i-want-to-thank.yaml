title: A Person I Want to Thank
examType: 中考
year: 2027
prompt: 毕业前夕，校英语报以“A Person I Want to Thank”为题征文。请写一篇短文投稿，80 至 100 词。要点：1. 你想感谢的人是谁；2. 他（她）为你做过的一件事；3. 这件事对你的影响；4. 你打算怎样表达感谢。文中不要出现真实的人名和校名。
outline:
  - 开头点明要感谢的人。
  - 用过去时讲一件事：你遇到什么困难，对方做了什么。
  - 写这件事给你带来的改变。
  - 写出表达感谢的具体行动。
phrases:
  - I want to thank
  - Two years ago
  - Instead of
  - encouraged me to
  - Thanks to
  - Since then
  - Before I leave
modelEssay: |
  The person I want to thank is Mr Zhou, our school librarian.

  Two years ago, I was new here and had no friends, so I hid in the library every lunchtime. Instead of asking questions, he gave me a job putting books back. Later, he encouraged me to join the reading club. Thanks to him, I met my three best friends. Since then, I have always tried to notice people who are sitting alone.

  Before I leave, I will give him my favourite novel with a letter inside, telling him how much his kindness meant.
modelEssayNotes:
  - 只写一个人、一件事，困难、帮助、结果交代完整。
  - Since then 搭配现在完成时，写出影响一直延续到现在。
  - 送书夹信的做法贴合图书管理员的身份，比空泛的“我会报答他”更真诚。
minWords: 80
maxWords: 100
