title: A Letter from Canada
examType: 小升初
level: 4
year: 2027
premium: false
transcript:
  - speaker: male
    en: Hello, my new friend! My name is Leo, and I am eleven years old.
    zh: 你好，我的新朋友！我叫利奥，今年十一岁。
  - speaker: male
    en: I live in a small town in Canada with my parents and my two sisters.
    zh: 我和爸爸妈妈还有两个姐妹住在加拿大的一个小镇上。
  - speaker: male
    en: Winter is very long here, but it is my favourite season.
    zh: 这里的冬天很长，却是我最喜欢的季节。
  - speaker: male
    en: In summer I ride my bike to school, but in winter I take a yellow school bus.
    zh: 夏天我骑车上学，冬天则坐黄色的校车。
  - speaker: male
    en: Classes start at nine and finish at three.
    zh: 我们九点上课，三点放学。
  - speaker: male
    en: After school, I skate with my friends in the park.
    zh: 放学后，我和朋友们在公园里滑冰。
  - speaker: male
    en: On Saturdays, I clean the snow from our neighbour's door, because she is too old to do it.
    zh: 每周六，我帮邻居清扫门前的雪，因为她年纪太大，扫不动了。
  - speaker: male
    en: She always gives me a cup of hot chocolate.
    zh: 她总会给我一杯热巧克力。
  - speaker: male
    en: Last week, our teacher showed us a film about the Spring Festival.
    zh: 上周，老师给我们放了一部关于春节的影片。
  - speaker: male
    en: I tried to make dumplings that evening, but they all opened in the water. We had to call it soup!
    zh: 那天晚上我试着包饺子，可它们在水里全散开了。我们只好管它叫汤！
  - speaker: male
    en: Can you tell me how to make them? Please write back soon.
    zh: 你能告诉我怎么包吗？请早点回信。
questions:
  - stem: How many people are there in Leo's family?
    options:
      - Three.
      - Four.
      - Five.
    answerIndex: 2
    explanation: 利奥和“my parents and my two sisters”住在一起，加上他自己共五人。Four 漏算了利奥本人。
  - stem: How does Leo go to school in winter?
    options:
      - By bike.
      - On foot.
      - By bus.
    answerIndex: 2
    explanation: 他说“in winter I take a yellow school bus”。By bike 是夏天的方式。
  - stem: What does Leo do on Saturdays?
    options:
      - He watches a film.
      - He helps a neighbour.
      - He makes hot chocolate.
    answerIndex: 1
    explanation: 他说“On Saturdays, I clean the snow from our neighbour's door”。hot chocolate 是邻居给他的，不是他做的。
  - stem: Why did the family call the dumplings soup?
    options:
      - They had no meat in them.
      - They were much too small.
      - They broke in the water.
    answerIndex: 2
    explanation: 利奥说“they all opened in the water”，饺子煮散了。信里没有说饺子 too small。
  - stem: What does Leo want to learn from his friend?
    options:
      - How to cook a Chinese food.
      - How to skate on the ice.
      - How to write a Chinese letter.
    answerIndex: 0
    explanation: 他问“Can you tell me how to make them”，them 指饺子。skate 是他已经会的。
