title: 求职面试
situation: interview
topic: workplace
level: advanced
lines:
  - speaker: a
    en: Thanks for coming in. What attracted you to this position?
    zh: 感谢你来面试。这个职位哪一点吸引了你？
  - speaker: learner
    en: I've spent three years in customer service, and I'm ready to take on more responsibility.
    zh: 我做了三年客户服务，已经准备好承担更多责任。
  - speaker: a
    en: Tell me about a difficult problem you've solved.
    zh: 讲讲你解决过的一个难题吧。
  - speaker: learner
    en: Our customers were waiting too long for replies, so I reorganised the way we handled requests.
    zh: 我们的客户等回复等得太久，于是我重新安排了处理请求的流程。
  - speaker: a
    en: And what was the result?
    zh: 结果如何？
  - speaker: learner
    en: Within two months, we had cut the waiting time in half without hiring anyone new.
    zh: 两个月内，我们在没有增加人手的情况下把等待时间缩短了一半。
  - speaker: a
    en: What would you say is your greatest weakness?
    zh: 你认为自己最大的缺点是什么？
  - speaker: learner
    en: I used to take on too much myself. I'm learning to share tasks and ask for help earlier.
    zh: 我过去总把太多事揽在自己身上。现在我正学着分配任务、尽早求助。
  - speaker: a
    en: That's an honest answer. Do you have any questions for us?
    zh: 回答很坦诚。你有什么想问我们的吗？
  - speaker: learner
    en: Yes, what would success look like in the first six months of this role?
    zh: 有，这个岗位前六个月做到什么程度才算成功？
