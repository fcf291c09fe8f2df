title: Counting Cranes
examType: 分班考
edition: 译林版
level: 2
year: 2027
premium: false
passage: |
  Every winter, hundreds of red-crowned cranes fly from the north to the wetlands of Yancheng in Jiangsu. The weather is warmer there, and they can find plenty of food. Last December, I went with my aunt to help count them.

  We got up at five. I wanted to wear my new orange coat, but my aunt gave me a grey one. "We want to see the birds," she said. "We don't want them to see us." We hid behind tall grass and waited without a word. My feet were as cold as ice.

  At sunrise, I heard a loud call. Three cranes were walking through the water. Two were white and black, with red on top of their heads. The third had a brown head. "Is that a different kind?" I whispered. "No, that's their child," said my aunt. "It will get its red cap when it is older."

  We counted forty-six cranes that morning. I asked why the number mattered. "We count every year," she explained. "If the number goes down, something may be wrong with the wetland, and we can act early."

  I have already asked to go again, with thicker socks.
questions:
  - stem: Why do the cranes come to Yancheng?
    options:
      - For warmer weather and food.
      - For the cool summer wind.
      - For a safe place to lay eggs.
      - For the tall trees there.
    answerIndex: 0
    explanation: 第一段说“The weather is warmer there, and they can find plenty of food”。丹顶鹤是来过冬的，文中没有提到“For a safe place to lay eggs”。
  - stem: Why did the aunt give the writer a grey coat?
    options:
      - It was warmer than the orange one.
      - It was easier to wash.
      - It kept the water out.
      - It was harder for birds to notice.
    answerIndex: 3
    explanation: 阿姨说“We don't want them to see us”，灰色不显眼。天气虽冷，但文中没有比较哪件更暖，“It was warmer than the orange one”不对。
  - stem: Why did the third crane have a brown head?
    options:
      - It was ill.
      - It was dirty.
      - It was young.
      - It was another kind.
    answerIndex: 2
    explanation: 阿姨说“that's their child”，长大后才会有红顶。“It was another kind”是作者的猜测，已被阿姨否定。
  - stem: Why do people count the cranes every year?
    options:
      - To find problems in the wetland early.
      - To give each bird a name.
      - To choose some for the zoo.
      - To bring in more visitors.
    answerIndex: 0
    explanation: 阿姨解释说数量下降可能表示湿地出了问题，“and we can act early”。文中没有谈到旅游，“To bring in more visitors”没有依据。
  - stem: What did the writer think of the morning?
    options:
      - Long and boring.
      - Exciting but dangerous.
      - Cold but worth it.
      - Warm and relaxing.
    answerIndex: 2
    explanation: 作者说“I have already asked to go again, with thicker socks”：想再去说明值得，厚袜子说明很冷。虽然等了很久，但“Long and boring”与想再去矛盾。
