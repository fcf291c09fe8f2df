title: The Mouse and the Moon
examType: 小升初
level: 4
year: 2027
premium: false
transcript:
  - speaker: female
    en: One night, a little mouse named Pip looked up and saw the big, round moon.
    zh: 一天夜里，一只名叫皮普的小老鼠抬起头，看见了又大又圆的月亮。
  - speaker: female
    en: '"What a big cake!" he said. "I want to get it for my mother."'
    zh: “好大的蛋糕！”他说，“我要把它拿给妈妈。”
  - speaker: female
    en: First, he jumped, but he was too short.
    zh: 他先是往上跳，可他太矮了。
  - speaker: female
    en: Then he climbed a tall tree, but the moon was still far away.
    zh: 接着他爬上一棵大树，可月亮还是很远。
  - speaker: female
    en: From the tree, he saw another moon in the river.
    zh: 在树上，他看见河里还有一个月亮。
  - speaker: female
    en: He ran down and put his hand in the water, and the moon broke into pieces.
    zh: 他跑下去把手伸进水里，月亮碎成了一片一片。
  - speaker: female
    en: Pip began to cry, and an old frog heard him.
    zh: 皮普哭了起来，一只老青蛙听见了。
  - speaker: female
    en: '"Don''t cry," said the frog. "Take a bowl of water home, and put it by the window."'
    zh: “别哭，”青蛙说，“端一碗水回家，放在窗边。”
  - speaker: female
    en: Pip did so, and soon there was a small, bright moon in the bowl.
    zh: 皮普照做了，碗里很快就有了一个又小又亮的月亮。
  - speaker: female
    en: '"Happy birthday, Mum!" he said. "But I''m sorry, you can''t eat it."'
    zh: “生日快乐，妈妈！”他说，“不过对不起，它不能吃。”
  - speaker: female
    en: His mother smiled and said, "Good! Then I can enjoy it for a long time."
    zh: 妈妈笑着说：“那才好呢！这样我就能欣赏很久了。”
questions:
  - stem: What did Pip think the moon was?
    options:
      - A ball.
      - A bowl.
      - A cake.
    answerIndex: 2
    explanation: 皮普看到月亮时说“What a big cake”。bowl 是他后来盛水用的。
  - stem: What did Pip do first to get the moon?
    options:
      - He ran to the river.
      - He jumped.
      - He climbed a tree.
    answerIndex: 1
    explanation: 故事说“First, he jumped”。climbed a tree 是第二个办法。
  - stem: Why did Pip cry?
    options:
      - The moon in the water broke.
      - He fell down from the tall tree.
      - He could not find his home.
    answerIndex: 0
    explanation: 他一伸手，“the moon broke into pieces”，接着就哭了。他是自己从树上跑下来的，没有 fell down。
  - stem: Who helped Pip?
    options:
      - A frog.
      - A bird.
      - A fish.
    answerIndex: 0
    explanation: 故事说“an old frog heard him”，并教他端一碗水回家。河里虽可能有 fish，故事却没有提到。
  - stem: Why did Pip want the moon?
    options:
      - It was his mother's birthday.
      - He was very hungry.
      - His room was too dark at night.
    answerIndex: 0
    explanation: 他要把月亮拿给妈妈，最后说“Happy birthday, Mum”。他把月亮当成蛋糕，但不是因为自己 hungry。
