title: A Library of Things
examType: 四级
level: 3
year: 2027
premium: false
transcript:
  - speaker: female
    en: A public library in the town of Westfield has begun lending out tools and household equipment alongside its books.
    zh: 韦斯特菲尔德镇的一家公共图书馆除了借书，还开始出借工具和家用设备。
  - speaker: female
    en: The scheme was launched after a survey found that many residents owned expensive items which they used less than once a year.
    zh: 此前一项调查发现，许多居民拥有昂贵的物品，一年却用不到一次，该项目由此启动。
  - speaker: female
    en: The collection now contains six hundred objects, nearly all donated by local families.
    zh: 目前馆藏已有六百件物品，几乎都由当地家庭捐赠。
  - speaker: female
    en: Staff had expected electric drills to be the most popular, but the longest waiting list is for camping tents.
    zh: 工作人员原以为电钻会最受欢迎，结果排队等候人数最多的是露营帐篷。
  - speaker: female
    en: Shop owners initially feared losing business. However, several now report that customers come in to buy a product after trying it at home.
    zh: 店主们起初担心生意流失。不过现在有几位表示，顾客在家试用后会来店里购买。
  - speaker: female
    en: The main challenge is storage, as the basement is already full.
    zh: 主要的难题是存放，因为地下室已经堆满了。
  - speaker: female
    en: The library will therefore accept no further donations until it moves into a former post office in September.
    zh: 因此，在九月迁入一处旧邮局之前，图书馆将不再接受捐赠。
questions:
  - stem: What is the news report mainly about?
    options:
      - A decline in reading.
      - A dispute among shop owners.
      - A campaign to save a post office.
      - A new lending service.
    answerIndex: 3
    explanation: 首句说图书馆“has begun lending out tools and household equipment”。post office 只是将来的新址，不是报道的主题。
  - stem: Where did most of the objects come from?
    options:
      - Local households.
      - Equipment makers.
      - The town government.
      - Nearby shops.
    answerIndex: 0
    explanation: 报道说“nearly all donated by local families”。shops 的店主起初还担心生意，并不是捐赠者。
  - stem: Which items are in greatest demand?
    options:
      - Cookery books.
      - Electric drills.
      - Camping tents.
      - Sewing machines.
    answerIndex: 2
    explanation: 报道说“the longest waiting list is for camping tents”。Electric drills 只是工作人员原先的预想。
  - stem: What have some shop owners discovered?
    options:
      - Their sales have dropped sharply.
      - Borrowing can lead to purchases.
      - Renting is more profitable than selling.
      - Customers now expect lower prices.
    answerIndex: 1
    explanation: 店主说“customers come in to buy a product after trying it at home”。销量下降只是最初的担心，dropped sharply 并未发生。
  - stem: Why has the library stopped accepting donations?
    options:
      - Many of them are unsafe.
      - It has run out of space.
      - The scheme ends in September.
      - It lacks staff to repair them.
    answerIndex: 1
    explanation: 报道说“The main challenge is storage, as the basement is already full”。September 是搬迁的时间，不是项目结束。
