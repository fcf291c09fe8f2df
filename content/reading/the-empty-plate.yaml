title: The Empty Plate
examType: 中考
edition: 人教版
level: 3
year: 2027
premium: false
passage: |
  When Oliver came from England to stay with our family for a month, both sides prepared carefully. He learned to use chopsticks, and my grandmother planned a welcome dinner of ten dishes.

  That evening, Grandma filled his bowl, and Oliver ate everything in it. She looked worried and filled it again. He took a deep breath and finished that, too. After the third bowl, she hurried into the kitchen and started frying more eggs. By then, Oliver had turned rather pale.

  "Please help me," he whispered. "How do I make it stop?"

  "Why do you keep eating if you're full?" I asked.

  He explained that at his home, you were supposed to finish everything on your plate. Leaving food would tell the cook that you didn't like it. I burst out laughing. Grandma grew up in a village where an empty bowl meant that the guest was still hungry, and no good host would allow that. Each of them was trying so hard to be polite that neither could stop.

  When I told Grandma, she laughed until she had to sit down. Then I taught Oliver to say "I'm full, and it was delicious" in Chinese. Grandma, who hates waste as much as anyone, agreed to ask before filling his bowl. We had the eggs for breakfast.

  Oliver made plenty of other mistakes that month, and so did I when I visited him the next summer. But we had learned what to do. Books can list the customs of a country, but they cannot describe every family. When someone's behaviour seems strange, there is often a kind reason behind it, and the quickest way to find it is to ask.
questions:
  - stem: How did Oliver prepare for his visit?
    options:
      - He practised with chopsticks.
      - He took lessons in Chinese.
      - He learned to cook ten dishes.
      - He read about Grandma's village.
    answerIndex: 0
    explanation: 第一段说“He learned to use chopsticks”。十道菜是奶奶准备的，“He learned to cook ten dishes”不对。
  - stem: Why did Oliver keep eating?
    options:
      - He was waiting for the eggs.
      - He was hungry after his trip.
      - He wanted to make the writer laugh.
      - He didn't want Grandma to think he disliked it.
    answerIndex: 3
    explanation: 在他家，“Leaving food would tell the cook that you didn't like it”，他是怕失礼。他早就饱了，“He was hungry after his trip”不对。
  - stem: What did an empty bowl mean to Grandma?
    options:
      - The guest was ready to leave.
      - The guest needed more food.
      - The guest disliked the meal.
      - The guest was completely full.
    answerIndex: 1
    explanation: 在奶奶的家乡，“an empty bowl meant that the guest was still hungry”。“The guest was completely full”是 Oliver 的实际情况，却不是奶奶的理解。
  - stem: What did Grandma agree to do?
    options:
      - Learn a few English sentences.
      - Check with Oliver before serving more.
      - Give Oliver a smaller bowl.
      - Cook English food for the rest of the month.
    answerIndex: 1
    explanation: 文中说她“agreed to ask before filling his bowl”。学一句外语的是 Oliver，“Learn a few English sentences”不对。
  - stem: What advice does the writer give?
    options:
      - Follow your own customs wherever you go.
      - Trust books more than people.
      - Ask when you don't understand a custom.
      - Always leave some food in your bowl.
    answerIndex: 2
    explanation: 结尾说“the quickest way to find it is to ask”。各家习惯不同，而且奶奶也讨厌浪费，“Always leave some food in your bowl”不是作者的建议。
