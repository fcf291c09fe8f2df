title: 职场会议
situation: meeting
topic: workplace
level: basic
lines:
  - speaker: a
    en: Good morning, everyone. Shall we start?
    zh: 大家早上好。我们开始吧？
  - speaker: learner
    en: Yes, I'm ready.
    zh: 好的，我准备好了。
  - speaker: a
    en: How is the new website going?
    zh: 新网站进展如何？
  - speaker: learner
    en: It's going well. We finished the first page yesterday.
    zh: 很顺利。我们昨天完成了第一个页面。
  - speaker: a
    en: Great. Are there any problems?
    zh: 很好。有什么问题吗？
  - speaker: learner
    en: Yes, we need more photos. Can someone help us?
    zh: 有，我们需要更多照片。有人能帮忙吗？
  - speaker: a
    en: Emma can help. Can you finish by Friday?
    zh: 埃玛可以帮忙。周五前能完成吗？
  - speaker: learner
    en: I think so. I'll talk to her today.
    zh: 我想可以。我今天就找她谈。
  - speaker: a
    en: Good. Let's meet again next Monday.
    zh: 好。我们下周一再开会。
  - speaker: learner
    en: OK. I'll send everyone the notes.
    zh: 好的。我会把会议记录发给大家。
