title: Music from the Kitchen
examType: 分班考
edition: 外研版
level: 2
year: 2027
premium: true
passage: |
  Our class wanted to play in the school music festival, but there was one problem. Only two of us had instruments. "Then look in your kitchens," said our music teacher, Mr Gao. We thought he was joking.

  The next day, he put eight glass bottles on his desk and poured a different amount of water into each one. Then he hit them gently with a chopstick. The bottle with the most water made the lowest sound, and the one with the least made the highest. Soon he was playing "Jasmine Flower"!

  We got to work. Big pots became drums. Cans of rice sounded like rain. I was in charge of the bottles, and I drew a line on each one to show the right amount of water.

  That was lucky. Five minutes before our show, a thirsty boy from another class drank half of my third bottle! I filled it up to the line, and we walked on stage.

  At first, people laughed at our pots and cans. Then the music started, and the hall became quiet. We didn't win first prize, but we were the only class that was asked to play again.
questions:
  - stem: What was the class's problem at first?
    options:
      - They didn't know any songs.
      - They didn't have enough instruments.
      - They had no music teacher.
      - They had no time to practise.
    answerIndex: 1
    explanation: 第一段说“Only two of us had instruments”，即乐器太少。他们有音乐老师高老师，“They had no music teacher”不对。
  - stem: Which bottle made the highest sound when Mr Gao hit it?
    options:
      - The one with the most water.
      - The one in the middle.
      - The one with the coldest water.
      - The one with the least water.
    answerIndex: 3
    explanation: 文中说“the one with the least made the highest”。“The one with the most water”发出的声音最低，正好相反。
  - stem: What did the class use as drums?
    options:
      - Cans.
      - Desks.
      - Pots.
      - Bottles.
    answerIndex: 2
    explanation: 第三段说“Big pots became drums”。“Cans”装上米是用来模仿雨声的。
  - stem: Why does the writer say "That was lucky"?
    options:
      - The show started five minutes late.
      - The lines helped to fix a bottle's sound.
      - The thirsty boy found something to drink.
      - There was one more bottle in the hall.
    answerIndex: 1
    explanation: That 指在瓶上画线；水被喝掉后，作者“filled it up to the line”，音高就恢复了。男孩喝水是意外的麻烦，“The thirsty boy found something to drink”不是作者庆幸的事。
  - stem: What does the story show?
    options:
      - Good instruments cost a lot of money.
      - Cooking is as much fun as singing.
      - Only the first prize is worth winning.
      - Everyday things can make good music.
    answerIndex: 3
    explanation: 他们用锅和瓶子演奏，成了“the only class that was asked to play again”，说明日常物品也能奏出好音乐。他们没得第一也很成功，“Only the first prize is worth winning”不对。
