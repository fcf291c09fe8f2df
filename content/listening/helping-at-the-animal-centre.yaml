title: Helping at the Animal Centre
examType: 中考
level: 2
year: 2027
premium: false
transcript:
  - speaker: female
    en: Daniel, I hear you've been volunteering at the animal centre. How long have you been there?
    zh: 丹尼尔，听说你一直在动物救助中心做志愿者。做了多久了？
  - speaker: male
    en: For six months. I go every Saturday morning.
    zh: 六个月了。我每周六上午去。
  - speaker: female
    en: Do you walk the dogs?
    zh: 你负责遛狗吗？
  - speaker: male
    en: You have to be sixteen for that, and I'm a year too young. I read stories to them instead.
    zh: 遛狗得满十六岁，我还差一岁。我是给它们读故事。
  - speaker: female
    en: You're joking! They can't understand stories.
    zh: 你开玩笑吧！它们又听不懂故事。
  - speaker: male
    en: No, but many of them are afraid of people, and a quiet voice helps them relax.
    zh: 是听不懂，但很多狗怕人，轻柔的声音能让它们放松。
  - speaker: female
    en: Does it really work?
    zh: 真的有用吗？
  - speaker: male
    en: Well, a dog called Pepper used to hide in the corner. After a month he was sitting beside me, and last week a family took him home.
    zh: 有只叫胡椒的狗以前总躲在角落里。一个月后它就坐到我身边了，上周一家人把它领回了家。
  - speaker: female
    en: You must miss him.
    zh: 你一定很想它。
  - speaker: male
    en: A little, but I'm happy for him. And he helped me too, because I'm no longer nervous about reading aloud in class.
    zh: 有一点，但我为它高兴。它也帮了我，我在课堂上朗读再也不紧张了。
  - speaker: female
    en: I'd love to join you. What do I need to do?
    zh: 我也想加入。需要做些什么？
  - speaker: male
    en: First get a letter from your parents saying they agree. After that, there's a short training class.
    zh: 先请父母写一封同意书。之后有一次简短的培训。
  - speaker: female
    en: Great, I'll ask them tonight.
    zh: 好，我今晚就问他们。
questions:
  - stem: How old is Daniel?
    options:
      - '14.'
      - '15.'
      - '16.'
    answerIndex: 1
    explanation: 他说“You have to be sixteen for that, and I'm a year too young”，所以是 15 岁。16 是遛狗的年龄要求。
  - stem: Why does Daniel read to the dogs?
    options:
      - To teach them some new words.
      - To help them fall asleep.
      - To make them less afraid.
    answerIndex: 2
    explanation: 他说狗怕人，“a quiet voice helps them relax”。目的是让狗放松、不怕人，没有说让它们 fall asleep。
  - stem: What happened to Pepper last week?
    options:
      - He got a new home.
      - He hid in a corner.
      - He ran away from the centre.
    answerIndex: 0
    explanation: 丹尼尔说“last week a family took him home”。hid in a corner 是它以前的样子。
  - stem: How has the work changed Daniel?
    options:
      - He is more confident in class.
      - He is no longer afraid of dogs.
      - He is better at writing stories.
    answerIndex: 0
    explanation: 他说“I'm no longer nervous about reading aloud in class”。原来害怕的是狗，不是他，afraid of dogs 不对。
  - stem: What must the girl do first?
    options:
      - Take a short training class.
      - Get her parents' agreement.
      - Choose a storybook.
    answerIndex: 1
    explanation: 丹尼尔说“First get a letter from your parents saying they agree”。training class 是之后的一步。
