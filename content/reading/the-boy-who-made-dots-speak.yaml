title: The Boy Who Made Dots Speak
examType: 分班考
edition: 外研版
level: 2
year: 2027
premium: false
passage: |
  Louis Braille was born in a small French village in 1809. When he was three, he hurt one eye with a tool in his father's workshop. By the age of five, he could not see at all.

  Louis was a bright boy, and at ten he went to a school for blind children in Paris. He was excited to hear that it had special books. But the books had large raised letters, and they were very heavy. Reading was so slow that he could forget the start of a sentence before he reached the end.

  Then Louis learned about a way of writing with raised dots. It was the idea of Charles Barbier, who was once a soldier. It used up to twelve dots for one sound, too many for a finger to feel at once. Louis decided to make it simpler. He worked on it in his free time, often late at night. At fifteen, he had the answer: no more than six dots for each letter.

  His classmates loved it. At last they could read quickly and write their own notes. Today, people all over the world use his dots, and we call them braille. Look at the buttons in a lift, and you may find them.
questions:
  - stem: When did Louis go to the school in Paris?
    options:
      - In 1809.
      - In 1812.
      - In 1819.
      - In 1824.
    answerIndex: 2
    explanation: 他生于 1809 年，“at ten he went to a school for blind children in Paris”，即 1819 年。“In 1824”是他十五岁发明盲文的时候。
  - stem: What was the problem with the school's books?
    options:
      - They were not in French.
      - Their letters were too small.
      - Their stories were too short.
      - They were slow to read.
    answerIndex: 3
    explanation: 第二段说“Reading was so slow”。那些书用的是 large raised letters，所以“Their letters were too small”与原文相反。
  - stem: Why did Louis use only six dots?
    options:
      - His classmates could only count to six.
      - Barbier asked him to do so.
      - Paper was very expensive then.
      - A finger could feel them all at once.
    answerIndex: 3
    explanation: 十二个点“too many for a finger to feel at once”，可推知减到六个是为了一次摸全。改进是 Louis 自己的决定，“Barbier asked him to do so”不对。
  - stem: What does the word "them" in the last sentence mean?
    options:
      - Louis's classmates.
      - Braille dots.
      - Heavy books.
      - Special tools.
    answerIndex: 1
    explanation: 前一句说“people all over the world use his dots”，电梯按钮上能找到的就是盲文点。“Louis's classmates”虽在同一段，却不可能出现在按钮上。
  - stem: What is the passage mainly about?
    options:
      - How to keep our eyes safe.
      - The life of a French soldier.
      - How braille was invented.
      - The oldest school in Paris.
    answerIndex: 2
    explanation: 全文讲 Louis 怎样发明了“we call them braille”的点字。眼睛受伤只是故事的起因，“How to keep our eyes safe”不是主题。
