title: A Day in Space
examType: 小升初
level: 4
year: 2027
premium: false
transcript:
  - speaker: male
    en: What is life like on a space station? Let's find out.
    zh: 空间站里的生活是什么样的？我们来看一看。
  - speaker: male
    en: The station goes around the Earth very fast, so people there can see the sun come up about sixteen times a day.
    zh: 空间站绕地球飞得很快，所以那里的人一天能看到大约十六次日出。
  - speaker: male
    en: Everything floats in the air, even water.
    zh: 所有东西都飘在空中，连水也一样。
  - speaker: male
    en: So people don't drink from open cups very often. They usually drink from bags.
    zh: 所以人们很少用敞口杯喝水，通常用袋子喝。
  - speaker: male
    en: They can't take a shower, so they wash with wet towels.
    zh: 他们没法淋浴，就用湿毛巾擦洗。
  - speaker: male
    en: In the daytime, they do science work, and sometimes they give lessons to children on Earth.
    zh: 白天他们做科学研究，有时还给地球上的孩子上课。
  - speaker: male
    en: They also exercise for about two hours every day.
    zh: 他们每天还要锻炼大约两个小时。
  - speaker: male
    en: If they don't, their legs will become weak.
    zh: 如果不锻炼，腿就会变得没有力气。
  - speaker: male
    en: At night, they sleep in sleeping bags on the wall.
    zh: 晚上，他们睡在固定在墙上的睡袋里。
  - speaker: male
    en: In their free time, some read and some listen to music.
    zh: 空闲时，有人看书，有人听音乐。
  - speaker: male
    en: But most of them like one thing best. They look out of the window at our beautiful blue Earth.
    zh: 不过多数人最喜欢的是同一件事：望着窗外我们美丽的蓝色地球。
questions:
  - stem: About how many times a day can they see the sun come up?
    options:
      - '6.'
      - '16.'
      - '60.'
    answerIndex: 1
    explanation: 短文说“about sixteen times a day”。注意 sixteen 和 sixty 的区别，不要误选 60。
  - stem: How do people wash on the station?
    options:
      - In a small shower.
      - With wet towels.
      - With cups of water.
    answerIndex: 1
    explanation: 短文说“they wash with wet towels”。他们没法淋浴，shower 一项不对。
  - stem: Why do they exercise every day?
    options:
      - To teach children sports.
      - To keep their legs strong.
      - To get warm before sleeping.
    answerIndex: 1
    explanation: 短文说不锻炼的话“their legs will become weak”。他们会给孩子上课，但锻炼不是为了 teach children sports。
  - stem: What do most of them like doing best?
    options:
      - Reading storybooks.
      - Listening to music.
      - Looking at the Earth.
    answerIndex: 2
    explanation: 结尾说他们最喜欢“look out of the window at our beautiful blue Earth”。Listening to music 只是一部分人的消遣。
  - stem: What is the passage mainly about?
    options:
      - Everyday life in space.
      - How to build a space station.
      - Why the Earth looks blue.
    answerIndex: 0
    explanation: 开头问“What is life like on a space station”，全文都在回答它。blue 只在结尾出现，短文没有解释原因。
