title: How to Keep Healthy
examType: 分班考
year: 2027
prompt: 学校将举办“健康周”活动。请以“How to Keep Healthy”为题给同学们提建议，50 至 80 词。要点：1. 饮食；2. 运动；3. 睡眠；4. 你自己的一个好习惯。
outline:
  - 用一句话说明健康很重要。
  - 用 First、Second、Finally 分别写饮食、运动和睡眠。
  - 结合自己的习惯举一个例子。
  - 用一句号召结尾。
phrases:
  - It is important to
  - First
  - we should
  - is good for
  - For example
  - Finally
  - Let's
modelEssay: |
  It is important to keep healthy, and it isn't hard.

  First, we should eat more vegetables and drink water instead of cola. Second, exercise is good for both the body and the mind. For example, I skip for twenty minutes every day, and I seldom catch a cold. Finally, we need nine hours of sleep, so don't take your phone to bed.

  Small habits make a big difference. Let's start today!
modelEssayNotes:
  - First、Second、Finally 串起三条建议，条理分明。
  - 提建议交替使用 should、need 和祈使句，句式不单调。
  - For example 引出自己跳绳的习惯，既覆盖要点，又让建议可信。
minWords: 50
maxWords: 80
