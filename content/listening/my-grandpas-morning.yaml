title: My Grandpa's Morning
examType: 小升初
level: 3
year: 2027
premium: false
transcript:
  - speaker: female
    en: My grandpa is seventy years old, but he is the busiest person in my family.
    zh: 我爷爷七十岁了，却是我们家最忙的人。
  - speaker: female
    en: He gets up at six and goes to the park with his bird.
    zh: 他六点起床，带着他的鸟去公园。
  - speaker: female
    en: There, he writes big Chinese words on the ground with water.
    zh: 在那里，他蘸着水在地上写大大的汉字。
  - speaker: female
    en: The sun soon dries them, so he never needs paper.
    zh: 太阳很快就把字晒干了，所以他从来不需要纸。
  - speaker: female
    en: At seven, he comes home with hot dumplings for our breakfast.
    zh: 七点，他带着热腾腾的饺子回家，给我们当早饭。
  - speaker: female
    en: Then he walks to school with me.
    zh: 然后他陪我走路上学。
  - speaker: female
    en: He was a train driver before, and he tells me about a different city every day.
    zh: 他以前是火车司机，每天都给我讲一座不同的城市。
  - speaker: female
    en: The walk takes twenty minutes, but I always want it to be longer.
    zh: 这段路要走二十分钟，可我总希望它再长一些。
questions:
  - stem: When does Grandpa get up?
    options:
      - At 6:00.
      - At 6:20.
      - At 7:00.
    answerIndex: 0
    explanation: 短文说“He gets up at six”。7:00 是他带早饭回家的时间。
  - stem: What does Grandpa do in the park?
    options:
      - He draws birds on paper.
      - He eats his breakfast.
      - He writes with water.
    answerIndex: 2
    explanation: 短文说他“writes big Chinese words on the ground with water”。他从不用纸，draws birds on paper 不对。
  - stem: What does Grandpa bring home?
    options:
      - Newspapers.
      - Dumplings.
      - Noodles.
    answerIndex: 1
    explanation: 短文说“he comes home with hot dumplings”。Noodles 也是常见的早饭，但文中没有提到。
  - stem: What was Grandpa's job?
    options:
      - A train driver.
      - A Chinese teacher.
      - A cook.
    answerIndex: 0
    explanation: 短文说“He was a train driver before”。他爱写字，但不能据此认为他是 Chinese teacher。
  - stem: Why does the girl want the walk to be longer?
    options:
      - She loves his stories.
      - She doesn't like school.
      - She needs more exercise.
    answerIndex: 0
    explanation: 路上爷爷“tells me about a different city every day”，她想多听一会儿。短文没有说她 doesn't like school。
