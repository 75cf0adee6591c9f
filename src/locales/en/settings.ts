export default {
  account: {
    guest: "You're a guest",
    expired: "Your session has ended",
    unnamed: "Viewer",
    signInHint: "Sign in to manage your profile and privacy.",
  },
  name: {
    label: "Display name",
    notSet: "Not set",
    hint: "Others see it only if you allow that in Privacy.",
    tooLong: "Use at most {{limit}} characters.",
  },
  city: "City",
  language: { label: "Language", system: "Same as the phone" },
  privacy: {
    title: "Privacy",
    showName: "Show my name in discussions",
    showNameHint: "Applies to your earlier posts too",
    nameMissing: "Add a display name first",
  },
  dataTitle: "Your data",
  export: {
    label: "Export data",
    description: "Get a copy by e-mail",
    message:
      "We'll send a JSON file with your profile, orders, tickets, votes, posts and support requests to {{email}} within 24 hours.",
    confirm: "Send my data",
    requested: "Your data is on its way to {{email}}",
  },
  reset: {
    label: "Local reset",
    description: "Clear this phone's cache and settings",
    title: "Reset the app on this phone?",
    message:
      "This clears the saved playbill, city and language. Your account, tickets and votes don't change.",
    offlineWarning:
      "You're offline. Your tickets will be unavailable until the phone is online again.",
    expiredWarning: "Your tickets will be unavailable until you sign in again.",
    confirm: "Reset",
  },
  legalTitle: "Legal",
  signOut: {
    label: "Sign out",
    title: "Sign out of this phone?",
    message:
      "Your tickets and reminders will leave this phone. They come back when you sign in again.",
    confirm: "Yes, sign out",
  },
  version: "Sahna {{version}}",
  deletion: {
    title: "What happens",
    consequences: {
      profile: {
        title: "Your cabinet is erased",
        description: "Profile, votes, points, badges, support requests and notifications",
      },
      posts: {
        title: "Your posts lose their text",
        description: "Only “deleted viewer” stays in discussions",
      },
      orders: {
        title: "Orders become anonymous",
        description: "We keep them for accounting, without your name or e-mail",
      },
    },
    ticketsTitle: "Your future tickets",
    ticketCount_one: "{{count}} ticket",
    ticketCount_other: "{{count}} tickets",
    refund: "Refund {{amount}}",
    refundHint: "You can't request it after deletion",
    outcomes: {
      staysValid: "Stays valid. We'll e-mail the tickets.",
      notRefundable: "Not refundable. We'll e-mail the tickets.",
      willBeRefunded: "Will be refunded to your card.",
      refundInProgress: "The refund will still complete.",
      cancelled: "Cancelled. Turn on the refund to get your money back.",
    },
    action: "Delete my account",
    confirmTitle: "Delete your account for good?",
    confirmMessage:
      "This can't be undone. If you sign in again with the same e-mail, you'll start with an empty cabinet.",
    withRefund: "{{amount}} will go back to your card, and those tickets will stop working.",
    withoutRefund: "You haven't asked for the refund of {{amount}}, and can't do so later.",
    confirm: "Delete permanently",
    done: "Your account is deleted",
    signedOutTitle: "Sign in first",
    signedOutMessage: "We need to know which account to delete.",
  },
};
