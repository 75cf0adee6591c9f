export default {
  topics: {
    new_shows: { label: "New shows in my city", description: "Including the ones you wished for" },
    ticket_reminders: {
      label: "Ticket reminders",
      description: "The day before and two hours before",
    },
    award_results: { label: "Award results", description: "When the audience has chosen a winner" },
    support_replies: {
      label: "Support replies",
      description: "When the festival team answers you",
    },
    post_show_prompts: {
      label: "Post-show prompts",
      description: "An invitation to share your impression",
    },
    notices: { label: "Schedule changes and seat alerts" },
  },
  settings: {
    note: "We always e-mail you about payments, refunds, new dates and cancellations.",
    signedOutTitle: "Choose what to hear about",
    signedOutMessage: "Sign in to get ticket reminders and news of shows in your city.",
  },
  denied: {
    title: "Notifications are off on this phone",
    message: "News still arrives in the app's inbox, but reminders can't reach you.",
    action: "Allow in system settings",
  },
  prompt: {
    title: "Don't miss the curtain",
    message: "We'll remind you before the show and tell you if its time changes.",
    action: "Turn on notifications",
  },
  inbox: {
    unread: "Unread",
    unreadCount_one: "{{count}} unread",
    unreadCount_other: "{{count}} unread",
    markAllRead: "Mark all as read",
    emptyTitle: "No notifications yet",
    emptyMessage:
      "New shows in your city, award results and replies from the team will appear here.",
    signedOutTitle: "Festival news in one place",
    signedOutMessage:
      "Sign in to hear about new shows, schedule changes and replies from the team.",
  },
  reminder: {
    dayBefore: "Tomorrow: {{show}}",
    hoursBefore: "In two hours: {{show}}",
    body: "{{time}} · {{venue}}, {{city}}. Tap to open your ticket.",
  },
  seatAlert: {
    off: "Notify me",
    on: "Alert on",
    onHint: "Alert on, tap to turn off",
    turnedOn: "We'll tell you if seats free up",
    turnedOff: "Alert turned off",
  },
};
