title: Breakfast for Mum
examType: 小升初
edition: 人教版
level: 1
year: 2027
premium: false
passage: |
  Last Sunday was Mum's birthday. My brother John and I got up at six to make breakfast for her.

  John made a sandwich with eggs and chicken. I made a fruit salad with apples and bananas. Mum likes sweet things, so I put two big spoons of sugar on it.

  We took the breakfast to her bedroom. Mum tried the salad first. Her eyes opened wide, and she drank a whole glass of water. I tried some, too. Oh no! It was salty! The sugar and the salt were in two white boxes, and they looked the same.

  Mum laughed and said, "I will never forget this birthday." That afternoon, I wrote a name on each box.
questions:
  - stem: Why did the children get up early?
    options:
      - To make breakfast.
      - To clean the bedroom.
      - To buy a birthday cake.
      - To go to school.
    answerIndex: 0
    explanation: 第一段说“got up at six to make breakfast for her”。虽然是妈妈的生日，但文中没有买蛋糕的事，“To buy a birthday cake”不对。
  - stem: What was in John's sandwich?
    options:
      - Apples and bananas.
      - Eggs and chicken.
      - Beef and onions.
      - Eggs and tomatoes.
    answerIndex: 1
    explanation: 第二段说“John made a sandwich with eggs and chicken”。“Apples and bananas”是作者做水果沙拉用的。
  - stem: Why did Mum drink a whole glass of water?
    options:
      - The salad was too sweet.
      - The sandwich was too dry.
      - The room was very hot.
      - The salad had a lot of salt on it.
    answerIndex: 3
    explanation: 作者尝过后发现“It was salty”，原来把盐当成了糖。作者只是以为自己放了糖，所以“The salad was too sweet”不对。
  - stem: Why did the writer write on the boxes?
    options:
      - To tell the sugar from the salt.
      - To show who made the fruit salad.
      - To say happy birthday to Mum.
      - To give them to John.
    answerIndex: 0
    explanation: 两个盒子“looked the same”，写上名称就能分清糖和盐。盒子不是生日礼物，“To say happy birthday to Mum”不对。
  - stem: What is the story mainly about?
    options:
      - A big party with friends.
      - A healthy way to eat.
      - A funny mistake in the kitchen.
      - A fight between two children.
    answerIndex: 2
    explanation: 全文讲作者错把盐当糖，最后“Mum laughed”，是一次好笑的失误。文中虽有水果沙拉，却没有谈健康饮食，“A healthy way to eat”不对。
