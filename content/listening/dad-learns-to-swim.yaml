title: Dad Learns to Swim
examType: 小升初
level: 4
year: 2027
premium: true
transcript:
  - speaker: female
    en: My father can do many things. He can cook, and he can fix my bike.
    zh: 我爸爸会做很多事。他会做饭，还会修我的自行车。
  - speaker: female
    en: But last summer I learned his secret. He couldn't swim!
    zh: 可是去年夏天我发现了他的秘密：他不会游泳！
  - speaker: female
    en: At the beach, he always said, "I'll look after the bags."
    zh: 在海滩上，他总是说：“我来看包。”
  - speaker: female
    en: So I said, "Dad, come to my swimming teacher with me."
    zh: 于是我说：“爸爸，跟我一起去找我的游泳老师吧。”
  - speaker: female
    en: We went to the pool every Tuesday and Saturday.
    zh: 我们每周二和周六去游泳池。
  - speaker: female
    en: There were nine children in the class, and one very tall student.
    zh: 班上有九个孩子，还有一位个子特别高的学生。
  - speaker: female
    en: On the first day, Dad was afraid to put his face in the water.
    zh: 第一天，爸爸不敢把脸放进水里。
  - speaker: female
    en: After two weeks, he wanted to stop.
    zh: 两周后，他想放弃了。
  - speaker: female
    en: I told him, "Just try one more time." He always says that when my maths homework is hard.
    zh: 我对他说：“再试一次就好。”我数学作业不会做时，他总这么说。
  - speaker: female
    en: He laughed and went back into the water.
    zh: 他笑了，又回到水里。
  - speaker: female
    en: At the end of August, he swam twenty-five metres, and all the children shouted for him.
    zh: 八月底，他游了二十五米，孩子们都为他欢呼。
  - speaker: female
    en: This summer, we will need someone else to look after the bags!
    zh: 今年夏天，我们得另找一个人看包了！
questions:
  - stem: Why did Dad always look after the bags?
    options:
      - He couldn't swim.
      - He felt too tired.
      - He had money in them.
    answerIndex: 0
    explanation: 女孩发现的秘密是“He couldn't swim”，看包只是借口。短文没有说包里有 money。
  - stem: How often did they go to the pool?
    options:
      - Once a week.
      - Twice a week.
      - Every day.
    answerIndex: 1
    explanation: 短文说“every Tuesday and Saturday”，一周两次。不要一听到 every 就选 Every day。
  - stem: Who was the very tall student?
    options:
      - The girl's father.
      - The girl's brother.
      - The teacher's son.
    answerIndex: 0
    explanation: 女孩叫爸爸一起上课，班上是“nine children in the class, and one very tall student”，高个子学生就是爸爸。短文里没有 brother。
  - stem: What did the girl do when Dad wanted to stop?
    options:
      - She used his own words.
      - She asked him to do maths.
      - She found a new teacher.
    answerIndex: 0
    explanation: 她说“Just try one more time”，而这正是爸爸常对她说的话。maths 只用来说明这句话的来历。
  - stem: What will Dad probably do at the beach this summer?
    options:
      - Look after the bags.
      - Swim in the sea.
      - Cook for everyone.
    answerIndex: 1
    explanation: 结尾说“we will need someone else to look after the bags”，暗示爸爸要下水了。Look after the bags 是他以前做的事。
