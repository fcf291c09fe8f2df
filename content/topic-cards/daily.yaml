cards:
  - title: Meet Your Tutor
    prompts:
      - 'Introduce yourself: say what you like to be called and what you do on a normal day.'
      - Tell your tutor three things about yourself, two true and one made up. Can your tutor guess which is made up?
      - Ask your tutor three questions and find one thing you have in common.
    phrases:
      - You can call me ...
      - In my free time, I ...
      - How about you?
      - We both like ...
  - title: Family and Friends
    prompts:
      - Describe someone in your family. What do they look like, and what do they love doing?
      - Tell the story of how you met a good friend.
      - Your tutor is visiting your home for the first time. Welcome them and introduce everyone.
    phrases:
      - I'd like you to meet ...
      - We get on well.
      - We first met when ...
      - Make yourself at home.
  - title: A Day in My Life
    prompts:
      - Take your tutor through your day, from waking up to going to bed.
      - Which part of the day do you like best, and which would you like to skip?
      - Imagine you have one extra hour every day. Agree with your tutor on the best way to use it.
    phrases:
      - The first thing I do is ...
      - I usually ...
      - After that, I ...
      - If I had more time, I would ...
  - title: Food I Love
    prompts:
      - Describe your favourite dish without saying its name, and let your tutor guess.
      - Your tutor wants to cook a simple Chinese dish. Explain what to buy and what to do, step by step.
      - Plan a dinner for two together. Your tutor doesn't eat meat or anything spicy.
    phrases:
      - It's made with ...
      - It tastes sweet and sour.
      - First, cut up the ...
      - Would you like to try some?
  - title: Weekend Plans
    prompts:
      - Tell your tutor about the best thing you did last weekend.
      - Invite your tutor to do something on Saturday. Agree on a time and a place to meet.
      - The forecast now says heavy rain. Call your tutor and suggest a new plan.
    phrases:
      - Are you free on Saturday?
      - How about going to ...?
      - That sounds great.
      - Let's ... instead.
  - title: At the Shops
    prompts:
      - Your tutor works in a clothes shop. Ask for a jacket in your size and find out the price.
      - At home, you find that the zip is broken. Go back and ask to change the jacket.
      - Do you prefer shopping online or in a shop? Give two reasons.
    phrases:
      - I'm looking for ...
      - Can I try it on?
      - How much is it?
      - I'd like to change this, please.
  - title: Feeling Unwell
    prompts:
      - Your tutor is a doctor, and you have a bad cold. Say how you feel and when it started.
      - Ask the doctor what you should do, then repeat the advice to check that you understood.
      - Tell your tutor about one healthy habit you have and one you would like to start.
    phrases:
      - I've got a sore throat.
      - It started two days ago.
      - How often should I take it?
      - So I need to ..., right?
  - title: Books, Films and Music
    prompts:
      - Describe a book or film you enjoyed, without giving away the ending.
      - You and your tutor have tickets for only one film, but you like different kinds. Persuade your tutor to see yours.
      - Which song or story always cheers you up? Explain why.
    phrases:
      - It's about ...
      - My favourite part is when ...
      - I'm not really into ...
      - You should give it a try.
