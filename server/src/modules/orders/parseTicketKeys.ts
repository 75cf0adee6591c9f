// The scanner page imports this file for its offline check, so it must not use Node APIs.

const SEPARATOR_PATTERN = /[\s\p{Pd}\p{Cc}\p{Cf}−_]/gu;

/** A QR payload or a short code, in the form that the `tickets` column of that name stores. */
export type TicketKey = { column: "qrPayload" | "code"; value: string };

function createCharacterMap(source: string, target: string): Map<string, string> {
  return new Map([...source].map((character, index) => [character, target.charAt(index)]));
}

const homoglyphMap = createCharacterMap("АВЕКМНРСТХУҮЗ", "ABEKMHPCTXYY3");
// The Russian layout's letter keys, then the Kazakh layout's number row.
const keyboardLayoutMap = createCharacterMap(
  'ЙЦУКЕНГШЩЗФЫВАПРОЛДЯЧСМИТЬ"ӘІҢҒ,.ҮҰҚӨ',
  "QWERTYUIOPASDFGHJKLZXCVBNM1234567890-",
);

function parseTicketKey(text: string, characterMap: Map<string, string>): TicketKey | undefined {
  const value = [...text]
    .map((character) => characterMap.get(character) ?? character)
    .join("")
    .replace(SEPARATOR_PATTERN, "");
  if (/^[0-9A-F]{32}$/.test(value)) return { column: "qrPayload", value };
  if (/^[0-9A-Z]{8}$/.test(value)) {
    return { column: "code", value: `${value.slice(0, 4)}-${value.slice(4)}` };
  }
  return undefined;
}

/**
 * Returns the keys that `input` can stand for. Cyrillic `К` is `K` when a person types it and `R`
 * when a USB scanner does under a Cyrillic keyboard layout, so there can be two.
 */
export function parseTicketKeys(input: string): TicketKey[] {
  const text = input.normalize("NFKC").toUpperCase();
  const typedKey = parseTicketKey(text, homoglyphMap);
  const layoutKey = parseTicketKey(text, keyboardLayoutMap);
  const keys = typedKey?.value === layoutKey?.value ? [typedKey] : [typedKey, layoutKey];
  return keys.filter((key) => key !== undefined);
}
