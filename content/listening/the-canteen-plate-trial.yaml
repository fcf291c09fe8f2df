title: The Canteen Plate Trial
examType: 四级
level: 3
year: 2027
premium: true
transcript:
  - speaker: male
    en: A university canteen has cut its food waste by a third, thanks to an experiment designed by its own students.
    zh: 得益于本校学生设计的一项实验，一所大学的食堂把食物浪费减少了三分之一。
  - speaker: male
    en: The team first put up posters about the environmental cost of waste, but these made almost no difference.
    zh: 团队先是张贴海报，宣传浪费的环境代价，但几乎没有效果。
  - speaker: male
    en: Interviews then revealed that diners took too much because they did not want to queue a second time.
    zh: 随后的访谈显示，就餐者拿得太多，是因为不想再排一次队。
  - speaker: male
    en: So the canteen introduced smaller plates, together with a fast lane for anyone who wanted a free second helping.
    zh: 于是食堂换用了较小的盘子，并为想免费添饭菜的人开设了快速通道。
  - speaker: male
    en: Managers had predicted a flood of complaints, yet they received only four in the whole term.
    zh: 管理人员原以为投诉会蜂拥而至，结果整个学期只收到四起。
  - speaker: male
    en: The money saved is being spent on fresh fruit at breakfast.
    zh: 省下的钱正用于在早餐时供应新鲜水果。
  - speaker: male
    en: The team's leader says that people often know what is right, and simply need it to be convenient.
    zh: 团队负责人说，人们往往知道怎样做是对的，只是需要这样做足够方便。
questions:
  - stem: By how much has the canteen reduced its food waste?
    options:
      - A tenth.
      - A quarter.
      - A third.
      - A half.
    answerIndex: 2
    explanation: 首句说“cut its food waste by a third”。four 是投诉的数量，不要因此联想到 A quarter。
  - stem: What does the report say about the posters?
    options:
      - They had little effect.
      - They caused complaints.
      - They attracted volunteers.
      - They cost too much to print.
    answerIndex: 0
    explanation: 报道说海报“made almost no difference”。cost 指浪费的环境代价，不是海报的印刷费。
  - stem: Why did diners take too much food?
    options:
      - To share it with their friends.
      - To avoid lining up again.
      - To get value for their money.
      - To try a variety of dishes.
    answerIndex: 1
    explanation: 访谈显示“they did not want to queue a second time”。value for their money 看似合理，但报道没有提到。
  - stem: How are the savings being used?
    options:
      - To buy larger plates.
      - To provide fruit.
      - To reward the team.
      - To lower meal prices.
    answerIndex: 1
    explanation: 报道说“The money saved is being spent on fresh fruit at breakfast”。食堂换的是小盘子，larger plates 与原文相反。
  - stem: What does the team's leader suggest?
    options:
      - Good behaviour should be made easy.
      - People need more facts about waste.
      - Those who waste should be fined.
      - Students should manage canteens.
    answerIndex: 0
    explanation: 负责人说人们“simply need it to be convenient”。他认为人们已经知道对错，不缺 more facts。
