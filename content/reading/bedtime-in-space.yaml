title: Bedtime in Space
examType: 小升初
edition: 北师大版
level: 1
year: 2027
premium: true
passage: |
  Do you want to be an astronaut? Then you must learn a new way to go to bed.

  In a space station, everything floats. Astronauts can't lie on a bed, so they sleep in sleeping bags. They tie the bags to the wall. If they don't, they may float away and hit something.

  Washing is different, too. There is no shower, because the water would fly everywhere in little balls. Astronauts clean themselves with wet towels.

  And when is it night? The station goes around the Earth about every ninety minutes, so astronauts can see the sun rise about sixteen times a day! They look at the clock to know when to sleep. Many of them wear eye masks to keep out the light. Good night, astronauts!
questions:
  - stem: Why do astronauts tie their sleeping bags to the wall?
    options:
      - To see the Earth better.
      - To stay in one place while they sleep.
      - To keep themselves warm.
      - To dry the bags.
    answerIndex: 1
    explanation: 文中说“If they don't, they may float away”，固定睡袋是为了不飘走。睡袋虽能保暖，但“To keep themselves warm”不是绑在墙上的原因。
  - stem: How do astronauts wash?
    options:
      - With paper bags.
      - In a small bath.
      - In a hot shower.
      - With wet towels.
    answerIndex: 3
    explanation: 第三段说“Astronauts clean themselves with wet towels”。文中明确说 There is no shower，“In a hot shower”不对。
  - stem: About how many times a day can astronauts see the sun rise?
    options:
      - One.
      - Six.
      - Sixteen.
      - Ninety.
    answerIndex: 2
    explanation: 文中说“see the sun rise about sixteen times a day”。“Ninety”是空间站绕地球一圈所用的分钟数。
  - stem: Why do astronauts need a clock to know their bedtime?
    options:
      - They never feel tired in space.
      - The station has no windows.
      - It is always dark outside.
      - Day and night change too fast.
    answerIndex: 3
    explanation: 空间站“goes around the Earth about every ninety minutes”，昼夜变化太快，不能看天色睡觉。他们能多次看到日出，“It is always dark outside”不对。
  - stem: What is the passage mainly about?
    options:
      - Flying from the Earth to the sun.
      - Choosing a good sleeping bag.
      - Sleeping and washing in space.
      - Building a new space station.
    answerIndex: 2
    explanation: 文章围绕“a new way to go to bed”介绍太空中怎样洗漱和睡觉。睡袋只是一个细节，“Choosing a good sleeping bag”不对。
