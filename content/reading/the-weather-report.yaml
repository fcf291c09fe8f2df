title: The Weather Report
examType: 中考
edition: 北师大版
level: 3
year: 2027
premium: false
passage: |
  When Mr Deng chose me to speak at our graduation, I thought he had read the wrong name. In Grade Seven, I was the boy who looked at the floor whenever a teacher asked a question. The first time I had to introduce myself, I managed four words and sat down.

  Mr Deng never told me to be brave. Instead, he gave me a job. Every morning, I was to read the weather report to the class. It took ten seconds, and I could hold the paper in front of my face. After a month, he asked me to add one piece of advice, such as "Bring an umbrella." Later he "lost" the paper, so I had to speak from memory. By Grade Eight, I was adding jokes, and classmates complained if I was away.

  I didn't notice what he was doing, just as you don't notice yourself growing taller. It was like climbing stairs so low that they felt like flat ground.

  Still, on graduation day, there were eight hundred people in the hall. I walked to the microphone, and the speech I had practised for two weeks flew out of my head. The silence grew. My knees shook. Then I saw Mr Deng in the third row. He was pointing at the window.

  I looked outside and took a breath. "Good morning," I said. "Today will be sunny, with a strong chance of tears." Everyone laughed, and all my words came back.

  I finished with a piece of advice, as I had done hundreds of times. "The weather ahead may change," I told my classmates, "but don't worry. Our teachers have spent three years packing our umbrellas." In the third row, it had already started to rain.
questions:
  - stem: What was the writer like in Grade Seven?
    options:
      - Very shy.
      - Rather lazy.
      - Often rude.
      - Full of jokes.
    answerIndex: 0
    explanation: 第一段说他是“the boy who looked at the floor whenever a teacher asked a question”，非常害羞。“Full of jokes”是八年级以后的样子。
  - stem: Why did Mr Deng "lose" the paper?
    options:
      - To punish the writer for hiding his face.
      - To move the writer on to a harder step.
      - To save time in the morning.
      - To give the job to someone else.
    answerIndex: 1
    explanation: 引号暗示老师是故意的，结果是“I had to speak from memory”，难度提高了一点。他一直在耐心帮助作者，“To punish the writer for hiding his face”不对。
  - stem: Why did Mr Deng point at the window?
    options:
      - To tell the writer to leave the stage.
      - To remind the writer of the weather reports.
      - To ask someone to let some fresh air into the hall.
      - To warn everyone that a storm was coming.
    answerIndex: 1
    explanation: 作者看向窗外，随即说出“Today will be sunny”，用熟悉的天气预报开了头。当天是晴天，“To warn everyone that a storm was coming”不对。
  - stem: What does the last sentence mean?
    options:
      - The weather report was wrong.
      - People were opening their umbrellas.
      - The roof of the hall was broken.
      - Mr Deng was moved to tears.
    answerIndex: 3
    explanation: “it had already started to rain”呼应前面的“a strong chance of tears”，而坐在第三排的正是邓老师。下雨是流泪的比喻，“The weather report was wrong”不对。
  - stem: What does the story mainly show?
    options:
      - A good speech should be very short.
      - Some people are born to be speakers.
      - Jokes matter more than practice.
      - Confidence can be built one small step at a time.
    answerIndex: 3
    explanation: 作者把进步比作“climbing stairs so low that they felt like flat ground”，说明自信是一小步一小步建立的。他起初不敢开口，“Some people are born to be speakers”与故事相反。
