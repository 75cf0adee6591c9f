import { randomBytes, randomInt } from "node:crypto";

// Without 0, 1, I, L, O and U, which people misread.
const CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ";

function createRandomText(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join("");
}

/** Twelve digits that reveal nothing about sales: `4821-0937-5512`. */
export function createOrderNumber(): string {
  return Array.from({ length: 3 }, () => createRandomText("0123456789", 4)).join("-");
}

/** A 128-bit QR payload as 32 upper-case hexadecimal digits, and a short code such as `K7M4-92QD`. */
export function createTicketCodes(): { qrPayload: string; code: string } {
  return {
    qrPayload: randomBytes(16).toString("hex").toUpperCase(),
    code: `${createRandomText(CODE_ALPHABET, 4)}-${createRandomText(CODE_ALPHABET, 4)}`,
  };
}
