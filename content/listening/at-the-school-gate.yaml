title: At the School Gate
examType: 小升初
level: 1
year: 2027
premium: false
transcript:
  - speaker: female
    en: Good morning, Tom! Why are you running?
    zh: 早上好，汤姆！你为什么在跑呀？
  - speaker: male
    en: Hi, Amy! It's eight o'clock, and I'm late!
    zh: 嗨，埃米！八点了，我迟到了！
  - speaker: female
    en: No, it's only seven forty. Look at the school clock.
    zh: 没有，才七点四十。你看学校的钟。
  - speaker: male
    en: Oh, my watch is wrong again! What's that in your box?
    zh: 哦，我的手表又不准了！你盒子里是什么？
  - speaker: female
    en: It's a paper boat for our art class. My grandpa helped me make it.
    zh: 是美术课要用的纸船。爷爷帮我做的。
  - speaker: male
    en: Cool! But I have only a pencil, and no paper.
    zh: 真棒！可我只有一支铅笔，没有纸。
  - speaker: female
    en: Don't worry, I have some. Let's go to the classroom and make one for you.
    zh: 别担心，我有一些。我们去教室给你做一只吧。
questions:
  - stem: What time is it now?
    options:
      - '7:14.'
      - '7:40.'
      - '8:00.'
    answerIndex: 1
    explanation: 埃米说“it's only seven forty”，现在是 7:40。8:00 是汤姆那块不准的手表上的时间；还要注意区分 forty 和 fourteen。
  - stem: Why is Tom running?
    options:
      - He wants to catch a bus.
      - He thinks he is late.
      - He is in a race.
    answerIndex: 1
    explanation: 汤姆说“It's eight o'clock, and I'm late”，他以为自己迟到了。跑步容易让人想到 catch a bus，但对话没有提到公交车。
  - stem: What is in Amy's box?
    options:
      - A new watch.
      - A red pencil.
      - A paper boat.
    answerIndex: 2
    explanation: 埃米回答“It's a paper boat for our art class”。pencil 是汤姆带的东西，不在她的盒子里。
  - stem: Who helped Amy?
    options:
      - Her father.
      - Her art teacher.
      - Her grandpa.
    answerIndex: 2
    explanation: 埃米说“My grandpa helped me make it”。纸船是美术课用的，但帮忙的不是 art teacher。
  - stem: What will they do next?
    options:
      - Buy some paper.
      - Go back to Tom's home.
      - Make another boat.
    answerIndex: 2
    explanation: 埃米提议“go to the classroom and make one for you”，one 指纸船。她已经有纸了，不用 Buy some paper。
