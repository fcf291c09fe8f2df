title: A Call About the Class Play
examType: 小升初
level: 2
year: 2027
premium: true
transcript:
  - speaker: male
    en: Hello, this is Bill. May I speak to Susan?
    zh: 你好，我是比尔。请问苏珊在吗？
  - speaker: female
    en: Sorry, Bill, she is at her piano lesson. This is her mother.
    zh: 抱歉，比尔，她在上钢琴课。我是她妈妈。
  - speaker: male
    en: Could you tell her something about our class play?
    zh: 您能转告她一些班级短剧的事吗？
  - speaker: female
    en: Sure. Let me get a pen.
    zh: 当然。我去拿支笔。
  - speaker: male
    en: Tomorrow we will meet in the library, because some workers are painting our classroom.
    zh: 明天我们在图书馆集合，因为工人在粉刷我们的教室。
  - speaker: female
    en: In the library. Is it still at three o'clock?
    zh: 在图书馆。还是三点吗？
  - speaker: male
    en: No, it's one hour later.
    zh: 不，推迟一个小时。
  - speaker: female
    en: OK. She is playing the rabbit, right?
    zh: 好的。她演兔子，对吧？
  - speaker: male
    en: Yes, and I'm the tiger. Please ask her to bring her long ears.
    zh: 对，我演老虎。请让她带上她的长耳朵。
  - speaker: female
    en: I finished making them last night. Does she need a carrot, too?
    zh: 我昨晚刚做好。她还需要带胡萝卜吗？
  - speaker: male
    en: No, our teacher has made a paper one. Susan ate the real one last time!
    zh: 不用，老师做了一根纸的。上次苏珊把真的吃掉了！
  - speaker: female
    en: That sounds like her! I'll tell her at dinner.
    zh: 这像她干的事！晚饭时我告诉她。
questions:
  - stem: What is Susan doing now?
    options:
      - Reading in the library.
      - Having her dinner.
      - Having a piano lesson.
    answerIndex: 2
    explanation: 妈妈说“she is at her piano lesson”。library 是明天集合的地方。
  - stem: Why can't they meet in the classroom?
    options:
      - It has no piano.
      - It is being painted.
      - It is too small for them.
    answerIndex: 1
    explanation: 比尔说“some workers are painting our classroom”。他没有说教室 too small。
  - stem: When will they meet tomorrow?
    options:
      - At 2:00.
      - At 3:00.
      - At 4:00.
    answerIndex: 2
    explanation: 原定“at three o'clock”，比尔说“one hour later”，即四点。3:00 是改动前的时间。
  - stem: What should Susan bring?
    options:
      - Rabbit ears.
      - A real carrot.
      - A tiger hat.
    answerIndex: 0
    explanation: 苏珊演兔子，比尔说“bring her long ears”。老师做了纸胡萝卜，不用带 real carrot。
  - stem: Why does Bill call?
    options:
      - To leave news about the play.
      - To borrow a pen.
      - To ask Susan to come to dinner.
    answerIndex: 0
    explanation: 比尔说“Could you tell her something about our class play”。dinner 只是妈妈准备转告的时间。
