export const MAX_POST_LENGTH = 500;
export const MAX_SUPPORT_MESSAGE_LENGTH = 2000;

/** Counts code points after trimming, as the server does. */
export function getMessageLength(text: string): number {
  return [...text.trim()].length;
}
