import chardet from "chardet";
import iconv from "iconv-lite";
import { ImportError } from "./importIssue.ts";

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
const DETECTED_ENCODINGS: Encoding[] = ["UTF-8", "UTF-16LE", "UTF-16BE", "windows-1251"];
const DETECTION_SAMPLE_BYTES = 64 * 1024;
const MAX_EXCERPT_LENGTH = 40;

export function detectEncoding(bytes: Buffer): Encoding | undefined {
  return chardet
    .analyse(bytes.subarray(0, DETECTION_SAMPLE_BYTES))
    .flatMap(({ name }) => DETECTED_ENCODINGS.filter((encoding) => encoding === name))[0];
}

/** Throws when `bytes` are not text, or not valid in `encoding`. */
export function decodeText(bytes: Buffer, encoding: Encoding): string {
  const text = iconv.decode(bytes, encoding);
  if (text.includes("\0")) throw new ImportError([{ code: "unreadable_file" }]);
  const corruptLine = text.split(/[\r\n]+/).find((line) => line.includes("\uFFFD"));
  if (!corruptLine) return text;
  throw new ImportError([
    { code: "corrupt_text", value: corruptLine.slice(0, MAX_EXCERPT_LENGTH) },
  ]);
}
