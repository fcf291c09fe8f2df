title: The Paths People Choose
examType: 四级
level: 4
year: 2027
premium: false
transcript:
  - speaker: female
    en: Walk across almost any campus and you will notice narrow tracks of bare earth cutting through the grass.
    zh: 走过几乎任何一所校园，你都会注意到草地上有一条条踩秃的小径。
  - speaker: female
    en: Planners call them desire paths, because they show where people actually want to go, rather than where they are supposed to go.
    zh: 规划师称之为“愿望小径”，因为它们显示的是人们真正想走的路，而不是别人要他们走的路。
  - speaker: female
    en: They form surprisingly quickly. Once a few walkers have flattened the grass, others take the faint line as permission to follow.
    zh: 它们形成得出奇地快。只要几个人踩倒了草，其他人就会把这道浅痕当作可以跟着走的许可。
  - speaker: female
    en: The traditional response is to put up fences and warning signs, but people usually just create another track alongside.
    zh: 传统的对策是设围栏、立警示牌，但人们通常只是在旁边再踩出一条路。
  - speaker: female
    en: Some universities have taken the opposite approach. They watch where the tracks appear, and then lay permanent paths along them.
    zh: 有些大学反其道而行之：先观察小径出现在哪里，再沿着它们铺设正式的道路。
  - speaker: female
    en: In colder regions, planners can gather the same information from footprints after a fresh fall of snow.
    zh: 在较冷的地区，规划师可以从新雪后的脚印中获得同样的信息。
  - speaker: female
    en: Of course, not every shortcut deserves to be kept.
    zh: 当然，并非每条捷径都值得保留。
  - speaker: female
    en: In nature reserves, they can destroy rare plants and cause soil to wash away, so barriers there are entirely reasonable.
    zh: 在自然保护区，捷径会毁坏珍稀植物、造成水土流失，因此在那里设置障碍完全合理。
  - speaker: female
    en: The idea has now spread well beyond landscape design.
    zh: 如今，这一理念已远远超出了景观设计的范围。
  - speaker: female
    en: Software developers, for instance, study the unexpected ways in which customers use their products, and turn the most common ones into official features.
    zh: 例如，软件开发者会研究用户出人意料的使用方式，并把最常见的做成正式功能。
  - speaker: female
    en: The lesson is that when large numbers of people ignore a design, the fault may not lie with the people.
    zh: 由此可见，当很多人都不按设计行事时，问题未必出在人身上。
  - speaker: female
    en: Before correcting their behaviour, it is worth asking what that behaviour is telling us.
    zh: 在纠正他们的行为之前，不妨先问问这种行为告诉了我们什么。
questions:
  - stem: Why do desire paths form so quickly?
    options:
      - Campus grass is seldom properly cared for.
      - Official paths are often closed for repair.
      - A faint track encourages others to follow.
      - Students enjoy breaking university rules.
    answerIndex: 2
    explanation: 短文说“others take the faint line as permission to follow”。人们是跟着痕迹走，并不是 enjoy breaking 规则。
  - stem: What usually happens when fences are put up?
    options:
      - A new track appears nearby.
      - People return to the official path.
      - Walkers make formal complaints.
      - The grass recovers completely.
    answerIndex: 0
    explanation: 短文说“people usually just create another track alongside”。return to the official path 是设围栏的目的，却不是实际结果。
  - stem: How does snow help planners?
    options:
      - It keeps people off the grass.
      - It reveals walking routes.
      - It shows where drains are needed.
      - It protects the soil beneath.
    answerIndex: 1
    explanation: 规划师可以“gather the same information from footprints”，脚印显示了行走路线。soil 是谈保护区时提到的，与雪无关。
  - stem: Where does the speaker think barriers are justified?
    options:
      - Around sports fields.
      - On university campuses.
      - In nature reserves.
      - In colder regions.
    answerIndex: 2
    explanation: 短文说“In nature reserves”捷径会毁坏植物，所以“barriers there are entirely reasonable”。在 campuses 设围栏则被认为效果不佳。
  - stem: What is the main message of the passage?
    options:
      - Software is easier to improve than landscapes.
      - The shortest route is always the best choice.
      - Designers should learn from users' behaviour.
      - Public spaces require much stricter protection.
    answerIndex: 2
    explanation: 结尾说“it is worth asking what that behaviour is telling us”。短文指出并非每条捷径都该保留，always the best 过于绝对。
