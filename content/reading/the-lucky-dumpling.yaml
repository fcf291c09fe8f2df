title: The Lucky Dumpling
examType: 小升初
edition: 外研版
level: 1
year: 2027
premium: true
passage: |
  Sam is from England. This year, he spent the Spring Festival with Daming's family in Beijing.

  In the afternoon, everyone made dumplings. Grandma's dumplings looked like little boats. Sam's looked like stones. Grandma told him, "People used to hide a coin in one dumpling. We use a peanut because it is safer. If you find it, you will have a lucky year." She made that dumpling herself and gave it a tiny tail.

  At dinner, Sam ate ten dumplings, but he found nothing. He looked a little sad. Then Grandma looked carefully at the big plate and put one more into his bowl.

  "The peanut!" Sam shouted. "I'm so lucky!" Grandma just smiled and drank her tea.
questions:
  - stem: Where did Sam spend the Spring Festival?
    options:
      - In New York.
      - In London.
      - In Beijing.
      - In Shanghai.
    answerIndex: 2
    explanation: 第一段说“he spent the Spring Festival with Daming's family in Beijing”。Sam 来自英国，但并不是在英国过节，“In London”不对。
  - stem: What did Sam's dumplings look like?
    options:
      - Stones.
      - Boats.
      - Coins.
      - Peanuts.
    answerIndex: 0
    explanation: 第二段说“Sam's looked like stones”。像小船的是奶奶包的饺子，所以“Boats”不对。
  - stem: Why does the family use a peanut?
    options:
      - It tastes better.
      - It is safer.
      - It is easier to find.
      - It is cheaper.
    answerIndex: 1
    explanation: 奶奶说“We use a peanut because it is safer”。花生也许更好吃，但“It tastes better”不是文中给出的理由。
  - stem: How did Grandma probably find the lucky dumpling?
    options:
      - She looked for its tail.
      - She asked Daming.
      - She took the biggest one.
      - She opened every dumpling.
    answerIndex: 0
    explanation: 奶奶包的时候“gave it a tiny tail”，后来又仔细看盘子，可推知她是凭小尾巴认出来的。文中的 big 说的是盘子，“She took the biggest one”不对。
  - stem: Which word best describes Grandma?
    options:
      - Lazy.
      - Lucky.
      - Kind.
      - Careless.
    answerIndex: 2
    explanation: 看到 Sam 难过，奶奶“put one more into his bowl”，悄悄把好运送给他，说明她很慈爱。“Lucky”是 Sam 形容自己的词。
