title: Home Alone for Two Days
examType: 中考
edition: 外研版
level: 3
year: 2027
premium: true
passage: |
  "I'm fifteen," I told my parents. "I can look after myself. Anyway, there's hardly anything to do in this house." They had to visit my grandfather in hospital for the weekend. Mum and Dad looked at each other, asked our neighbour Mrs Liu to keep an eye on me, and left on Saturday morning.

  The first few hours were wonderful. I played music loudly and ate biscuits for lunch. At six, I felt hungry and walked into the kitchen, half expecting dinner to be there as usual. I decided to cook rice, but I didn't know how much water to add. The result was something between soup and glue.

  On Sunday, I noticed other strange things. My cup was still where I had left it. The rubbish had not disappeared, and it was beginning to smell. The plants on the balcony were hanging their heads. Worst of all, my school uniform, which always appeared clean on my bed on Sunday evenings, was lying in a dirty ball on the floor.

  I had always thought of our home as a machine that ran by itself. Now I understood that the machine had two engines, and both of them were two hundred kilometres away.

  I knocked on Mrs Liu's door. She offered to do everything for me, but I asked her to teach me instead. By evening, I had washed my uniform, taken out the rubbish and made a simple dish of eggs and tomatoes.

  My parents came home at eight, looking tired. Mum stared at the three bowls on the table. "Was there much to do?" Dad asked with a smile.

  "Quite a lot," I said. "From now on, Sundays are mine."
questions:
  - stem: Why did the writer's parents go away?
    options:
      - To take a short holiday in the country.
      - To help Mrs Liu.
      - To test the writer.
      - To see a family member in hospital.
    answerIndex: 3
    explanation: 第一段说“They had to visit my grandfather in hospital”。独自在家虽然成了一次考验，但“To test the writer”不是父母出门的目的。
  - stem: What went wrong on Saturday evening?
    options:
      - The music woke a neighbour.
      - The biscuits were all gone.
      - The soup was too salty.
      - The rice was cooked with too much water.
    answerIndex: 3
    explanation: 作者不知道加多少水，“The result was something between soup and glue”。soup 只是形容米饭煮成的样子，“The soup was too salty”不对。
  - stem: What do the "two engines" in Paragraph 4 refer to?
    options:
      - The writer's two hands.
      - Two machines in the kitchen.
      - The writer's parents.
      - Mrs Liu and Grandfather.
    answerIndex: 2
    explanation: “both of them were two hundred kilometres away”指外出的爸爸妈妈，是他们让家正常运转。这是比喻，不是真的“Two machines in the kitchen”。
  - stem: What did the writer ask Mrs Liu to do?
    options:
      - Wash the dirty school uniform.
      - Call Mum and Dad.
      - Explain how to do the housework.
      - Cook dinner for the whole family.
    answerIndex: 2
    explanation: 文中说“She offered to do everything for me, but I asked her to teach me instead”。校服是作者自己洗的，“Wash the dirty school uniform”不对。
  - stem: What does "Sundays are mine" show?
    options:
      - The writer will share the work at home.
      - The writer plans to visit Mrs Liu more.
      - The writer needs a day of rest each week.
      - The writer wants to be alone every Sunday.
    answerIndex: 0
    explanation: 作者承认家务“Quite a lot”，接着表示以后周日的家务自己包了。mine 指责任归我，不是想独处，“The writer wants to be alone every Sunday”不对。
