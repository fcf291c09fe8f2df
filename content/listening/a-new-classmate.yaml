title: A New Classmate
examType: 小升初
level: 2
year: 2027
premium: false
transcript:
  - speaker: female
    en: Hello, I'm Grace. Are you new here?
    zh: 你好，我是格蕾丝。你是新来的吗？
  - speaker: male
    en: Yes, I'm Oliver. I'm from Australia.
    zh: 是的，我叫奥利弗，来自澳大利亚。
  - speaker: female
    en: Welcome! Why did you come to China?
    zh: 欢迎！你为什么来中国？
  - speaker: male
    en: My mother works here now. She is a doctor, and my father is a writer.
    zh: 我妈妈现在在这里工作。她是医生，我爸爸是作家。
  - speaker: female
    en: Do you like our city?
    zh: 你喜欢我们的城市吗？
  - speaker: male
    en: Yes, but it's so cold! In Australia, December is in summer.
    zh: 喜欢，就是太冷了！在澳大利亚，十二月是夏天。
  - speaker: female
    en: Really? It may snow here tomorrow.
    zh: 真的吗？这里明天可能会下雪。
  - speaker: male
    en: Wonderful! I have only seen snow on TV.
    zh: 太棒了！我只在电视上见过雪。
  - speaker: female
    en: What's your favourite subject?
    zh: 你最喜欢哪门课？
  - speaker: male
    en: Maths. I like Chinese too, but writing it is hard for me.
    zh: 数学。我也喜欢语文，可是写汉字对我来说很难。
  - speaker: female
    en: I can help you with it. Can you help me with my English?
    zh: 我可以帮你。你能帮我学英语吗？
  - speaker: male
    en: Sure! Let's start after lunch.
    zh: 当然！我们午饭后就开始吧。
questions:
  - stem: What is Oliver's mother's job?
    options:
      - A teacher.
      - A doctor.
      - A writer.
    answerIndex: 1
    explanation: 奥利弗说“She is a doctor”。writer 是他爸爸的职业。
  - stem: What season is it in Grace's city now?
    options:
      - Spring.
      - Summer.
      - Winter.
    answerIndex: 2
    explanation: 奥利弗说“it's so cold”，格蕾丝说“It may snow here tomorrow”，可见是冬天。Summer 是澳大利亚十二月的季节。
  - stem: Why is Oliver happy about tomorrow?
    options:
      - He may see real snow.
      - He will fly to Australia.
      - He will be on TV.
    answerIndex: 0
    explanation: 听说可能下雪，他说“I have only seen snow on TV”。他是在电视上看过雪，不是自己要 be on TV。
  - stem: Which subject does Oliver like best?
    options:
      - Maths.
      - Chinese.
      - English.
    answerIndex: 0
    explanation: 被问到“favourite subject”时，他回答“Maths”。Chinese 他也喜欢，但不是最喜欢的。
  - stem: What will they do after lunch?
    options:
      - Walk around the city.
      - Play outside in the snow.
      - Help each other study.
    answerIndex: 2
    explanation: 格蕾丝说“I can help you with it. Can you help me with my English”，两人约好互相帮助。雪明天才可能下，Play outside in the snow 不对。
