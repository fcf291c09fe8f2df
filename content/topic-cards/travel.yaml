cards:
  - title: Checking In for a Flight
    prompts:
      - Your tutor works at the check-in desk. Check in for your flight to London and ask for the seat you like.
      - Your suitcase is two kilos too heavy. Ask what you can do and choose a solution.
      - You missed an announcement about your flight. Find out the new gate and boarding time.
    phrases:
      - I'd like to check in, please.
      - Could I have a window seat?
      - Can I take this on board?
      - What time does boarding start?
  - title: Arriving Abroad
    prompts:
      - Your tutor is a passport officer. Explain why you are visiting, how long you will stay and where.
      - Your suitcase hasn't arrived. Describe it at the baggage desk and ask what happens next.
      - Ask at the information desk about ways to reach the city centre, then choose one.
    phrases:
      - I'm here on holiday.
      - I'll be staying for ten days.
      - My suitcase is missing.
      - What's the best way to get to ...?
  - title: At the Hotel
    prompts:
      - Your tutor is the receptionist. Check in for three nights and ask about breakfast and Wi-Fi.
      - Your room is noisy and there is no hot water. Call the front desk and ask politely for help.
      - Your train leaves in the evening. Check out and ask to leave your bags at the hotel.
    phrases:
      - I have a booking under the name ...
      - Is breakfast included?
      - There's a problem with ...
      - Could I leave my bags here?
  - title: Finding Your Way
    prompts:
      - You are lost and your phone has no power. Stop your tutor in the street and ask the way to the museum.
      - Repeat the directions in your own words, and ask about any part you missed.
      - Change roles. Tell a visitor how to get from a station in your city to a famous place.
    phrases:
      - Excuse me, how do I get to ...?
      - Is it far from here?
      - Turn left at the traffic lights.
      - Could you say that more slowly?
  - title: Eating Out
    prompts:
      - Your tutor is a waiter. Ask for a table, find out about a local dish and order a meal.
      - Your friend can't eat nuts. Check which dishes are safe to order.
      - The bill includes a drink you didn't have. Point out the mistake politely and pay.
    phrases:
      - A table for two, please.
      - What do you recommend?
      - Does this have nuts in it?
      - I think there's a mistake on the bill.
  - title: Taking the Train
    prompts:
      - Your tutor sells tickets. You must be in Edinburgh by noon tomorrow, so ask about times and prices.
      - Someone is sitting in your seat. Start a friendly conversation and sort it out.
      - Would you rather take a long journey by train or by plane? Compare the two.
    phrases:
      - A return ticket to ..., please.
      - Do I need to change trains?
      - Which platform does it leave from?
      - Sorry, I think this is my seat.
  - title: Planning a Day Out
    prompts:
      - Your tutor works at the tourist office. Say what you enjoy and ask for ideas for one day in the city.
      - Book a tour for your family. Ask when it starts, how long it lasts and what it costs.
      - Change roles. Plan a perfect day for your tutor in your favourite Chinese city.
    phrases:
      - What is there to see around here?
      - How long does the tour take?
      - Is there a discount for children?
      - You shouldn't miss ...
  - title: Travel Stories
    prompts:
      - Tell your tutor about a trip you remember well, near or far. Who did you go with, and what happened?
      - Describe a time when a plan went wrong. What did you do next?
      - You can go anywhere for a week, but take only three things. Say where you would go and what you would pack.
    phrases:
      - The best part was ...
      - I was surprised that ...
      - Luckily, ...
      - I've always wanted to visit ...
