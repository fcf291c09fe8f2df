title: The Loose Tooth
examType: 小升初
level: 3
year: 2027
premium: true
transcript:
  - speaker: female
    en: Little Max had a loose tooth, and it moved when he talked.
    zh: 小马克斯有一颗牙松了，一说话就晃。
  - speaker: female
    en: His father wanted to pull it out, but Max was afraid and said no.
    zh: 爸爸想把它拔下来，可马克斯害怕，不肯。
  - speaker: female
    en: For three days, he ate only soup and eggs.
    zh: 一连三天，他只喝汤、吃鸡蛋。
  - speaker: female
    en: On Sunday, his family went to pick apples.
    zh: 周日，全家人去摘苹果。
  - speaker: female
    en: Max had so much fun that he forgot about his tooth.
    zh: 马克斯玩得太开心，把牙的事忘了。
  - speaker: female
    en: He took a big red apple and started to eat it.
    zh: 他拿起一个又大又红的苹果吃了起来。
  - speaker: female
    en: Then his sister shouted, "Look, your apple has a tooth!"
    zh: 这时姐姐喊道：“看，你的苹果长牙了！”
  - speaker: female
    en: Max laughed, because it didn't hurt at all. Now he keeps the tooth in a small blue box.
    zh: 马克斯笑了，因为一点儿也不疼。现在他把那颗牙收在一个蓝色的小盒子里。
questions:
  - stem: Why did Max say no to his father?
    options:
      - He was too busy.
      - He was afraid.
      - He was hungry.
    answerIndex: 1
    explanation: 短文说“Max was afraid and said no”。他后来几天吃得少，但拒绝的原因不是 hungry。
  - stem: What did Max eat for three days?
    options:
      - Rice and soup.
      - Soup and eggs.
      - Apples and eggs.
    answerIndex: 1
    explanation: 短文说“he ate only soup and eggs”。Apples 是周日才吃的。
  - stem: Who saw the tooth in the apple first?
    options:
      - His mother.
      - His father.
      - His sister.
    answerIndex: 2
    explanation: 短文说“his sister shouted”，是姐姐先发现的。father 是之前想给他拔牙的人。
  - stem: How did the tooth come out?
    options:
      - He fell from a tree.
      - His father pulled it out.
      - It came out as he ate.
    answerIndex: 2
    explanation: 他吃苹果时，姐姐喊“your apple has a tooth”，可见牙是咬苹果时掉的。爸爸想拔但没拔成，pulled it out 不对。
  - stem: How did Max feel in the end?
    options:
      - Angry.
      - Happy.
      - Worried.
    answerIndex: 1
    explanation: 结尾说“Max laughed, because it didn't hurt at all”。Worried 是他掉牙之前的心情。
