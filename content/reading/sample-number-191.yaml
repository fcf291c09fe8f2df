title: Sample Number 191
examType: 中考
edition: 北师大版
level: 3
year: 2027
premium: false
passage: |
  In 1969, a 38-year-old researcher in Beijing was given a task that had defeated scientists around the world. Her name was Tu Youyou, and her job was to find a new medicine for malaria, a disease carried by mosquitoes. The old medicines were no longer working well, and huge numbers of people were dying.

  Tu had studied both modern and traditional Chinese medicine. She read ancient books, visited experienced doctors and collected over 2,000 recipes. Her team tested one plant after another. A common herb called qinghao seemed hopeful at first, but the results could not be repeated.

  Instead of giving up, Tu went back to the books. In one written by Ge Hong about 1,600 years earlier, a single sentence caught her eye. It told the reader to put qinghao in water, press out the juice and drink it. Most Chinese herbs are boiled, so why did Ge Hong say nothing about boiling? Suddenly she realised that heat might be destroying the useful part of the plant.

  The team changed to a method that worked at a low temperature. In October 1971, sample number 191 proved completely successful in tests on mice. But was it safe for humans? To save time, Tu and two workmates volunteered to take it first, under the care of doctors. Only then was it given to patients.

  The medicine that came from this work, qinghaosu, has since saved millions of lives, especially in Africa. In 2015, Tu received a Nobel Prize. She said that the honour belonged to her whole team, too, and called the discovery a gift from traditional Chinese medicine to the world.
questions:
  - stem: Why was a new medicine for malaria needed?
    options:
      - The old ones were losing their effect.
      - Qinghao had become hard to find.
      - The disease had just been discovered.
      - The old ones were too expensive to make.
    answerIndex: 0
    explanation: 第一段说“The old medicines were no longer working well”。文中没有谈价格，“The old ones were too expensive to make”没有依据。
  - stem: What did Tu notice about Ge Hong's sentence?
    options:
      - It named a new kind of plant.
      - It described tests on mice.
      - It warned against drinking juice.
      - It did not tell readers to boil the plant.
    answerIndex: 3
    explanation: 她发问“why did Ge Hong say nothing about boiling?”，由此想到高温的问题。青蒿此前已经试过，“It named a new kind of plant”不对。
  - stem: Which shows the right order? ① Tu took the medicine herself. ② Tu collected old recipes. ③ Sample 191 worked on mice. ④ The team used a low temperature.
    options:
      - ④③②①
      - ④②①③
      - ②③④①
      - ②④③①
    answerIndex: 3
    explanation: 她先“collected over 2,000 recipes”，再改用低温方法，随后 191 号样品在小鼠身上成功，最后亲自试药。“②③④①”把成功放在了改进方法之前。
  - stem: What do Tu's words about the prize show?
    options:
      - She is disappointed.
      - She is modest.
      - She is humorous.
      - She is impatient.
    answerIndex: 1
    explanation: 她说“the honour belonged to her whole team”，不独揽功劳，体现了谦虚。她称这项发现是礼物，并无不满，“She is disappointed”不对。
  - stem: What is the passage mainly about?
    options:
      - How mosquitoes spread a serious disease.
      - Why Chinese herbs should be boiled.
      - How a life-saving medicine was found.
      - Why Ge Hong wrote his famous book.
    answerIndex: 2
    explanation: 全文按时间顺序讲述“find a new medicine for malaria”的过程。蚊子只在介绍疟疾时提了一句，“How mosquitoes spread a serious disease”不是主题。
