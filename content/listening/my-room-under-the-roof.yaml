title: My Room Under the Roof
examType: 小升初
level: 3
year: 2027
premium: true
transcript:
  - speaker: male
    en: Last month, my family moved to a new house.
    zh: 上个月，我们家搬进了新房子。
  - speaker: male
    en: There are three bedrooms, and mine is the smallest.
    zh: 家里有三间卧室，我的那间最小。
  - speaker: male
    en: It is at the top of the house, and it has a window in the roof.
    zh: 它在房子的最顶上，屋顶上有一扇窗。
  - speaker: male
    en: My bed is right under the window, so I can count the stars at night.
    zh: 我的床就在窗户下面，夜里我可以数星星。
  - speaker: male
    en: My desk is next to the door, and there is a map of the world above it.
    zh: 书桌在门旁边，上方挂着一张世界地图。
  - speaker: male
    en: There is no place for my piano, so it stays in the living room.
    zh: 我的钢琴没地方放，只好摆在客厅里。
  - speaker: male
    en: My sister has a big room with a TV, and now she wants to change rooms with me.
    zh: 姐姐的房间很大，还有电视，可现在她想跟我换房间。
  - speaker: male
    en: My answer is always no!
    zh: 我的回答永远是：不换！
questions:
  - stem: When did the family move?
    options:
      - Last week.
      - Last month.
      - Last year.
    answerIndex: 1
    explanation: 开头说“Last month, my family moved to a new house”。要听清 last 后面的词，不是 Last week。
  - stem: What can the boy do in bed at night?
    options:
      - Listen to the piano.
      - Watch TV.
      - Look at the stars.
    answerIndex: 2
    explanation: 他说“I can count the stars at night”。TV 在姐姐的房间里。
  - stem: Where is the map?
    options:
      - Above the desk.
      - Under the window.
      - On the door.
    answerIndex: 0
    explanation: 他说书桌“next to the door, and there is a map of the world above it”，it 指书桌。Under the window 的是床。
  - stem: Why is the piano in the living room?
    options:
      - It is too noisy at night.
      - His room is too small.
      - His sister plays it there.
    answerIndex: 1
    explanation: 他的房间最小，“There is no place for my piano”。短文没有说 sister 弹琴。
  - stem: What does the boy think of his room?
    options:
      - He wants a bigger one.
      - He likes it a lot.
      - He finds it too dark.
    answerIndex: 1
    explanation: 姐姐想换房间，他说“My answer is always no”，可见很喜欢。大房间他都不肯换，wants a bigger one 不对。
