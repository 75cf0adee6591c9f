// The admin imports this file, so it must not use Node APIs.

export const MAX_MESSAGE_LENGTH = 2000;
