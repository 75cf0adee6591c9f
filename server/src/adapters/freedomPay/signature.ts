import { createHash, randomUUID, timingSafeEqual } from "node:crypto";
import { createMessage, getText, type Message } from "./message.ts";

type Leaf = { sortKey: string; value: string };

function collectLeaves(message: Message, parentSortKey = ""): Leaf[] {
  return message.flatMap(({ name, value }, index) => {
    if (name === "pg_sig") return [];
    const sortKey = parentSortKey + name + String(index + 1).padStart(3, "0");
    return typeof value === "string" ? [{ sortKey, value }] : collectLeaves(value, sortKey);
  });
}

function getSortedValues(message: Message): string[] {
  return collectLeaves(message)
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
    .map((leaf) => leaf.value);
}

// MD5 is fixed by the provider's protocol.
function hashValues(scriptName: string, values: string[], secretKey: string): string {
  return createHash("md5")
    .update([scriptName, ...values, secretKey].join(";"))
    .digest("hex");
}

/** The script name of a signature is the last segment of the URL path. */
export function getScriptName(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1);
}

export function createSalt(): string {
  return randomUUID().replaceAll("-", "");
}

export function computeSignature(scriptName: string, message: Message, secretKey: string): string {
  return hashValues(scriptName, getSortedValues(message), secretKey);
}

export function signMessage(scriptName: string, message: Message, secretKey: string): Message {
  return [...message, { name: "pg_sig", value: computeSignature(scriptName, message, secretKey) }];
}

export function signForm(
  scriptName: string,
  form: Record<string, string>,
  secretKey: string,
): URLSearchParams {
  const signature = computeSignature(scriptName, createMessage(form), secretKey);
  return new URLSearchParams({ ...form, pg_sig: signature });
}

/** Sources disagree on whether the provider signs empty values, so both forms are accepted. */
export function hasValidSignature(
  scriptName: string,
  message: Message,
  secretKey: string,
): boolean {
  const signature = getText(message, "pg_sig") ?? "";
  if (!/^[0-9a-f]{32}$/.test(signature)) return false;
  const values = getSortedValues(message);
  return [values, values.filter((value) => value !== "")].some((signedValues) =>
    timingSafeEqual(
      Buffer.from(signature),
      Buffer.from(hashValues(scriptName, signedValues, secretKey)),
    ),
  );
}
