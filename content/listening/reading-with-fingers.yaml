title: Reading with Fingers
examType: 分班考
level: 4
year: 2027
premium: true
transcript:
  - speaker: male
    en: Have you ever noticed small dots on the buttons in a lift? They are there for blind people to read.
    zh: 你注意过电梯按钮上的小圆点吗？那是供盲人阅读的。
  - speaker: male
    en: This kind of writing is named after Louis Braille, who was born in France in eighteen oh nine.
    zh: 这种文字以路易·布莱叶的名字命名，他于 1809 年出生在法国。
  - speaker: male
    en: At the age of three, he hurt his eye with one of his father's tools, and by five he could not see at all.
    zh: 三岁时，他被父亲的一件工具伤到了眼睛，到五岁时就完全看不见了。
  - speaker: male
    en: When he was ten, he went to a school for blind children in Paris.
    zh: 十岁时，他进了巴黎的一所盲童学校。
  - speaker: male
    en: The school had a few books with large letters that students could feel, but they were heavy and very slow to read.
    zh: 学校有少量可以用手摸的大字书，但很笨重，读起来也非常慢。
  - speaker: male
    en: Then Louis learned about a way of writing with groups of up to twelve dots.
    zh: 后来，路易了解到一种每组最多用十二个点的书写方法。
  - speaker: male
    en: It was clever, but one finger could not feel so many dots at once.
    zh: 这种方法很巧妙，但一根手指没法一次摸清那么多点。
  - speaker: male
    en: Louis worked in his free time, often at night, to make it simpler.
    zh: 路易利用空闲时间，常常是在夜里，设法把它简化。
  - speaker: male
    en: By the age of fifteen, he had made a new system with no more than six dots for each letter.
    zh: 十五岁时，他已创造出一套新方法，每个字母最多只用六个点。
  - speaker: male
    en: He later became a teacher at the same school, and he was also a fine musician.
    zh: 他后来在这所学校当了老师，还是一位出色的音乐家。
  - speaker: male
    en: Today, people all over the world read with the idea of a schoolboy.
    zh: 今天，世界各地的人都在借助这个学生的创意阅读。
questions:
  - stem: How did Louis hurt his eye?
    options:
      - With a tool.
      - In a school game.
      - In a lift.
    answerIndex: 0
    explanation: 短文说“he hurt his eye with one of his father's tools”。lift 只是开头引出话题的例子。
  - stem: What was wrong with the school's books?
    options:
      - They were hard to use.
      - They had very small letters.
      - They were all about music.
    answerIndex: 0
    explanation: 那些书“were heavy and very slow to read”。书上的字很大，small letters 与原文相反。
  - stem: Why was Louis's system better?
    options:
      - It used brighter colours.
      - It used bigger paper.
      - It used fewer dots.
    answerIndex: 2
    explanation: 旧方法最多十二个点，他的方法“no more than six dots for each letter”。改进在于点数，短文没有提到 bigger paper。
  - stem: How old was Louis when he made his system?
    options:
      - '5.'
      - '10.'
      - '15.'
    answerIndex: 2
    explanation: 短文说“By the age of fifteen, he had made a new system”。10 是他入学的年龄。
  - stem: What is the passage mainly about?
    options:
      - A boy who helped blind people read.
      - A famous school for music in Paris.
      - A father who made tools for his son.
    answerIndex: 0
    explanation: 全文讲布莱叶怎样发明盲文，结尾说“people all over the world read with the idea of a schoolboy”。巴黎的学校是盲童学校，不是 school for music。
