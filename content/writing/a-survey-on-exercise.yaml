title: A Survey on Exercise
examType: 中考
year: 2027
prompt: 你对本校 200 名学生每天的锻炼时间做了调查。请写一篇英文报告，80 至 100 词。要点：1. 结果：30% 的学生锻炼一小时以上，50% 锻炼半小时到一小时，20% 不足半小时；2. 锻炼少的主要原因：作业多、没有同伴；3. 你的两条建议。
outline:
  - 说明调查的对象和内容。
  - 用一般现在时报告三组数据，变换表达方式。
  - 说明锻炼少的原因。
  - 针对原因各提一条建议，并作总结。
phrases:
  - did a survey
  - According to
  - percent of
  - less than
  - The main reasons are
  - I suggest that
  - In a word
modelEssay: |
  Recently, I did a survey of 200 students about their daily exercise.

  According to the results, thirty percent of them exercise for over an hour. Half spend between thirty minutes and an hour, while one in five does less than half an hour. The main reasons are that they have too much homework and nobody to play with.

  I suggest that we make good use of breaks, since even ten minutes of skipping helps. Besides, each class could set up sports groups so that everyone has a partner. In a word, exercise should be part of every day.
modelEssayNotes:
  - 按“调查、结果、原因、建议”的顺序写，符合报告的结构。
  - 三个比例分别写成 thirty percent、Half 和 one in five，准确又不重复。
  - 利用课间和组建运动小组，分别回应了作业多和没有同伴两个原因。
minWords: 80
maxWords: 100
