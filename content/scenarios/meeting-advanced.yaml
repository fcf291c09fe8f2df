title: 职场会议
situation: meeting
topic: workplace
level: advanced
lines:
  - speaker: a
    en: Let's move on to the product launch. Could you bring us up to date?
    zh: 下面讨论产品发布。你能介绍一下最新进展吗？
  - speaker: learner
    en: Certainly. The design is complete, but testing is running about two weeks behind schedule.
    zh: 好的。设计已经完成，但测试比计划晚了大约两周。
  - speaker: a
    en: Couldn't we launch on time and fix any problems afterwards?
    zh: 我们不能按时发布，之后再修问题吗？
  - speaker: learner
    en: I see your point, but I'm concerned that we'd lose our customers' trust.
    zh: 我明白你的意思，但我担心会失去客户的信任。
  - speaker: a
    en: The advertising is already booked, though. What do you suggest?
    zh: 可是广告已经订好了。你有什么建议？
  - speaker: learner
    en: I'd propose releasing the main features first and holding the rest back until June.
    zh: 我建议先发布主要功能，其余的推迟到六月。
  - speaker: a
    en: That might work. Would it affect the budget?
    zh: 这也许可行。会影响预算吗？
  - speaker: learner
    en: Only slightly, as far as I can tell. Let me check the figures and get back to you.
    zh: 据我判断影响很小。我核对一下数字再答复你。
  - speaker: a
    en: Fine. Could you sum up the next steps?
    zh: 好。你能总结一下接下来的安排吗？
  - speaker: learner
    en: I'll send out a revised plan by Thursday, and we'll make the final decision on Monday.
    zh: 我最晚周四发出修改后的计划，我们周一做最终决定。
