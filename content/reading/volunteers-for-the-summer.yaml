title: Volunteers for the Summer
examType: 中考
edition: 人教版
level: 3
year: 2027
premium: false
passage: |
  Would you like to do something meaningful this summer? Riverside Community Centre is looking for student volunteers. All programmes run from 10 July to 20 August.

  Story Friends (age 12 and over): Read picture books to children aged four to six in the town library. You don't need a perfect voice, but you must be patient and ready to read the same story five times! Tuesdays and Thursdays, 9:30 to 11:00 a.m.

  Phone Teachers (age 13 and over): Many older people would like to book a doctor's visit or send photos by phone, but have no one to show them how. You will work with the same learner each week. Speaking the local dialect is helpful but not necessary. Wednesdays, 2:00 to 4:00 p.m.

  River Guards (age 14 and over): Pick up litter along the river path and record what you find. Your records will help the town decide where to put new bins. Gloves and tools are provided, but please wear strong shoes. Saturdays, 7:30 to 9:30 a.m. There is no activity on rainy days.

  Animal Helpers (age 15 and over): Feed and brush homeless cats and dogs, and take photos to help them find new families. Sundays, 3:00 to 5:00 p.m.

  How to join: Get a form from the front desk and return it by 30 June, signed by a parent. All volunteers must attend a safety class on 8 July. Please choose only one programme. We would rather see you every week in one place than now and then in three, because the people and animals you help will be waiting for you. Everyone who completes ten hours will receive a certificate.
questions:
  - stem: Li Hua is 14 and is free only at weekends. Which programme can he join?
    options:
      - Story Friends.
      - Phone Teachers.
      - River Guards.
      - Animal Helpers.
    answerIndex: 2
    explanation: River Guards 要求“age 14 and over”，时间在周六，正合适。“Animal Helpers”虽在周日，但要年满十五岁。
  - stem: Why do River Guards record the litter?
    options:
      - To help the town choose places for bins.
      - To win a prize from the town.
      - To count their working hours.
      - To find out who dropped it there.
    answerIndex: 0
    explanation: 文中说“Your records will help the town decide where to put new bins”。记录不是为了追查个人，“To find out who dropped it there”不对。
  - stem: What must every volunteer do?
    options:
      - Speak the local dialect.
      - Bring gloves and tools.
      - Return the form on 8 July.
      - Take a safety class.
    answerIndex: 3
    explanation: 末段说“All volunteers must attend a safety class on 8 July”。报名表须在 6 月 30 日前交回，“Return the form on 8 July”混淆了两个日期。
  - stem: How many weeks does a Phone Teacher need to earn a certificate?
    options:
      - Three.
      - Four.
      - Five.
      - Ten.
    answerIndex: 2
    explanation: 该项目每周“2:00 to 4:00 p.m.”，共两小时，而证书要求“completes ten hours”，所以需要五周。“Ten”是小时数，不是周数。
  - stem: What does the centre value most in its volunteers?
    options:
      - Coming regularly.
      - Trying many programmes.
      - Having special skills.
      - Getting good marks.
    answerIndex: 0
    explanation: 末段说“We would rather see you every week in one place”，可见最看重坚持到场。通知要求只选一个项目，“Trying many programmes”正好相反。
