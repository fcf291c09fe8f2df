title: Can Colours Change Your Mind?
examType: 中考
edition: 译林版
level: 3
year: 2027
premium: false
passage: |
  You may have read that blue makes you calm, yellow makes you clever and red helps you win. Such ideas are all over the Internet. But how much of this is true?

  Our class decided to test one of them: that colour changes how things taste. We made a large bottle of weak apple juice and divided it into three parts. Using food colouring with no taste, we turned one part red and another green, and left the third as it was. Then we invited sixty students from other classes to try all three and describe them. We did not tell them what we had done.

  The results amazed us. Thirty-nine students said the red drink was the sweetest, and several were sure it was made from strawberries. The green one was often described as sour. Only six noticed that the drinks were the same.

  Our teacher, however, was not satisfied. "How do you know that the colouring really has no taste?" she asked. So we ran the test again with new students, and this time we covered their eyes. Now most of them could find no difference at all.

  Why does this happen? Since early childhood, we have seen fruit turn from green to red as it becomes sweet. The brain learns the pattern and makes a guess before the tongue has done its job. Food companies know this well, which is why they choose the colours of their products so carefully.

  Our experiment does not prove that a yellow bedroom will improve your maths. That would need a different test. What it does show is that our eyes can fool us, and that the best thing to do with an interesting idea is to check it.
questions:
  - stem: How were the three drinks different?
    options:
      - In colour.
      - In sweetness.
      - In the fruit used.
      - In temperature.
    answerIndex: 0
    explanation: 三份饮料来自同一瓶，只是“turned one part red and another green”。“In sweetness”只是品尝者的错觉。
  - stem: How many students in the first test realised that the drinks were the same?
    options:
      - Three.
      - Six.
      - Thirty-nine.
      - Sixty.
    answerIndex: 1
    explanation: 第三段说“Only six noticed that the drinks were the same”。“Thirty-nine”是认为红色饮料最甜的人数。
  - stem: Why did the class do the test a second time?
    options:
      - To see if strawberries would work better.
      - To give the first students another chance.
      - To make sure the colouring had no taste.
      - To find out which juice sold the best.
    answerIndex: 2
    explanation: 老师问“How do you know that the colouring really has no taste?”，于是他们让人蒙眼再试。第二次换了新同学，“To give the first students another chance”不对。
  - stem: Why do people expect a red drink to be sweet?
    options:
      - They have learned that fruit turns red as it gets sweet.
      - Red food always has more sugar.
      - They have read about it online.
      - The tongue works faster than the brain.
    answerIndex: 0
    explanation: 文中说“we have seen fruit turn from green to red as it becomes sweet”。是大脑先于舌头作出猜测，“The tongue works faster than the brain”说反了。
  - stem: Which statement would the writer agree with?
    options:
      - Everything on the Internet is false.
      - Ideas should be tested before we trust them.
      - A yellow room helps students do better at maths.
      - One experiment can answer every question.
    answerIndex: 1
    explanation: 结尾说“the best thing to do with an interesting idea is to check it”。作者明说实验不能证明黄色房间的作用，“A yellow room helps students do better at maths”不对。
