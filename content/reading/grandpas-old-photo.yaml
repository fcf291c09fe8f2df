title: Grandpa's Old Photo
examType: 小升初
edition: 外研版
level: 1
year: 2027
premium: true
passage: |
  Yesterday, I found an old photo in a book. In it, a thin boy was standing by a river with two buckets. "Who is he?" I asked. "That's me, sixty years ago," said Grandpa.

  Life in his village was very different then. There was no running water, so he carried water home every morning. There weren't any buses, and he walked an hour to school. His family didn't have a TV. In the evening, they sat under a big tree and told stories.

  Now Grandpa lives with us in the city. He has a smartphone and takes the bus everywhere. "Life is easier today," he said, "but I miss those evenings."

  After dinner, I turned off the TV. "Grandpa," I said, "tell me a story."
questions:
  - stem: Who is the boy in the photo?
    options:
      - The writer's father.
      - The writer's grandpa.
      - The writer's classmate.
      - The writer's brother.
    answerIndex: 1
    explanation: 爷爷看着照片说“That's me, sixty years ago”。照片里虽是个男孩，却是六十年前拍的，不是“The writer's brother”。
  - stem: What did Grandpa do every morning as a boy?
    options:
      - He waited for a bus.
      - He told stories.
      - He carried water.
      - He swam in the river.
    answerIndex: 2
    explanation: 第二段说“he carried water home every morning”。讲故事是在晚上，“He told stories”时间不对。
  - stem: How did Grandpa go to school?
    options:
      - By bike.
      - On foot.
      - By boat.
      - By bus.
    answerIndex: 1
    explanation: 文中说“There weren't any buses, and he walked an hour to school”。“By bus”是爷爷现在的出行方式。
  - stem: Why did the writer turn off the TV?
    options:
      - To look for more old photos in the book.
      - To help Grandpa go to sleep a little earlier.
      - To give Grandpa an evening like the old ones.
      - To show Grandpa how to use his new smartphone.
    answerIndex: 2
    explanation: 爷爷说“I miss those evenings”，作者便关掉电视请他讲故事，让他重温从前的夜晚。作者接着要听故事，所以不是“To help Grandpa go to sleep a little earlier”。
  - stem: What is the passage mainly about?
    options:
      - Buses in the city.
      - How to take good photos.
      - A trip to a village.
      - Life then and now.
    answerIndex: 3
    explanation: 文章把“Life in his village was very different then”和爷爷现在的生活作对比。村子只出现在回忆里，没有人去旅行，“A trip to a village”不对。
