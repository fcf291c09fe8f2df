title: A Bag on the Bus
examType: 分班考
level: 2
year: 2027
premium: false
transcript:
  - speaker: male
    en: City Bus Lost and Found. How can I help you?
    zh: 这里是市公交失物招领处。有什么可以帮您？
  - speaker: female
    en: I left my bag on the number fifteen bus this morning.
    zh: 我今天早上把包落在十五路公交车上了。
  - speaker: male
    en: Where did you get off?
    zh: 你在哪一站下的车？
  - speaker: female
    en: I got on at the hospital and got off at the museum. I gave my seat to an old man and forgot the bag under it.
    zh: 我在医院上车，在博物馆下车。我给一位老爷爷让了座，把座位下面的包忘了。
  - speaker: male
    en: We have three bags here. What does yours look like?
    zh: 我们这里有三个包。你的是什么样的？
  - speaker: female
    en: It's dark green, with a toy monkey on the side.
    zh: 深绿色的，侧面挂着一只玩具猴。
  - speaker: male
    en: I think I see it. Can you tell me what's inside?
    zh: 我好像看到了。能说说里面有什么吗？
  - speaker: female
    en: A water bottle and a pair of dancing shoes. I need the shoes for a show tonight!
    zh: 一个水瓶和一双舞鞋。我今晚演出要穿那双鞋！
  - speaker: male
    en: Yes, it's yours. We're behind the train station, and we close at five.
    zh: 对，是你的。我们在火车站后面，五点关门。
  - speaker: female
    en: Oh dear, I have to practise until half past five. Can my father get it for me?
    zh: 哎呀，我要排练到五点半。可以让我爸爸替我取吗？
  - speaker: male
    en: Certainly. Just ask him to bring his ID card.
    zh: 当然可以。让他带上身份证就行。
  - speaker: female
    en: Thank you so much! I'll call him right now.
    zh: 太感谢了！我这就给他打电话。
questions:
  - stem: Where did the girl get off the bus?
    options:
      - At the train station.
      - At the museum.
      - At the hospital.
    answerIndex: 1
    explanation: 她说“got off at the museum”。hospital 是她上车的地方。
  - stem: What did the girl do on the bus?
    options:
      - She practised dancing.
      - She played with a toy.
      - She gave up her seat.
    answerIndex: 2
    explanation: 她说“I gave my seat to an old man”。toy 是包上的挂件，她没有说在车上玩。
  - stem: Why does the man ask what is in the bag?
    options:
      - To find out how heavy it is.
      - To look for her ID card.
      - To make sure it is hers.
    answerIndex: 2
    explanation: 听她说完包里的东西，男士才确认“Yes, it's yours”。ID card 是爸爸来取包时要带的。
  - stem: Why does the girl need the bag today?
    options:
      - Her homework is in it.
      - She will dance in a show.
      - She will take a train trip.
    answerIndex: 1
    explanation: 包里有舞鞋，她说“I need the shoes for a show tonight”。火车站只是招领处的位置，与 train trip 无关。
  - stem: Why can't the girl get the bag herself?
    options:
      - The office is too far from her school.
      - The office closes before she is free.
      - She does not know the way there.
    answerIndex: 1
    explanation: 招领处“close at five”，她却要“practise until half past five”。问题出在时间上，她没有说 too far。
