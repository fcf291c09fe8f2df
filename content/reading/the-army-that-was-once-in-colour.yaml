title: The Army That Was Once in Colour
examType: 中考
edition: 外研版
level: 3
year: 2027
premium: false
passage: |
  In the spring of 1974, some farmers near Xi'an were digging a well when they hit something hard. They had hoped for water. What they found was one of the wonders of the world: the Terracotta Army, made for China's first emperor more than 2,200 years ago.

  Today, millions of visitors come to see the rows of life-size soldiers. Most go home believing that the army has always been grey and brown. In fact, the soldiers were once brightly painted, with black hair, pink faces and clothes of red, green, blue and purple.

  So where did the colour go? Before painting, the ancient workers covered each figure with lacquer, a natural material that comes from trees. Fire and floods destroyed much of the paint long ago, but some survived in the wet earth. When the soldiers were dug up, however, the lacquer met dry air. Within minutes it began to curl and fall off, taking the paint with it. Early researchers could only watch.

  Scientists from China and Germany spent years looking for an answer. Now, when a painted piece is found, it is kept wet and treated with a special liquid that helps hold the colour in place. Even the earth around it is saved, as it may carry some of the paint. The work is so slow that cleaning an area the size of a hand can take days.

  There are thought to be about 8,000 figures, and most are still underground. Visitors often ask why they are not all dug up at once. The answer is that the future may bring better methods. The soldiers have waited for twenty-two centuries, and they can wait a little longer.
questions:
  - stem: Why were the farmers digging in 1974?
    options:
      - To plant fruit trees.
      - To look for treasure.
      - To build a museum.
      - To get water.
    answerIndex: 3
    explanation: 第一段说他们在挖井，“They had hoped for water”。发现兵马俑纯属意外，“To look for treasure”不对。
  - stem: What do most visitors wrongly believe?
    options:
      - The soldiers were never colourful.
      - The army was made for an emperor.
      - The army is over 2,000 years old.
      - The soldiers are as big as real men.
    answerIndex: 0
    explanation: 第二段说“Most go home believing that the army has always been grey and brown”，随后用 In fact 纠正。“The soldiers are as big as real men”是事实，不是误解。
  - stem: What made the paint fall off after the soldiers were dug up?
    options:
      - A special liquid.
      - Wet earth.
      - Dry air.
      - A big fire.
    answerIndex: 2
    explanation: 第三段说“the lacquer met dry air”，几分钟内就卷曲脱落。“A big fire”造成的破坏发生在很久以前，不是出土之后。
  - stem: What does the writer mean by "they can wait a little longer"?
    options:
      - It is wise not to dig them all up in a hurry.
      - Scientists have lost interest in them.
      - Visitors must stand in long lines.
      - The soldiers are too heavy to move.
    answerIndex: 0
    explanation: 前一句说“the future may bring better methods”，暂不发掘是为了更好地保护。they 指兵马俑而非游客，“Visitors must stand in long lines”不对。
  - stem: What is the passage mainly about?
    options:
      - The best ways for visitors to travel to Xi'an.
      - The life and battles of China's first emperor.
      - The loss and protection of the army's colours.
      - The materials that ancient workers got from trees.
    answerIndex: 2
    explanation: 文章围绕“where did the colour go?”讲颜色为何消失、如今怎样保护。秦始皇只在开头提到一次，“The life and battles of China's first emperor”不是主题。
