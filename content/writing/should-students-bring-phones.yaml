title: Should Students Bring Phones to School?
examType: 中考
year: 2027
prompt: 你们班就“中学生是否应该带手机上学”进行了讨论。请写一篇短文，80 至 100 词。要点：1. 赞成的理由：方便联系父母、查找资料；2. 反对的理由：上课分心、减少面对面交流；3. 你的观点和理由。
outline:
  - 引出讨论的话题。
  - 写赞成一方的两条理由。
  - 用转折写反对一方的两条理由。
  - 表明自己的观点，给出理由或解决办法。
phrases:
  - had a discussion about
  - Some students think
  - keep in touch with
  - On the other hand
  - pay attention
  - face to face
  - In my opinion
modelEssay: |
  Our class had a discussion about bringing phones to school.

  Some students think phones are useful because we can keep in touch with our parents and look up information quickly. On the other hand, others worry that it is hard to pay attention in class when messages keep arriving. They also say that we talk less face to face.

  In my opinion, phones should stay at home. If we need to call our parents, we can use the school telephone, and the library has computers for research. Our time with classmates is too valuable to spend on screens.
modelEssayNotes:
  - 先客观转述双方理由，再表明观点，要点齐全。
  - On the other hand 和 In my opinion 清楚地标出了立场的转换。
  - 末段用学校电话和图书馆电脑回应了赞成方的两条理由，论证完整。
minWords: 80
maxWords: 100
