title: A Garden on the Roof
examType: 小升初
edition: 人教版
level: 1
year: 2027
premium: false
passage: |
  Our school is in a busy city. There was no room for a garden, so last spring we made one on the roof.

  Each class has a big box of soil. Our class grows tomatoes and beans. We water them every morning before class. In May, some birds came and ate our young beans. Amy had an idea. She put an old coat and a hat on a tall stick. The birds thought it was a man and flew away!

  In June, we picked forty tomatoes and took them to the school kitchen. The cook made soup for us. I didn't like tomatoes before, but that day I had two bowls. Now the roof is my favourite place.
questions:
  - stem: Why is the garden on the roof?
    options:
      - There was no other place for it.
      - Birds can't get there.
      - It is near the kitchen.
      - The roof gets more rain in spring.
    answerIndex: 0
    explanation: 第一段说“There was no room for a garden, so last spring we made one on the roof”，room 在这里指“空间”。“Birds can't get there”不对，小鸟后来就飞来吃了豆苗。
  - stem: When do the children water the plants?
    options:
      - Before class.
      - At weekends.
      - After lunch.
      - After school.
    answerIndex: 0
    explanation: 第二段说“We water them every morning before class”，是每天早上上课前浇水。“After school”虽是常见的活动时间，但文中没有提到。
  - stem: Why did Amy put a coat and a hat on a stick?
    options:
      - To dry them in the sun.
      - To keep the birds away from the beans.
      - To make the cook laugh.
      - To keep the young beans warm.
    answerIndex: 1
    explanation: 小鸟吃了豆苗，Amy 才想出这个办法，结果“The birds thought it was a man and flew away”。外套是用来做假人的，不是给豆苗保暖，所以“To keep the young beans warm”不对。
  - stem: How many tomatoes did the class pick in June?
    options:
      - Two.
      - Four.
      - Fourteen.
      - Forty.
    answerIndex: 3
    explanation: 第三段说“we picked forty tomatoes”，是四十个。“Fourteen”是十四，拼写相近；“Two”是作者喝汤的碗数。
  - stem: What can we learn about the writer?
    options:
      - The writer cooked the soup.
      - The writer lives on a farm.
      - The writer likes tomatoes now.
      - The writer is afraid of high places.
    answerIndex: 2
    explanation: 由“I didn't like tomatoes before, but that day I had two bowls”可推知作者现在喜欢番茄了。汤是厨师做的，“The writer cooked the soup”不对。
