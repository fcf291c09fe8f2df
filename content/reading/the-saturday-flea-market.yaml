title: The Saturday Flea Market
examType: 分班考
edition: 外研版
level: 2
year: 2027
premium: true
passage: |
  Do you have toys you never play with or books you have finished? Bring them to our school flea market! All the money will buy new books for Pine Village Primary School.

  When and where: Saturday, 16 October, from 9:00 to 12:00, on the playground. If the weather is bad, we will move to the sports hall.

  For sellers: Ask Mr Lin in Room 204 for a table by Wednesday. Tables are free, but two students must share one. Please arrive half an hour before the market opens. Everything must be clean and in working order, and nothing may cost more than 20 yuan. You may sell books, toys, clothes and things you made yourself. Please do not sell food or pets.

  For shoppers: Parents and neighbours are welcome. Bring coins and small notes, because our young sellers cannot take payments by phone. We have no plastic bags, so please bring your own bag.

  Special offer: At the Grade Seven book table, storybooks are 5 yuan each, or three for 12 yuan. After 11:30, everything at the market is half price.

  Last year we raised enough for 300 books. Help us do even better!
questions:
  - stem: What will the money be used for?
    options:
      - Toys for young children.
      - A trip to Pine Village.
      - Tables for the sports hall.
      - Books for children at another school.
    answerIndex: 3
    explanation: 第一段说“All the money will buy new books for Pine Village Primary School”。Pine Village 是受赠学校所在地，不是旅行目的地，“A trip to Pine Village”不对。
  - stem: When should sellers arrive?
    options:
      - At 8:00.
      - At 8:30.
      - At 9:00.
      - At 11:30.
    answerIndex: 1
    explanation: 市场九点开始，卖家要“arrive half an hour before the market opens”，即 8:30。“At 9:00”是开市时间。
  - stem: Which of these can a student sell?
    options:
      - A broken clock for 5 yuan.
      - A nice jacket for 30 yuan.
      - A clean toy bear for 15 yuan.
      - A home-made cake for 10 yuan.
    answerIndex: 2
    explanation: 物品须干净完好，且“nothing may cost more than 20 yuan”，只有玩具熊符合。自制物品虽可以卖，但食品不行，“A home-made cake for 10 yuan”不对。
  - stem: What is the lowest price for four storybooks at the Grade Seven table at 10:00?
    options:
      - 10 yuan.
      - 12 yuan.
      - 17 yuan.
      - 20 yuan.
    answerIndex: 2
    explanation: 故事书“5 yuan each, or three for 12 yuan”，四本最少 12＋5＝17 元，十点还没有半价。“20 yuan”没有用上三本的优惠。
  - stem: Why was this notice written?
    options:
      - To find a lost bag.
      - To invite people to an event.
      - To introduce a new teacher.
      - To thank last year's sellers.
    answerIndex: 1
    explanation: “Bring them to our school flea market”以及时间、地点都表明这是活动邀请。去年的成绩只在结尾提了一句，“To thank last year's sellers”不是目的。
