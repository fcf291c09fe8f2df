title: Advice for a Worried Friend
examType: 中考
edition: 译林版
level: 3
year: 2027
premium: false
passage: |
  Dear Ms Young,

  My best friend Amy and I have done everything together since we were seven. This term she was chosen for the school volleyball team, and I wasn't. Now she trains three afternoons a week and has lunch with her teammates. When she won her first match, I said "Well done", but inside I felt terrible. Last week she invited me to watch her play, and I said I had a headache, which wasn't true. Since then we have hardly spoken. Am I a bad person? Have I lost her?

  Sandy

  Dear Sandy,

  No, you are not a bad person. A bad friend would not have worried about this or taken the trouble to write. Almost everyone feels jealous sometimes. You cannot always choose your feelings, but you can choose what to do next.

  First, look at the facts again. You believe that Amy is leaving you behind, yet she asked you to come to her match. Does that sound like someone who has forgotten you? She may be wondering right now why her best friend doesn't care about her big news.

  Next, tell her the truth, face to face if you can. Begin with "I" instead of "you". "I miss our lunches" opens a door, while "You never have time for me" shuts it.

  Finally, think about those three free afternoons. Is there something you have always wanted to try? Friends are like two trees. If they stand too close, neither gets enough light. With a little space, both grow taller, and their roots still meet underground.

  And do go to the next match. Shout as loudly as you can. You may find that the feeling follows the action.

  Ms Young
questions:
  - stem: Why didn't Sandy go to watch Amy play?
    options:
      - She had a terrible headache that day.
      - She was not invited.
      - She had to train that afternoon.
      - She felt bad about Amy's success.
    answerIndex: 3
    explanation: Amy 获胜时，Sandy“inside I felt terrible”，于是找借口不去。她承认头疼是假的，“She had a terrible headache that day”不对。
  - stem: What shows that Amy still cares about Sandy?
    options:
      - She left the volleyball team.
      - She invited Sandy to come and watch a match.
      - She wrote to Ms Young.
      - She has lunch with Sandy every day.
    answerIndex: 1
    explanation: 回信指出“she asked you to come to her match”。写信求助的是 Sandy，“She wrote to Ms Young”不对。
  - stem: Which sentence would Ms Young advise Sandy to say?
    options:
      - '"You should give up volleyball."'
      - '"You only like your teammates."'
      - '"Why are you always so busy?"'
      - '"I have felt lonely this term."'
    answerIndex: 3
    explanation: 她建议“Begin with "I" instead of "you"”，也就是说出自己的感受。“Why are you always so busy?”虽是问句，仍是在责怪对方。
  - stem: Why does Ms Young talk about two trees?
    options:
      - To warn that the friendship is over.
      - To explain why Amy is taller than Sandy.
      - To show that friends need room to grow.
      - To advise Sandy to spend more time outdoors.
    answerIndex: 2
    explanation: “With a little space, both grow taller”比喻朋友各有空间才能共同成长。树根仍然相连，“To warn that the friendship is over”不对。
  - stem: What is the main purpose of Ms Young's reply?
    options:
      - To help Sandy mend a friendship.
      - To tell Sandy to find a new best friend.
      - To help Sandy get into the team.
      - To blame Sandy for telling a lie.
    answerIndex: 0
    explanation: 回信建议“tell her the truth”并去看比赛，都是为了修复友谊。她一开头就说 Sandy 不是坏人，“To blame Sandy for telling a lie”不对。
