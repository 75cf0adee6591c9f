// The admin imports this file, so it must not use Node APIs.

/** An invitation is one e-mail with a QR code for each seat. */
export const MAX_INVITATION_SEAT_COUNT = 30;
export const MAX_REASON_LENGTH = 500;
