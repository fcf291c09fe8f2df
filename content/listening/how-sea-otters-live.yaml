title: How Sea Otters Live
examType: 分班考
level: 3
year: 2027
premium: false
transcript:
  - speaker: male
    en: Sea otters are furry animals that live in the cold North Pacific Ocean.
    zh: 海獭是生活在寒冷的北太平洋里的毛茸茸的动物。
  - speaker: male
    en: Whales have thick fat to keep them warm, but sea otters have very thick fur instead.
    zh: 鲸靠厚厚的脂肪保暖，海獭靠的却是非常浓密的毛。
  - speaker: male
    en: They spend hours cleaning it every day, because dirty fur lets the cold water in.
    zh: 它们每天花好几个小时清理皮毛，因为毛脏了，冷水就会渗进去。
  - speaker: male
    en: Sea otters love food with hard shells.
    zh: 海獭爱吃带硬壳的食物。
  - speaker: male
    en: To open a shell, an otter lies on its back, puts a stone on its chest and hits the shell against it.
    zh: 为了打开壳，海獭会仰面躺着，把一块石头放在胸前，拿壳往上砸。
  - speaker: male
    en: They sleep on the water, too.
    zh: 它们睡觉也在水面上。
  - speaker: male
    en: Before sleeping, they often put long sea plants around their bodies, so the waves can't carry them away.
    zh: 睡觉前，它们常把长长的海藻缠在身上，这样海浪就冲不走它们了。
  - speaker: male
    en: Babies have the best bed of all. They sleep on top of their mothers.
    zh: 小海獭的床最舒服。它们睡在妈妈身上。
questions:
  - stem: What keeps sea otters warm?
    options:
      - Sea plants.
      - Their fat.
      - Their fur.
    answerIndex: 2
    explanation: 短文说“sea otters have very thick fur instead”。靠 fat 保暖的是鲸。
  - stem: What does an otter use a stone for?
    options:
      - Opening its food.
      - Hitting other animals.
      - Cleaning its body.
    answerIndex: 0
    explanation: 短文说“To open a shell”时，海獭把石头放在胸前砸壳。清理皮毛是另一件事，Cleaning 与石头无关。
  - stem: Why do otters put plants around their bodies?
    options:
      - To stay in one place.
      - To keep their fur dry.
      - To hide from whales.
    answerIndex: 0
    explanation: 短文说“so the waves can't carry them away”，是为了不被冲走。whales 只是用来比较保暖方式的。
  - stem: Where do baby otters sleep?
    options:
      - On big warm stones.
      - On their mothers.
      - On the beach.
    answerIndex: 1
    explanation: 结尾说“They sleep on top of their mothers”。stone 是开壳的工具，不是床。
  - stem: What is the passage mainly about?
    options:
      - How otters live in the sea.
      - Why the ocean is getting dirty.
      - How to keep an otter as a pet.
    answerIndex: 0
    explanation: 短文从“Sea otters are furry animals”说起，介绍它们怎样保暖、进食和睡觉。dirty 说的是皮毛，不是海洋污染。
