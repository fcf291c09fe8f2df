title: A Room for Rehearsal
examType: 四级
level: 1
year: 2027
premium: true
transcript:
  - speaker: male
    en: I'd like to reserve the main hall for Saturday evening. Our drama society has its final rehearsal.
    zh: 我想预订周六晚上的大礼堂。我们戏剧社要进行最后一次排练。
  - speaker: female
    en: Unfortunately, the floor is being painted this weekend. How many people are involved?
    zh: 很不巧，这周末那里的地板要刷漆。有多少人参加？
  - speaker: male
    en: Eighteen actors, plus four musicians.
    zh: 十八名演员，外加四名乐手。
  - speaker: female
    en: The dance studio holds thirty, and the seminar room holds forty but is right above the library.
    zh: 舞蹈室能容纳三十人；研讨室能容纳四十人，不过就在图书馆正上方。
  - speaker: male
    en: With our drums, we'd better keep well away from anyone reading. Is there a charge?
    zh: 我们要打鼓，最好离看书的人远一点。收费吗？
  - speaker: female
    en: Not for student societies, but you must leave a deposit for the key. I also need a teacher's signature on this form.
    zh: 学生社团不收费，但要交钥匙押金。这张表还需要一位老师签字。
  - speaker: male
    en: Professor Hill's class ends in ten minutes. I'll catch her on her way out.
    zh: 希尔教授的课十分钟后结束。我趁她出来时去找她。
questions:
  - stem: Why is the main hall unavailable?
    options:
      - A dance group has reserved it.
      - It is being used for an exam.
      - Its lighting is being replaced.
      - Work is being done on its floor.
    answerIndex: 3
    explanation: 女士说“the floor is being painted this weekend”。dance 出现在另一个房间的名字里，并没有舞蹈队预订礼堂。
  - stem: How many people will take part in the rehearsal?
    options:
      - '18.'
      - '22.'
      - '30.'
      - '40.'
    answerIndex: 1
    explanation: “Eighteen actors, plus four musicians”，共 22 人。18 只算了演员，30 和 40 是两个房间的容量。
  - stem: Why does the man prefer the dance studio?
    options:
      - His group will make a lot of noise.
      - It holds more people than the other room.
      - It has its own set of drums.
      - It is closer to the library.
    answerIndex: 0
    explanation: 他说“With our drums, we'd better keep well away from anyone reading”，怕吵到图书馆的读者。研讨室其实更大，holds more people 不对。
  - stem: What money does the society need to hand over?
    options:
      - A deposit for the key.
      - A membership fee.
      - An hourly charge.
      - A fee for cleaning the room.
    answerIndex: 0
    explanation: 女士说“you must leave a deposit for the key”。学生社团用房不收费，hourly charge 不对。
  - stem: What will the man do next?
    options:
      - Attend a professor's class.
      - Call the musicians.
      - Inspect the seminar room.
      - Get the form signed.
    answerIndex: 3
    explanation: 表格需要“a teacher's signature”，他说“I'll catch her on her way out”，是去请教授签字。他等的是下课，不是去 Attend 这节课。
