title: The Club with One Member
examType: 分班考
edition: 人教版
level: 2
year: 2027
premium: false
passage: |
  In September, every club at our school looks for new members. The music club played guitars at the gate, and the basketball club gave out free drinks. I can't sing or play ball games, so I walked on.

  In a corner, a boy called Eric sat alone behind a sign: Fix-It Club. "What can you do?" he asked. "Nothing special," I said. "Can you hold a light?" I could, so I became the second member.

  We met every Wednesday in the science room. Mr Han showed us how to use tools safely. At first I only watched, but by November I could fix umbrellas and bike bells. Still, nobody else wanted to join.

  Then, ten minutes before the New Year concert, a leg of the piano chair broke. Eric and I ran for our toolbox, and the concert began on time. At the end, the pianist asked us to come on stage, and the whole school clapped.

  The next Wednesday, twelve new students were waiting outside the science room. "I can't do anything," one girl said quietly. I smiled and gave her the light.
questions:
  - stem: Why didn't the writer join the music club?
    options:
      - The club met on Wednesdays.
      - The writer had no guitar.
      - The club was already full.
      - The writer couldn't sing.
    answerIndex: 3
    explanation: 第一段说“I can't sing or play ball games, so I walked on”。吉他只是音乐社招新时弹的，文中没有说“The writer had no guitar”。
  - stem: What could the writer fix by November?
    options:
      - Desks and chairs.
      - Umbrellas and bike bells.
      - Lights and school computers.
      - Guitars and pianos.
    answerIndex: 1
    explanation: 第三段说“by November I could fix umbrellas and bike bells”。修琴凳是新年音乐会时的事，“Desks and chairs”不对。
  - stem: Why did new students come to the club?
    options:
      - They saw at the concert how useful it was.
      - They wanted to get some free drinks.
      - Mr Han told them to come.
      - They hoped to play the piano.
    answerIndex: 0
    explanation: 两人修好琴凳后“the whole school clapped”，下个周三就来了新同学，可见大家看到了社团的作用。送饮料的是篮球社，“They wanted to get some free drinks”不对。
  - stem: Why did the writer give the girl the light?
    options:
      - To help her start as the writer did.
      - To ask her to take it home and fix it.
      - To thank her for the concert.
      - To show her the way out.
    answerIndex: 0
    explanation: 作者当初也说自己什么都不会，是从“Can you hold a light?”开始的，现在用同样的方式欢迎她。灯并没有坏，“To ask her to take it home and fix it”不对。
  - stem: What does the story tell us?
    options:
      - Old things are always the best.
      - Music brings people together.
      - Anyone can learn to be useful.
      - Big clubs are better than small ones.
    answerIndex: 2
    explanation: 作者从“Nothing special”到能帮全校解决问题，说明人人都能学到本领。音乐会只是故事的背景，“Music brings people together”不是主旨。
