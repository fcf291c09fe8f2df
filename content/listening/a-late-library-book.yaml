title: A Late Library Book
examType: 分班考
level: 1
year: 2027
premium: true
transcript:
  - speaker: male
    en: I'd like to return this book about stars. Sorry, it's three days late.
    zh: 我想还这本讲星星的书。对不起，晚了三天。
  - speaker: female
    en: What happened, David? You are never late.
    zh: 怎么回事，戴维？你从来不迟还的。
  - speaker: male
    en: My little sister loved the pictures and hid it under her bed.
    zh: 我妹妹喜欢里面的图画，把它藏到她床底下了。
  - speaker: female
    en: I see! You don't have to pay, but please help me put these magazines back.
    zh: 原来如此！你不用交钱，不过请帮我把这些杂志放回去。
  - speaker: male
    en: Sure. Do you have any space books for a five-year-old?
    zh: 没问题。有适合五岁孩子的太空书吗？
  - speaker: female
    en: Yes, on the low shelf by the window. You can keep them for two weeks.
    zh: 有，在窗边的矮书架上。可以借两周。
questions:
  - stem: What is David's book about?
    options:
      - Painting.
      - Stars.
      - Animals.
    answerIndex: 1
    explanation: 戴维说“this book about stars”。妹妹喜欢书里的图画，但这不是一本讲 Painting 的书。
  - stem: Why is the book late?
    options:
      - His sister hid it.
      - He read it too slowly.
      - He was ill in bed.
    answerIndex: 0
    explanation: 戴维说妹妹“hid it under her bed”。bed 是藏书的地方，不是说他 ill in bed。
  - stem: What does the woman ask David to do?
    options:
      - Put some magazines back.
      - Clean the window.
      - Pay for the late book.
    answerIndex: 0
    explanation: 女士说“please help me put these magazines back”。她明确说不用交钱，Pay 一项不对。
  - stem: Who does David probably want the space books for?
    options:
      - His sister.
      - His classmate.
      - His teacher.
    answerIndex: 0
    explanation: 他问“any space books for a five-year-old”，前面又说妹妹喜欢那本书，可推知是给妹妹借。他的 classmate 不会只有五岁。
  - stem: How long can David keep the space books?
    options:
      - Three days.
      - Five days.
      - Two weeks.
    answerIndex: 2
    explanation: 女士说“You can keep them for two weeks”。Three days 是上一本书迟还的天数。
