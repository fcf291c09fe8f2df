title: Whose Raincoat Is It?
examType: 小升初
level: 1
year: 2027
premium: false
transcript:
  - speaker: male
    en: Lucy, is this yellow raincoat yours? I found it in the music room.
    zh: 露西，这件黄色雨衣是你的吗？我在音乐教室发现的。
  - speaker: female
    en: No, Mr Green. Mine is blue, and it's in my schoolbag.
    zh: 不是，格林老师。我的是蓝色的，在书包里。
  - speaker: male
    en: Is it Kate's? She likes yellow.
    zh: 是凯特的吗？她喜欢黄色。
  - speaker: female
    en: It's too small for her. Look, there is a duck on the back, so it's my brother Ben's!
    zh: 她穿太小了。看，背后有只鸭子，这是我弟弟本的！
  - speaker: male
    en: Which class is he in?
    zh: 他在哪个班？
  - speaker: female
    en: Class Two, on the first floor. I'll take it to him now, because it's starting to rain.
    zh: 二班，在一楼。我现在就给他送去，因为开始下雨了。
questions:
  - stem: Where did Mr Green find the raincoat?
    options:
      - In the school library.
      - In a schoolbag.
      - In the music room.
    answerIndex: 2
    explanation: 格林老师说“I found it in the music room”。schoolbag 里装的是露西自己的雨衣。
  - stem: What colour is Lucy's raincoat?
    options:
      - Yellow.
      - Green.
      - Blue.
    answerIndex: 2
    explanation: 露西说“Mine is blue”。Yellow 是捡到的那件雨衣的颜色。
  - stem: How does Lucy know the raincoat is Ben's?
    options:
      - It has a duck on it.
      - It has his name on it.
      - It is very big.
    answerIndex: 0
    explanation: 露西说“there is a duck on the back”，她靠鸭子图案认出了雨衣。对话没有说上面有 his name。
  - stem: Which class is Ben in?
    options:
      - Class One.
      - Class Two.
      - Class Three.
    answerIndex: 1
    explanation: 露西说“Class Two, on the first floor”。first 说的是楼层，不要因此选 Class One。
  - stem: What will Lucy do next?
    options:
      - Go to find her brother.
      - Have a music class.
      - Give the raincoat to Kate.
    answerIndex: 0
    explanation: 露西说“I'll take it to him now”，him 指弟弟本。Kate 只是老师猜的失主，雨衣不是她的。
