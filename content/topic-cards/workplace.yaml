cards:
  - title: A Job Interview
    prompts:
      - Your tutor is interviewing you for a job you would love. Introduce yourself in one minute.
      - Describe a problem you solved at work or at school, and say what the result was.
      - Ask the interviewer two questions about the job and the team.
    phrases:
      - I have experience in ...
      - One of my strengths is ...
      - As a result, ...
      - What does a typical day look like?
  - title: First Day at Work
    prompts:
      - It is your first day, and your tutor sits at the next desk. Introduce yourself and explain your role.
      - You can't log in to your computer or find the meeting room. Ask your new colleague for help.
      - Change roles. Give a new colleague three tips for a good first week.
    phrases:
      - I've just joined the team.
      - I'm responsible for ...
      - Could you show me how to ...?
      - Who should I ask about ...?
  - title: Speaking Up in a Meeting
    prompts:
      - Your tutor is leading the weekly meeting. Say what you have finished, what is next and where you need help.
      - Your tutor suggests holding a two-hour meeting every morning. Disagree politely and offer another idea.
      - Close the meeting by summing up who will do what, and by when.
    phrases:
      - Here's a quick update.
      - Could I add something?
      - I see your point, but ...
      - To sum up, ...
  - title: On the Phone
    prompts:
      - Call a company and ask for Ms Green. Your tutor says she is out, so leave a clear message.
      - Call again to move Tuesday's meeting. Find a new time that suits you both.
      - The line is bad. Ask your tutor to repeat a made-up order number, then read it back.
    phrases:
      - May I speak to ...?
      - I'm calling about ...
      - Would Thursday work for you?
      - Let me read that back to you.
  - title: Giving a Short Presentation
    prompts:
      - Choose an object near you and present it as a new product in one minute.
      - Your tutor is a doubtful customer. Answer two difficult questions about the product.
      - What makes a talk easy to follow? Share your ideas and ask for one tip on yours.
    phrases:
      - Today I'd like to introduce ...
      - The main advantage is ...
      - That's a good question.
      - I'll check and get back to you.
  - title: Helping a Customer
    prompts:
      - Your tutor is a customer whose order is a week late. Listen, apologise and ask for the details.
      - Offer two ways to put things right, and agree on one.
      - Talk about very good or very poor service you have had. What made the difference?
    phrases:
      - I'm sorry to hear that.
      - Let me look into it.
      - We can either ... or ...
      - Is there anything else I can help with?
  - title: Deadlines and Priorities
    prompts:
      - Your tutor is your manager and wants a report by Friday. Explain why you need more time and suggest a date.
      - You have three urgent tasks and time for only two. Discuss which should come first.
      - How do you stay organised when you are busy? Compare methods with your tutor.
    phrases:
      - I'm afraid I need more time.
      - Which is the most urgent?
      - I can have it ready by ...
      - I'll keep you updated.
  - title: Small Talk with a Visitor
    prompts:
      - Your tutor is a client who has just flown in. Welcome them and chat on the way to the office.
      - Keep a coffee-break conversation going for two minutes. Ask a follow-up question after each answer.
      - You have another meeting soon. End the conversation politely and agree to stay in touch.
    phrases:
      - How was your flight?
      - Is this your first time here?
      - It was great talking to you.
      - Let's keep in touch.
