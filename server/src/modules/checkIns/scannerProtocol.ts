import { sha256 } from "@noble/hashes/sha2";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils";

// The scanner page imports this file, so it must not use Node APIs.

export const MAX_SCAN_INPUT_LENGTH = 512;
export const MAX_ENTRANCE_LENGTH = 60;
export const MAX_SYNC_BATCH_SIZE = 50;

const HASH_BYTE_COUNT = 8;

/** The form in which the offline manifest lists a QR payload or a short code. */
export function hashTicketKey(performanceId: string, value: string): string {
  return bytesToHex(sha256(utf8ToBytes(`${performanceId}:${value}`)).subarray(0, HASH_BYTE_COUNT));
}
