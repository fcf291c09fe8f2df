export const legal = {
  updatedOn: 'Last updated {{date}}',
  help: {
    title: 'Help',
    summary: 'Tap a question to see its answer.',
    sections: [
      {
        heading: 'When do words come back for review?',
        body: 'Each "Know" moves a word up one stage. It returns after 5 minutes, 30 minutes, 12 hours, then 1, 2, 4, 7 and 15 days. Pass the 15-day review and it is mastered.\n"Vague" keeps the stage and brings the word back in 12 hours. "Forgot" returns it to the first stage.',
      },
      {
        heading: "Why can't I check in?",
        body: "Finish today's new words and every review that is due, then check in once a day. Miss a day and your streak starts again.",
      },
      {
        heading: "I changed my daily words. Why hasn't today changed?",
        body: 'A new daily amount starts tomorrow. Switching word books keeps everything that you have learned.',
      },
      {
        heading: 'What works offline?',
        body: "Word study, My Words, stats, drafts, downloaded recordings and any practice that you have opened before. Your progress syncs when you're back online. Tutors and purchases need a connection.",
      },
      {
        heading: 'How do I move to a new phone?',
        body: 'Let the old phone sync, then sign in with the same mobile number or e-mail address. Progress, membership and credits follow you. A number and an address are two separate accounts.',
      },
      {
        heading: "My sign-in code hasn't arrived",
        body: 'Check the number or address, and your spam folder. You can ask for a new code after 60 seconds, and each code lasts 10 minutes. After five wrong codes, wait 15 minutes.',
      },
      {
        heading: "I can't hear the pronunciation",
        body: 'Turn up the volume and switch off silent mode. Your phone also needs an English voice. On iPhone, open Settings › Accessibility › Spoken Content › Voices. On Android, search Settings for "text-to-speech".',
      },
      {
        heading: 'My reminders arrive late',
        body: 'On Android, search Settings for "Alarms & reminders" and allow Oriole. Without it, your phone may hold reminders back to save battery.',
      },
      {
        heading: 'Can I cancel a tutor session?',
        body: "Cancel at least 2 hours before the start and you get the session back. You also get it back if the tutor cancels, or hasn't joined 10 minutes after the start.",
      },
      {
        heading: 'I paid, but nothing was unlocked',
        body: "Don't pay again. Open Membership and sessions, and tap Restore purchases. A purchase that needs a parent's approval arrives once they approve it.",
      },
      {
        heading: 'Are the exercises real exam papers?',
        body: 'Only those marked as past papers, which name their source. The other exercises, the example sentences and the model essays were written with AI for Oriole, and their recordings use synthetic voices.',
      },
      {
        heading: 'How do I reach support?',
        body: "Use the support contact on Oriole's page in the App Store or Google Play. For a purchase, include the store reference from your order history.",
      },
    ],
  },
  privacy: {
    title: 'Privacy Policy',
    summary:
      "Oriole keeps only what it needs to teach you. It has no advertising or tracking, and we don't sell your information.",
    sections: [
      {
        heading: 'Who we are',
        body: '"We" means the publisher named on Oriole\'s page in the App Store or Google Play. That page also has our contact for questions and complaints about your information.',
      },
      {
        heading: 'What we store, and why',
        body: "To sign you in: your mobile number or e-mail address, and when you joined and last signed in.\nTo plan your study: the name, stage and goal that you enter, your study plan, word progress, saved words, check-ins, answers, scores, mistakes, writing drafts, finished scenarios and daily study time. Study time carries a random label for each phone, so that two phones add up.\nTo run tutor sessions: bookings, attendance, chat messages and feedback. For tutors, also the tutor card, time zone and availability.\nTo deliver purchases: your orders, the store's reference for each payment, your membership and credits. We never see card details.\nTo prevent abuse: scrambled forms of your contact, network address and sign-in code, removed within a few days. Our hosting provider's request logs also hold network addresses for a limited time.",
      },
      {
        heading: 'What stays on your phone',
        body: 'A copy of your study records, downloaded recordings, settings and reminders. Your voice in scenario practice is recorded only to play it back to you, and is never uploaded.\nSigning out keeps your records on the phone for your next sign-in. Other accounts cannot open them.',
      },
      {
        heading: 'Permissions',
        body: 'Microphone: scenario practice and tutor sessions.\nCamera: tutor sessions. You can join without it.\nNotifications: study and session reminders.\nOriole asks when you first need each one, and you can withdraw it in system settings. It does not read your location, contacts or photos.',
      },
      {
        heading: 'What other people see',
        body: "A tutor whom you book sees your name, stage, topic and chat messages, and sees and hears you during the session. They see your goal, hardest words and last feedback only if you share them when booking. They never see your number or e-mail address. Oriole does not record sessions.\nEveryone who is signed in can see a tutor's card and time slots.",
      },
      {
        heading: 'Services that we use',
        body: "Google Firebase stores accounts and data. Our e-mail and SMS providers receive your contact to deliver sign-in codes. Apple or Google takes payments. A video provider carries the sound and picture of sessions. Your phone's speech service reads English text aloud, and some recordings download from their publisher's server.\nThese services and your tutor may be outside your country or region, including outside mainland China.",
      },
      {
        heading: 'Children under 14',
        body: 'A child under 14 may use Oriole only after a parent or guardian has read this policy and agreed to it. We collect nothing more from children than is listed here, and a nickname will do as a name.\nA parent or guardian can review the records in the app, and can withdraw consent at any time by deleting the account or contacting us.',
      },
      {
        heading: 'Your choices, and deletion',
        body: "We keep your information for as long as you have an account. You can see and change it in the app, or ask us for a copy.\nDelete account, under Me, removes your contact, profile, study records, orders, session chats and the feedback about you, and erases them from this phone. Another phone that is signed in erases its copy when it next connects; if it holds changes that never synced, uninstall Oriole there.\nThree things remain, without your name or contact: a session's time and topic in the other person's history, feedback that you wrote as a tutor, and a marker that stops a payment from being used twice.",
      },
      {
        heading: 'Changes',
        body: 'When this policy changes, the new text arrives with an app update and shows its date above.',
      },
    ],
  },
  terms: {
    title: 'Terms of Use',
    summary:
      "These terms are an agreement between you and the publisher named on Oriole's page in the App Store or Google Play.",
    sections: [
      {
        heading: 'Your account',
        body: 'Your first sign-in creates an account for one person. Keep your sign-in codes to yourself.\nIf you are under 14, a parent or guardian must agree to these terms for you. If you are under 18, ask them before you buy anything or book a tutor.',
      },
      {
        heading: 'Membership and credits',
        body: 'You pay through the App Store or Google Play, at the price on its payment sheet. A purchase takes effect once the store has confirmed it to us.\nA membership opens all member content and includes 4 tutor sessions in each month, which do not carry over. It does not renew automatically, and buying again extends it. When it ends, your progress and bookings stay.\nOne credit books one session. Credits do not expire and cannot be transferred.',
      },
      {
        heading: 'Refunds',
        body: 'Ask the store where you paid for a refund. If it grants one, we take back the unused credits or membership time. Your legal rights as a consumer are not affected.',
      },
      {
        heading: 'Tutor sessions',
        body: "A session lasts 25 minutes. It opens 5 minutes before the start and closes 30 minutes after it.\nYou get the session back if you cancel at least 2 hours before the start, if the tutor cancels, or if the tutor hasn't joined 10 minutes after the start. If you cancel later or don't attend, it is used up.",
      },
      {
        heading: 'Respect for others',
        body: "Don't harass anyone, share unlawful material, record a session without consent or ask a child for contact details. Don't interfere with the service. We may suspend an account that breaks these rules. If something in a session worries you, leave it and tell us.",
      },
      {
        heading: 'Study material',
        body: "The material is for your own study, and may not be republished or sold. Your drafts and messages remain yours.\nApart from items that name their source, the material was written with AI and may contain mistakes. We don't promise any exam result.",
      },
      {
        heading: 'Ending the agreement',
        body: 'You can delete your account under Me at any time. Unused membership and credits are lost with it.',
      },
      {
        heading: 'Changes and contact',
        body: "When these terms change, the new text arrives with an app update and shows its date above. Our contact is on Oriole's page in the App Store or Google Play.",
      },
    ],
  },
};
