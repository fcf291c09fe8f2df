title: Choosing an Internship
examType: 四级
level: 2
year: 2027
premium: false
transcript:
  - speaker: male
    en: Professor Adams, could you spare a moment? I've been offered two summer internships, and I can't make up my mind.
    zh: 亚当斯教授，能占用您一点时间吗？我拿到了两个暑期实习机会，拿不定主意。
  - speaker: female
    en: That's a pleasant problem to have. Tell me about them.
    zh: 这可是个幸福的烦恼。说说看。
  - speaker: male
    en: One is with an international advertising agency. The other is with a local company of twelve people that makes furniture from recycled wood.
    zh: 一个在国际广告公司。另一个在本地一家十二人的公司，用回收木材做家具。
  - speaker: female
    en: What would your duties be?
    zh: 你的职责分别是什么？
  - speaker: male
    en: At the agency, mostly entering survey data. At the small company, I'd run an entire online campaign myself.
    zh: 在广告公司主要是录入调查数据。在小公司，我要独立负责整个线上推广活动。
  - speaker: female
    en: You sound far more excited about the second. What's holding you back, the salary?
    zh: 听起来你对第二个兴奋得多。是什么让你犹豫，薪水吗？
  - speaker: male
    en: The pay is about the same. I'm just afraid that future employers won't recognise the name.
    zh: 报酬差不多。我只是担心将来的雇主没听说过这家公司。
  - speaker: female
    en: I spent eight years hiring graduates before I began teaching. A famous name caught my eye, but what won people the job was explaining a problem they had solved.
    zh: 我教书之前做了八年毕业生招聘。名气大的公司能吸引我的注意，但真正让人得到工作的，是讲清自己解决过的问题。
  - speaker: male
    en: So you'd choose the furniture company?
    zh: 所以您会选家具公司？
  - speaker: female
    en: On one condition. Make sure someone experienced will review your work, because responsibility without guidance teaches you very little.
    zh: 有一个条件。要确保有经验丰富的人审阅你的工作，因为只有责任没有指导，学不到多少东西。
  - speaker: male
    en: I didn't think to ask. I have to reply by Friday, so I'll phone the manager this afternoon.
    zh: 我没想到要问这个。我得在周五前答复，那我今天下午就给经理打电话。
  - speaker: female
    en: Good. Let me know what she says.
    zh: 好。把她的答复告诉我。
questions:
  - stem: Why does the man visit the professor?
    options:
      - To ask for a reference letter.
      - To discuss his survey results.
      - To seek advice on a decision.
      - To apply for a teaching post.
    answerIndex: 2
    explanation: 他说有两个实习机会，“I can't make up my mind”，是来征求意见的。survey 只是其中一份实习的工作内容。
  - stem: What would he mainly do at the agency?
    options:
      - Enter data.
      - Design furniture.
      - Interview graduates.
      - Run a campaign.
    answerIndex: 0
    explanation: 他说“At the agency, mostly entering survey data”。Run a campaign 是在小公司要做的事。
  - stem: What worries him about the small company?
    options:
      - It may soon close down.
      - It offers a lower salary.
      - It is far from the campus.
      - It is not well known.
    answerIndex: 3
    explanation: 他担心“future employers won't recognise the name”。两边报酬差不多，lower salary 不对。
  - stem: What mattered most to the professor when she hired graduates?
    options:
      - Their willingness to work long hours.
      - The reputation of their past employers.
      - Their experience of solving problems.
      - Their grades in university courses.
    answerIndex: 2
    explanation: 她说“what won people the job was explaining a problem they had solved”。公司的 reputation 只能引起注意，不起决定作用。
  - stem: What will the man ask the manager about?
    options:
      - Whether he can work from home.
      - Whether the pay can be raised.
      - Whether he will receive guidance.
      - Whether he can reply after Friday.
    answerIndex: 2
    explanation: 教授提醒“Make sure someone experienced will review your work”，他说没想到要问，随即决定打电话。Friday 是答复期限，他没有要求延期。
