title: 自我介绍
situation: introduction
topic: daily
level: basic
lines:
  - speaker: a
    en: Hi! I don't think we've met. I'm Alex.
    zh: 你好！我们好像还没见过。我叫亚历克斯。
  - speaker: learner
    en: Hello, Alex. I'm Robin. Nice to meet you.
    zh: 你好，亚历克斯。我叫罗宾。很高兴认识你。
  - speaker: a
    en: Nice to meet you, too. Where are you from?
    zh: 我也很高兴认识你。你来自哪里？
  - speaker: learner
    en: I'm from China. I live in Shanghai.
    zh: 我来自中国，住在上海。
  - speaker: a
    en: Do you live with your family?
    zh: 你和家人住在一起吗？
  - speaker: learner
    en: Yes, with my parents and a very lazy cat.
    zh: 是的，和父母还有一只特别懒的猫。
  - speaker: a
    en: What do you like to do in your free time?
    zh: 你空闲时喜欢做什么？
  - speaker: learner
    en: I like swimming and drawing. How about you?
    zh: 我喜欢游泳和画画。你呢？
  - speaker: a
    en: I love swimming, too! Shall we go together sometime?
    zh: 我也爱游泳！改天一起去好吗？
  - speaker: learner
    en: Great idea! I'm free on Saturday.
    zh: 好主意！我周六有空。
