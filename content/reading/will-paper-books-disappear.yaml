title: Will Paper Books Disappear?
examType: 中考
edition: 外研版
level: 3
year: 2027
premium: true
passage: |
  When electronic books became popular, many people predicted that paper books would soon be found only in museums. It was easy to see why. One light device can hold thousands of titles. A reader in a mountain village can get a new book in seconds, and people with poor eyesight can make the words as large as they like.

  Yet the prediction has not come true. In many countries, printed books still sell far better than e-books. Is this just habit, or does paper have real advantages?

  Researchers have compared the two in dozens of studies. When people read stories for fun, they seem to understand about the same amount either way. But when they read texts full of information, especially with limited time, those using paper usually do a little better.

  There are several possible reasons. First, we are used to moving quickly through messages on screens, and we may carry that speed into serious reading without noticing. Second, a paper book gives the mind a kind of map. You may remember that a fact was at the top of a left-hand page, near the middle of the book. On a page that keeps rolling, facts have no fixed home. Finally, a paper book never interrupts you with a message from a friend.

  This does not mean we should give up screens. Screen readers can help themselves by turning off messages, slowing down and stopping now and then to sum up what they have read.

  New inventions do not always kill old ones. Lifts have been with us for over 150 years, and buildings still have stairs. Perhaps the useful question is not which kind of book will win, but which is right for the job in front of you.
questions:
  - stem: Which advantage of e-books is mentioned in Paragraph 1?
    options:
      - They are free in most museums.
      - They are better for children's eyesight.
      - They never need electricity.
      - The size of the words can be changed.
    answerIndex: 3
    explanation: 第一段说视力不好的人“can make the words as large as they like”。能放大字体不等于保护视力，“They are better for children's eyesight”不对。
  - stem: According to the studies, when is paper most likely to help?
    options:
      - When looking for a new book to buy.
      - When checking a message from a friend.
      - When reading a science text in a timed test.
      - When enjoying a long story during the holidays.
    answerIndex: 2
    explanation: 纸质阅读的优势出现在“texts full of information, especially with limited time”。读故事消遣时两者差不多，“When enjoying a long story during the holidays”不对。
  - stem: What does "facts have no fixed home" mean?
    options:
      - They are often untrue when they appear online.
      - They do not stay in one place on the screen.
      - They are shared among many readers.
      - They cannot be saved on a device.
    answerIndex: 1
    explanation: 这句话的前提是“On a page that keeps rolling”，指内容随滚动改变位置，难以凭位置记忆。文中没有讨论真假，“They are often untrue when they appear online”不对。
  - stem: Why does the writer mention lifts and stairs?
    options:
      - To show that old and new can exist together.
      - To explain how libraries are designed.
      - To prove that new inventions are unsafe.
      - To suggest that readers should take more exercise.
    answerIndex: 0
    explanation: 这个例子用来说明“New inventions do not always kill old ones”。楼梯只是类比纸质书，与锻炼无关，“To suggest that readers should take more exercise”不对。
  - stem: What is the writer's opinion?
    options:
      - Paper books will soon disappear.
      - Each kind of book is useful in different situations.
      - Students should give up screens.
      - People buy paper books only out of habit.
    answerIndex: 1
    explanation: 结尾建议看“which is right for the job in front of you”，即各有所长。作者明确说不必放弃屏幕，“Students should give up screens”不对。
