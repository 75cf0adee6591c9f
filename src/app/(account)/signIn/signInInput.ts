export const CODE_LENGTH = 6;

/** Phone keyboards add a capital letter and a trailing space. */
export function normalizeEmail(input: string): string {
  return input.trim().toLowerCase();
}

/** Catches typos only; the server validates the address. */
export function getEmailErrorKey(input: string): "emailRequired" | "emailInvalid" | null {
  const email = normalizeEmail(input);
  if (email === "") return "emailRequired";
  return /^[^\s@,]+@[^\s@,.]+(\.[^\s@,.]+)+$/.test(email) ? null : "emailInvalid";
}

/** Accepts pasted text such as "482 915" or "Your code: 482915". */
export function extractCode(input: string): string {
  return input.replace(/\D/g, "").slice(0, CODE_LENGTH);
}
