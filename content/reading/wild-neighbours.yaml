title: Wild Neighbours
examType: 中考
edition: 外研版
level: 3
year: 2027
premium: false
passage: |
  The subject of this year's school photo competition was "Wild Neighbours", and I knew exactly what I wanted. A pair of small birds had built a nest in the bushes behind our building. A close picture of the babies with their mouths wide open would surely win.

  There was only one difficulty. A leafy branch hung right in front of the nest. I tried from the left and from the right, but all I got was green. So on Saturday I borrowed a pair of garden scissors.

  "Before you cut that, ask yourself why they chose this spot," said a voice. It was Mr Qin from the ground floor, who had been a newspaper photographer for thirty years. He pointed to a cat on the wall, and then up at the burning sun. "You need that branch gone for one second. They need it there for two more weeks."

  My face grew hot, and I put the scissors away. Mr Qin lent me a long lens and showed me a place ten metres off where I could sit without being noticed. I spent five mornings there. I never saw inside the nest, but I learned that the parents came back every few minutes, and that they always stopped on the same fence to look around first.

  On the sixth morning, it rained. I pointed my camera at the fence and waited. The mother landed, wet through, with a green worm in her mouth. Click.

  I called the picture "Breakfast Delivery", and it won second prize. But my real prize came a week later, when four young birds stood in a row on that fence. I was so busy watching them that I forgot to pick up my camera.
questions:
  - stem: Why did the writer borrow the scissors?
    options:
      - To make more room for the birds.
      - To help Mr Qin with his garden.
      - To get a clear view of the nest.
      - To cut a photo to the right size.
    answerIndex: 2
    explanation: 第二段说“A leafy branch hung right in front of the nest”，作者想剪掉它以便拍照。这是为了自己，不是“To make more room for the birds”。
  - stem: Why did Mr Qin point to the cat and the sun?
    options:
      - To tell the writer that it was time to go home.
      - To suggest some better subjects for the competition.
      - To explain why the light was bad for photos.
      - To show what the branch protected the birds from.
    answerIndex: 3
    explanation: 他让作者想想“why they chose this spot”：树枝能挡住猫和烈日。他不是在谈摄影用光，“To explain why the light was bad for photos”不对。
  - stem: How did the writer know where to point the camera?
    options:
      - By following the cat.
      - By reading an old newspaper.
      - By watching the birds and learning their habits.
      - By putting worms on the fence.
    answerIndex: 2
    explanation: 作者观察了五个早晨，发现“they always stopped on the same fence”。虫子是鸟妈妈自己捉的，“By putting worms on the fence”不对。
  - stem: What was the writer's "real prize"?
    options:
      - Getting a long lens from Mr Qin.
      - Seeing the young birds grow up safely.
      - Taking a picture of four young birds.
      - Coming second in the school competition.
    answerIndex: 1
    explanation: 真正的奖励是“four young birds stood in a row on that fence”。作者看得入神忘了拿相机，“Taking a picture of four young birds”不对。
  - stem: What message does the story give?
    options:
      - Bad weather is a photographer's worst enemy.
      - Animals' safety comes before a good picture.
      - Young people should enter more competitions.
      - Good photos depend on expensive equipment.
    answerIndex: 1
    explanation: 秦先生的话“They need it there for two more weeks”让作者放下剪刀，说明动物的安全比照片重要。获奖照片正是雨天拍的，“Bad weather is a photographer's worst enemy”不对。
