export default {
  heldFor: "Your seats are held for",
  holdEnded: "Your seats are no longer held",
  chooseAgain: "Choose seats again",
  total: "Total",
  pay: "Pay {{total}}",
  orderFailed: "Couldn't prepare the payment",
  refund: {
    closed: "This purchase can't be refunded",
    closedHint:
      "The start is less than 72 hours away. If the performance is cancelled, you get all your money back.",
  },
  secure: "Secure payment page",
  secureHint: "Your card details never enter the app",
  consent: "By paying, you accept the festival's terms",
  page: {
    loading: "Opening the secure payment page",
    failed: "The payment page didn't load",
    failedHint: "If you have already confirmed the payment, check it before trying again.",
    checkPayment: "Check my payment",
  },
  outcomes: {
    checking: {
      title: "Checking your payment",
      message: "This usually takes a few seconds. You can leave: the result will be in My tickets.",
    },
    unconfirmed: {
      title: "Payment not confirmed",
      message:
        "The order may still confirm. If you paid, don't pay again: your tickets will appear in My tickets, or the money will go back.",
    },
    paid: {
      title: "Payment successful",
      message: "Your tickets are in My tickets and work without internet. We've e-mailed them too.",
    },
    declined: {
      title: "Payment declined",
      message:
        "No money was taken. Try another card, or check that online payments are on for this one.",
    },
    expired: { title: "The order has expired", message: "No payment arrived within 30 minutes." },
    refunded: { title: "The order was cancelled", message: "Its tickets are no longer valid." },
    seats_unavailable: {
      title: "These seats were taken",
      message: "Your hold ended before the payment arrived, and someone else took a seat.",
    },
    paid_too_late: {
      title: "The payment came too late",
      message: "It arrived after the order's 30 minutes, so we couldn't issue tickets.",
    },
    performance_cancelled: {
      title: "The performance is cancelled",
      message: "It was cancelled while you were paying, so we didn't issue tickets.",
    },
    account_deleted: {
      title: "The account was deleted",
      message: "It was deleted before the payment arrived, so we didn't issue tickets.",
    },
  },
  moneyBack: {
    pending: "All {{total}} is going back to your card. You don't need to do anything.",
    completed:
      "We've returned all {{total}} to your card. Your bank may take a few days to show it.",
  },
  voteRaised: "With a ticket, your vote for this show counts for more",
  openTickets_one: "Open ticket",
  openTickets_other: "Open tickets",
  checkAgain: "Check again",
  reopenPage: "Back to the payment page",
  toPlaybill: "Go to the playbill",
  contactSupport: "Contact support",
  notFound: {
    title: "We couldn't find this order",
    message: "If your card was charged, write to us and we'll look into it.",
  },
  signedOut: {
    title: "Sign in to see this order",
    message: "If you paid, your tickets are waiting in your account.",
  },
};
