title: The Weekend Weather Report
examType: 小升初
level: 3
year: 2027
premium: false
transcript:
  - speaker: male
    en: Good evening, boys and girls. Here is the weather for the weekend.
    zh: 孩子们，晚上好。下面是周末天气预报。
  - speaker: male
    en: Saturday morning will be warm and sunny, so it's a good time to play outside.
    zh: 周六上午温暖晴朗，适合到户外玩。
  - speaker: male
    en: But take an umbrella if you go out after lunch, because heavy rain is coming.
    zh: 不过午饭后出门请带伞，因为会有大雨。
  - speaker: male
    en: At night there will be a strong wind. Please close your windows before you go to bed.
    zh: 夜里会刮大风。睡觉前请关好窗户。
  - speaker: male
    en: Sunday will be cloudy and much colder, only five degrees.
    zh: 周日多云，而且冷得多，只有五度。
  - speaker: male
    en: The children's boat race on Sunday will not be on the river. It will be in the school swimming pool.
    zh: 周日的儿童船模比赛不在河上举行，改在学校游泳池。
  - speaker: male
    en: Put on a warm coat, and have a nice weekend!
    zh: 请穿上暖和的外套，祝周末愉快！
questions:
  - stem: When is the best time to play outside?
    options:
      - Saturday morning.
      - Saturday afternoon.
      - Saturday night.
    answerIndex: 0
    explanation: 预报说“Saturday morning will be warm and sunny”。Saturday afternoon 会下大雨。
  - stem: Why should people close their windows at night?
    options:
      - It will be noisy.
      - It will be snowy.
      - It will be windy.
    answerIndex: 2
    explanation: 预报说“At night there will be a strong wind”。天气会变冷，但没有说 snowy。
  - stem: What will Sunday be like?
    options:
      - Cloudy and cold.
      - Rainy and hot.
      - Sunny and warm.
    answerIndex: 0
    explanation: 预报说“Sunday will be cloudy and much colder”。Sunny and warm 是周六上午的天气。
  - stem: Where will the boat race be?
    options:
      - On a river.
      - In a pool.
      - On a lake.
    answerIndex: 1
    explanation: 预报说“It will be in the school swimming pool”。river 前面有 not，是被否定的地点。
  - stem: What day is it most likely today?
    options:
      - Friday.
      - Saturday.
      - Sunday.
    answerIndex: 0
    explanation: 播音员先说“Good evening”，又说“Saturday morning will be warm”，周六还没到，所以最可能是周五。若已是 Saturday 晚上，就不会预报当天上午了。
