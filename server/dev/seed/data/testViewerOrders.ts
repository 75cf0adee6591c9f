export type TestViewerOrder = { seatCount: number; isRefunded?: boolean };

/** The test viewer's orders, keyed by performance id. */
export const testViewerOrders: Record<string, TestViewerOrder> = {
  // Attended.
  "cherry-orchard-almaty-past": { seatCount: 2 },
  // Starts in less than 72 hours, so it is not refundable.
  "seagull-almaty-1": { seatCount: 1 },
  "kyz-zhibek-almaty-1": { seatCount: 2 },
  // Rescheduled.
  "cherry-orchard-almaty-1": { seatCount: 2 },
  "hamlet-astana-1": { seatCount: 3 },
  "abai-almaty-1": { seatCount: 2, isRefunded: true },
};
