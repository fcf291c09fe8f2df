title: Our Class Garden
examType: 小升初
level: 4
year: 2027
premium: false
transcript:
  - speaker: female
    en: There was some empty land behind our classroom, and last spring we made it into a garden.
    zh: 我们教室后面有块空地，去年春天我们把它变成了菜园。
  - speaker: female
    en: The boys wanted watermelons, and the girls wanted flowers.
    zh: 男生想种西瓜，女生想种花。
  - speaker: female
    en: But our teacher said, "Let's grow something easy first," so we planted carrots and tomatoes.
    zh: 可老师说：“先种点容易的吧。”于是我们种了胡萝卜和西红柿。
  - speaker: female
    en: Every day, two students watered the plants before class.
    zh: 每天上课前，由两名同学浇水。
  - speaker: female
    en: In June, the tomatoes turned red, but every morning some of them had little holes.
    zh: 六月，西红柿红了，可每天早上都有几个上面出现小洞。
  - speaker: female
    en: Who was eating them? We thought it was a rabbit.
    zh: 是谁在偷吃？我们以为是兔子。
  - speaker: female
    en: One day I came to school very early and saw three birds having breakfast there!
    zh: 有一天我很早到校，看见三只鸟正在那里吃早饭！
  - speaker: female
    en: We didn't want to hurt them, so we made a tall man from sticks and old clothes.
    zh: 我们不想伤害它们，就用木棍和旧衣服做了一个高高的假人。
  - speaker: female
    en: After that, the birds stayed away.
    zh: 从那以后，鸟就不来了。
  - speaker: female
    en: At the end of the term, the school cook used our vegetables to make noodles for the class.
    zh: 学期末，学校的厨师用我们的蔬菜给全班做了面条。
  - speaker: female
    en: I never liked carrots before, but that day I had two bowls.
    zh: 我以前从不爱吃胡萝卜，那天却吃了两碗。
questions:
  - stem: Where is the garden?
    options:
      - Near the playground.
      - Behind the classroom.
      - Beside the school gate.
    answerIndex: 1
    explanation: 开头说“some empty land behind our classroom”。短文没有提到 school gate。
  - stem: Why did the class plant carrots and tomatoes?
    options:
      - The cook asked for them.
      - The boys liked them best.
      - They are easy to grow.
    answerIndex: 2
    explanation: 老师说“Let's grow something easy first”。boys 想种的其实是西瓜。
  - stem: What made the holes in the tomatoes?
    options:
      - Rabbits.
      - Birds.
      - Mice.
    answerIndex: 1
    explanation: 她看见“three birds having breakfast there”。Rabbits 只是大家起初的猜测。
  - stem: How did the class keep the tomatoes safe?
    options:
      - They made a man from sticks.
      - They took the plants inside.
      - They came early every morning.
    answerIndex: 0
    explanation: 短文说“we made a tall man from sticks and old clothes”，之后鸟就不来了。came early 只有一次，是她发现鸟的那天。
  - stem: How did the girl change?
    options:
      - She learned to cook noodles.
      - She began to enjoy carrots.
      - She became afraid of birds.
    answerIndex: 1
    explanation: 她说“I never liked carrots before, but that day I had two bowls”。面条是厨师做的，她没有学 cook noodles。
