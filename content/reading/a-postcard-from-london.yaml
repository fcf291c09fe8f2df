title: A Postcard from London
examType: 小升初
edition: 外研版
level: 1
year: 2027
premium: false
passage: |
  Dear Daming,

  Hello from London! We arrived on Monday, and we are staying with my aunt.

  On Tuesday, we took a boat on the River Thames and saw Tower Bridge. We were lucky. A tall ship came, and the bridge opened in the middle to let it through! Yesterday, we went on the London Eye. It is a very big wheel. From the top, the red buses looked like toys. Dad didn't see them. He closed his eyes and held my hand all the way.

  It rains a little every day, so I always carry an umbrella. Tomorrow we are going to the British Museum. I have a small red bus for you. See you next week!

  Love,
  Lingling
questions:
  - stem: Who is Lingling staying with?
    options:
      - Her uncle.
      - Her pen friend.
      - Her aunt.
      - Her grandma.
    answerIndex: 2
    explanation: 开头说“we are staying with my aunt”。明信片里没有提到笔友，不能凭想象选“Her pen friend”。
  - stem: Why does Lingling say they were lucky?
    options:
      - They had sunny weather all week.
      - They got free tickets.
      - They went on a tall ship.
      - They saw the bridge open for a tall ship.
    answerIndex: 3
    explanation: “We were lucky”后面紧接着说“the bridge opened in the middle”。高高的大船只是从桥下经过，他们并没有上去，“They went on a tall ship”不对。
  - stem: How did Dad probably feel on the London Eye?
    options:
      - Afraid.
      - Hungry.
      - Angry.
      - Sleepy.
    answerIndex: 0
    explanation: 在高处爸爸“closed his eyes and held my hand all the way”，可推知他害怕。闭眼的同时还一直抓着女儿的手，所以不是“Sleepy”。
  - stem: What is Lingling going to do tomorrow?
    options:
      - Buy an umbrella.
      - Fly back home.
      - Take a boat trip.
      - Visit a museum.
    answerIndex: 3
    explanation: 文中说“Tomorrow we are going to the British Museum”。“Take a boat trip”是星期二已经做过的事。
  - stem: What is the postcard mainly about?
    options:
      - London's weather.
      - Lingling's holiday.
      - Daming's new toy bus.
      - The life of Lingling's aunt.
    answerIndex: 1
    explanation: 从“Hello from London”起，全文都在讲玲玲的伦敦之行。天气只有一句话，“London's weather”不能概括全文。
