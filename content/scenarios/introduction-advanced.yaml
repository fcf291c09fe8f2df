title: 自我介绍
situation: introduction
topic: daily
level: advanced
lines:
  - speaker: a
    en: Welcome to the international club. Would you tell us a little about yourself?
    zh: 欢迎来到国际俱乐部。能简单介绍一下自己吗？
  - speaker: learner
    en: Of course. I'm Robin, and I grew up in a seaside town in eastern China.
    zh: 当然。我叫罗宾，在中国东部的一座海滨小镇长大。
  - speaker: a
    en: What brings you all the way here?
    zh: 是什么让你远道而来？
  - speaker: learner
    en: I'm here to study environmental science. I've been curious about the ocean for as long as I can remember.
    zh: 我来学环境科学。从记事起，我就对海洋充满好奇。
  - speaker: a
    en: How would your friends describe you?
    zh: 你的朋友会怎样形容你？
  - speaker: learner
    en: They'd say I'm quiet at first, but hard to stop once I get talking.
    zh: 他们会说我起初很安静，可一聊开就停不下来。
  - speaker: a
    en: And what's something people wouldn't guess about you?
    zh: 有什么关于你的事是别人猜不到的？
  - speaker: learner
    en: Believe it or not, I play the drums in a band. It helps me switch off after a long day.
    zh: 信不信由你，我在乐队里打鼓。忙了一天之后，它能让我放松下来。
  - speaker: a
    en: Impressive! What are you hoping to get out of the club?
    zh: 厉害！你希望在俱乐部有什么收获？
  - speaker: learner
    en: Above all, I'd like to meet people from different backgrounds. In return, I can teach you all to make dumplings.
    zh: 最主要的是想认识不同背景的人。作为回报，我可以教大家包饺子。
