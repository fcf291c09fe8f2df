title: Dad's Night Job
examType: 分班考
edition: 北师大版
level: 2
year: 2027
premium: false
passage: |
  For Jobs Week, we each had to give a talk about a parent's work. My friend's mother is a pilot, and another friend's father is a doctor. My dad works for the underground, but he doesn't even drive the trains. I only knew that he left home at ten at night and slept all morning. What could I say?

  "Ask me some questions," said Dad, and he showed me photos on his phone.

  After the last train stops, his team walks into the tunnels with lights and tools. They check six kilometres of track every night, one step at a time. They look for cracks as thin as a hair. Dad also taps the metal parts with a small hammer. A loose one sounds different, and he can hear it at once. They must finish by half past four, an hour before the first train.

  "Does anyone ever thank you?" I asked. He laughed. "If we do our job well, nobody thinks about us at all."

  On Friday, I began my talk with a question: "Who came to school by underground today?" Nineteen hands went up. "You all got here safely," I said, "and I'd like to tell you why."
questions:
  - stem: How did the writer feel about the talk at first?
    options:
      - Proud.
      - Excited.
      - Angry.
      - Worried.
    answerIndex: 3
    explanation: 作者对爸爸的工作了解很少，发愁地问“What could I say?”。“Proud”是了解之后的感受，不是起初的。
  - stem: What is Dad's job?
    options:
      - Checking the tracks.
      - Driving the night trains.
      - Taking photos of tunnels.
      - Selling train tickets.
    answerIndex: 0
    explanation: 第三段说“They check six kilometres of track every night”。第一段已说明他不开车，“Driving the night trains”不对。
  - stem: Why does Dad use a small hammer?
    options:
      - To break stones on the track.
      - To call the rest of his team.
      - To make the cracks wider.
      - To find loose parts by their sound.
    answerIndex: 3
    explanation: 文中说“A loose one sounds different, and he can hear it at once”。敲击是为了检查，不是发信号，“To call the rest of his team”不对。
  - stem: When does the first train run?
    options:
      - At 3:30.
      - At 4:30.
      - At 5:30.
      - At 6:30.
    answerIndex: 2
    explanation: 他们必须“finish by half past four, an hour before the first train”，所以首班车是 5:30。“At 4:30”是收工的时间。
  - stem: What does the story tell us?
    options:
      - Children should do their parents' jobs.
      - Unseen work can be very important.
      - Night work is bad for people's health.
      - The underground is faster than the bus.
    answerIndex: 1
    explanation: 爸爸说“nobody thinks about us at all”，可大家的安全正是靠他们，说明看不见的工作也很重要。文中没有讨论健康，“Night work is bad for people's health”不对。
