import { isUtf8 } from "node:buffer";
import chardet from "chardet";
import iconv from "iconv-lite";

/** The encodings in which spreadsheets of the festival's markets save text. */
export const ENCODINGS = [
  "UTF-8",
  "UTF-16LE",
  "UTF-16BE",
  "windows-1251",
  "windows-1252",
  "KOI8-R",
  "RK1048",
  "macCyrillic",
  "cp866",
] as const;
export type Encoding = (typeof ENCODINGS)[number];

// A few short names cannot distinguish the rarer Cyrillic encodings, which staff choose by hand.
const ENCODING_BY_DETECTED_NAME: Record<string, Encoding> = {
  "UTF-16LE": "UTF-16LE",
  "UTF-16BE": "UTF-16BE",
  "windows-1251": "windows-1251",
  "windows-1252": "windows-1252",
  "ISO-8859-1": "windows-1252",
};
const DETECTION_SAMPLE_BYTES = 64 * 1024;

export function detectEncoding(bytes: Buffer): Encoding {
  if (isUtf8(bytes)) return "UTF-8";
  // Digits and English headers would outweigh the few words that identify the encoding.
  const sample = bytes
    .toString("latin1", 0, DETECTION_SAMPLE_BYTES)
    .split(/[^a-z\x80-\xff]+/i)
    .filter((word) => /[\x80-\xff]/.test(word));
  const [bestMatch] = chardet
    .analyse(Buffer.from(`${sample.join(" ")} `, "latin1"))
    .flatMap(({ name }) => ENCODING_BY_DETECTED_NAME[name] ?? []);
  return bestMatch ?? "windows-1251";
}

export function decodeText(bytes: Buffer, encoding: Encoding): string {
  return iconv.decode(bytes, encoding);
}
