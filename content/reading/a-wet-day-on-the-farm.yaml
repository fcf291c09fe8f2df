title: A Wet Day on the Farm
examType: 分班考
edition: 人教版
level: 2
year: 2027
premium: false
passage: |
  Friday, May 14th

  Today was our school trip to Sunny Hill Farm. It was the wrong name, because it started to rain as soon as we got off the bus. We couldn't ride horses or pick strawberries, and everyone looked unhappy.

  The farmer, Mrs Tang, took us into a big warm building. First, she taught us to milk a cow. It looked easy, but I got more milk on my shoes than in the bucket. Then each group got a glass jar of cream. "Shake it and don't stop," she said. We took turns and sang songs. After fifteen minutes, there was a soft yellow ball in our jar. It was butter! We ate it on hot bread for lunch.

  Just before we left, Mrs Tang put a finger to her lips and led us to a corner. A lamb was lying there, only one hour old. We watched it try to stand. It fell three times, and then it did it! She let us choose its name, and we all agreed on Rainy.

  I came home with wet socks and no strawberries. I hope it rains on our next trip, too.
questions:
  - stem: Why does the writer say the farm had the wrong name?
    options:
      - The farm wasn't on a hill.
      - The weather wasn't sunny at all that day.
      - The bus went to another farm.
      - There were no animals.
    answerIndex: 1
    explanation: 农场叫 Sunny Hill，可是“it started to rain as soon as we got off the bus”。文中没有谈到地形，“The farm wasn't on a hill”没有依据。
  - stem: How did the writer do at milking the cow?
    options:
      - Not very well.
      - Better than the others.
      - Quickly and easily.
      - As well as Mrs Tang.
    answerIndex: 0
    explanation: “I got more milk on my shoes than in the bucket”说明挤得不好。挤奶只是看起来容易，“Quickly and easily”不对。
  - stem: How did the students make butter?
    options:
      - By shaking cream.
      - By heating fresh milk.
      - By putting cream on ice.
      - By mixing eggs and milk.
    answerIndex: 0
    explanation: 每组拿到一罐奶油，照着“Shake it and don't stop”摇出了黄油。热的是面包，文中没有“By heating fresh milk”这一步。
  - stem: Why did Mrs Tang put a finger to her lips?
    options:
      - To ask the students to sing.
      - To taste the students' fresh butter.
      - To ask the students not to make any noise.
      - To show that she was hungry.
    answerIndex: 2
    explanation: 角落里有一只“only one hour old”的小羊，手指放在唇边是示意大家安静。吃黄油是午饭时的事，“To taste the students' fresh butter”不对。
  - stem: What is the diary mainly about?
    options:
      - A lesson in riding horses.
      - A trip that nobody enjoyed.
      - A farmer who lost a lamb.
      - A trip that turned out well.
    answerIndex: 3
    explanation: 旅行开头让人失望，结尾却是“I hope it rains on our next trip, too”，说明结果很愉快。大家只是起初不开心，“A trip that nobody enjoyed”不对。
