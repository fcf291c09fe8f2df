title: My School Day
examType: 小升初
year: 2027
prompt: 请以“My School Day”为题，介绍你上学日的一天，40 至 60 词。要点：1. 起床和上学的时间；2. 最喜欢的课及原因；3. 放学后和晚上的活动。
outline:
  - 从早晨写起，交代起床时间和上学方式。
  - 写白天的课，重点写最喜欢的一门及原因。
  - 写放学后和晚上做的事。
  - 用一句话评价这一天。
phrases:
  - get up at
  - go to school
  - My favourite subject is
  - because
  - After class
  - do my homework
  - go to bed
modelEssay: |
  I get up at half past six and go to school by bus. We have six lessons a day. My favourite subject is science because we can make things.

  After class, I play table tennis. In the evening, I do my homework and go to bed at nine. What a busy, happy day!
modelEssayNotes:
  - 从早到晚按时间顺序写，After class 和 In the evening 让衔接更自然。
  - 用 because 说明喜欢科学课的原因，文章就不只是时间表。
  - 全文使用一般现在时，最后用感叹句收尾。
minWords: 40
maxWords: 60
