title: One Tree, Four Photos
examType: 小升初
edition: 北师大版
level: 1
year: 2027
premium: false
passage: |
  There is an apple tree outside Ann's window. Last year, she took a photo of it in every season for her science class.

  In the April photo, the tree is full of pink and white flowers, and bees are flying around it. In the July photo, it is all green. Ann's dog is sleeping under it because it is cool there. In the October photo, the apples are big and red. Dad is on a ladder, and Ann's brother is holding a basket.

  In the December photo, there are no leaves, only snow. "Is the tree dead?" her brother asked. Ann took him outside and showed him the tiny buds on a branch. "No, it's just sleeping," she said. "Next spring's leaves and flowers are waiting in here."
questions:
  - stem: Why did Ann take the photos?
    options:
      - For her dad's birthday.
      - For her pen friend.
      - For a school class.
      - For a newspaper.
    answerIndex: 2
    explanation: 第一段说她拍照是“for her science class”。爸爸只是出现在照片里，“For her dad's birthday”不对。
  - stem: In which photo can we see bees?
    options:
      - The April photo.
      - The July photo.
      - The October photo.
      - The December photo.
    answerIndex: 0
    explanation: 四月的照片里“bees are flying around it”。“The July photo”里的动物是在树下睡觉的狗。
  - stem: What are Dad and Ann's brother probably doing in October?
    options:
      - Cleaning a window.
      - Picking apples.
      - Looking for the dog.
      - Planting a tree.
    answerIndex: 1
    explanation: 苹果又大又红，“Dad is on a ladder, and Ann's brother is holding a basket”，可推知在摘苹果。擦窗户用不着篮子，“Cleaning a window”不对。
  - stem: Why did Ann show her brother the buds?
    options:
      - To show that the snow was deep.
      - To ask him to pick them for her.
      - To show that the tree was alive.
      - To teach him how to take a photo.
    answerIndex: 2
    explanation: 弟弟问树是不是死了，Ann 指着小芽说“it's just sleeping”，说明树还活着。小芽要等到春天长成叶和花，“To ask him to pick them for her”不对。
  - stem: What is the passage mainly about?
    options:
      - How to look after a dog.
      - Why apples are good for children.
      - Why Ann likes winter best.
      - How a tree changes in a year.
    answerIndex: 3
    explanation: Ann“took a photo of it in every season”，全文写苹果树四季的变化。文中没有说她最爱哪个季节，“Why Ann likes winter best”不对。
