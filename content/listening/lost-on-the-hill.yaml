title: Lost on the Hill
examType: 分班考
level: 4
year: 2027
premium: false
transcript:
  - speaker: female
    en: Last October, my cousin Rose and I went to a weekend camp in the hills.
    zh: 去年十月，我和表姐罗丝参加了山里的周末营。
  - speaker: female
    en: On the first morning, our leader gave everyone a map and a whistle.
    zh: 第一天早上，领队发给每人一张地图和一个哨子。
  - speaker: female
    en: '"If you get lost, stay where you are and blow three times," he said.'
    zh: 他说：“如果迷路了，就待在原地，吹三声哨子。”
  - speaker: female
    en: That afternoon, we stopped to take photos of a squirrel. When we looked up, the others were gone.
    zh: 那天下午，我们停下来给一只松鼠拍照。等抬起头，其他人都不见了。
  - speaker: female
    en: There were two paths in front of us, and our maps were back in the tent.
    zh: 我们面前有两条小路，地图却落在了帐篷里。
  - speaker: female
    en: I wanted to run down the left path, but Rose held my arm and told me to remember the rule.
    zh: 我想沿左边的路跑下去，可罗丝拉住我的胳膊，叫我别忘了那条规则。
  - speaker: female
    en: So we sat on a rock and took turns blowing our whistles.
    zh: 于是我们坐在一块石头上，轮流吹哨子。
  - speaker: female
    en: I was frightened, so Rose sang funny songs in between.
    zh: 我很害怕，罗丝就在间隙里唱滑稽的歌。
  - speaker: female
    en: It felt like two hours, but it was really only fifteen minutes before the leader appeared.
    zh: 感觉像过了两个小时，其实只过了十五分钟，领队就出现了。
  - speaker: female
    en: He came from the path on the right. The left one, he told us, went deep into the forest.
    zh: 他是从右边的路过来的。他告诉我们，左边那条通向森林深处。
  - speaker: female
    en: That day I learned that sometimes the best way to be found is not to move at all.
    zh: 那天我明白了，有时候想被人找到，最好的办法就是原地不动。
questions:
  - stem: Why did the two children fall behind?
    options:
      - They were reading a map.
      - They were resting on a rock.
      - They were taking photos.
    answerIndex: 2
    explanation: 短文说“we stopped to take photos of a squirrel”。坐在 rock 上是掉队之后的事。
  - stem: Where were their maps?
    options:
      - In their bags.
      - With the leader.
      - In the tent.
    answerIndex: 2
    explanation: 短文说“our maps were back in the tent”。地图是 leader 发的，但不在他那里。
  - stem: How long did they wait?
    options:
      - 15 minutes.
      - 50 minutes.
      - 2 hours.
    answerIndex: 0
    explanation: 短文说“it was really only fifteen minutes”。2 hours 只是她的感觉。
  - stem: Which word best describes Rose?
    options:
      - Shy.
      - Calm.
      - Impatient.
    answerIndex: 1
    explanation: 罗丝“told me to remember the rule”，还唱歌安慰人，十分冷静。急着要跑的是说话人，Impatient 不符合罗丝。
  - stem: What did the speaker learn?
    options:
      - To take the path on the right.
      - To stay in one place when lost.
      - To keep away from wild animals.
    answerIndex: 1
    explanation: 结尾说“the best way to be found is not to move at all”。右边的路只是这一次碰巧正确，path on the right 不是她学到的道理。
