title: Guess My Animal
examType: 小升初
level: 3
year: 2027
premium: false
transcript:
  - speaker: female
    en: Let's play a game. Listen and guess my favourite animal.
    zh: 我们来玩个游戏。听一听，猜猜我最喜欢的动物。
  - speaker: female
    en: It is a bird, but it can't fly.
    zh: 它是一种鸟，但不会飞。
  - speaker: female
    en: It walks slowly on its short legs, but it swims very fast.
    zh: 它迈着短腿走得很慢，游起泳来却很快。
  - speaker: female
    en: It has a black back, and its front is white.
    zh: 它的背是黑色的，前面是白色的。
  - speaker: female
    en: It lives in a very cold place and finds fish in the sea.
    zh: 它住在非常寒冷的地方，在海里捕鱼。
  - speaker: female
    en: The mother lays one egg and then goes away to find food.
    zh: 妈妈生下一个蛋，然后就离开去找食物。
  - speaker: female
    en: The father keeps the egg warm on his feet for about two months. He eats nothing all that time!
    zh: 爸爸把蛋放在脚上保暖，大约两个月。这段时间他什么也不吃！
  - speaker: female
    en: Do you know the answer now?
    zh: 现在你知道答案了吗？
questions:
  - stem: What is the animal good at?
    options:
      - Running.
      - Swimming.
      - Flying.
    answerIndex: 1
    explanation: 短文说“it swims very fast”。它虽然是鸟，却不会飞，Flying 不对。
  - stem: What colour is its back?
    options:
      - White.
      - Grey.
      - Black.
    answerIndex: 2
    explanation: 短文说“It has a black back”。White 是它身体前面的颜色。
  - stem: Why does the mother go away?
    options:
      - To look for food.
      - To find a warm place.
      - To make a new home.
    answerIndex: 0
    explanation: 短文说妈妈“goes away to find food”。warm 说的是爸爸给蛋保暖，不是妈妈去找 warm place。
  - stem: Where does the father keep the egg?
    options:
      - On his back.
      - On his feet.
      - In the sea.
    answerIndex: 1
    explanation: 短文说“The father keeps the egg warm on his feet”。back 只在介绍颜色时出现。
  - stem: What is the animal?
    options:
      - A polar bear.
      - A duck.
      - A penguin.
    answerIndex: 2
    explanation: 由“It is a bird, but it can't fly”和住在严寒地带可知是企鹅（penguin）。polar bear 也住在寒冷的地方，但不是鸟。
