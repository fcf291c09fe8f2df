title: The Fox and the Sign
examType: 小升初
edition: 译林版
level: 1
year: 2027
premium: false
passage: |
  There was a pear tree in the forest. All the animals loved its sweet pears, but Fox wanted them all for himself.

  One night, he made a sign and put it by the tree. It said, "Danger! Bad pears!" The next morning, Rabbit and Monkey saw the sign and walked away. Fox laughed quietly and went home to get a big basket.

  Then Elephant came along. He read the sign, too. "The baby animals can't read," he thought. "They may get ill." So he picked all the pears and threw them into the river.

  When Fox came back, there was not one pear on the tree. He sat down by his empty basket. "Why didn't I share?" he said sadly. "My trick gave me nothing."
questions:
  - stem: Why did Fox make the sign?
    options:
      - To find his basket.
      - To help the baby animals.
      - To sell the pears.
      - To keep all the pears for himself.
    answerIndex: 3
    explanation: 第一段说“Fox wanted them all for himself”，立牌子是为了独占梨子。想保护小动物的是大象，“To help the baby animals”不对。
  - stem: What did Rabbit and Monkey do after they saw the sign?
    options:
      - They called Elephant.
      - They left.
      - They laughed.
      - They ate some pears.
    answerIndex: 1
    explanation: 文中说“Rabbit and Monkey saw the sign and walked away”，walked away 就是离开。偷笑的是狐狸，“They laughed”不对。
  - stem: Where did the pears go in the end?
    options:
      - Into Fox's basket.
      - Into the river.
      - To Monkey's home.
      - Under the sign.
    answerIndex: 1
    explanation: 大象“picked all the pears and threw them into the river”。狐狸的篮子最后是空的，“Into Fox's basket”不对。
  - stem: What can we learn about Elephant?
    options:
      - He cares about others.
      - He wanted to eat the pears.
      - He can't read.
      - He knew about Fox's trick.
    answerIndex: 0
    explanation: 大象想的是“They may get ill”，可见他关心别人。他把牌子上的话当了真，所以“He knew about Fox's trick”不对。
  - stem: What does the story teach us?
    options:
      - It is better to share.
      - We should get up early.
      - Fruit is good for us.
      - We should never believe signs.
    answerIndex: 0
    explanation: 狐狸最后说“My trick gave me nothing”，想独占反而一无所获，说明分享更好。故事里只有这一块牌子是假的，“We should never believe signs”太绝对。
