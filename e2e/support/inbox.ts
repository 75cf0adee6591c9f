import { expect } from "@playwright/test";
import { requestJson } from "./api";

export type Email = {
  id: string;
  to: string;
  subject: string;
  text: string;
  html: string;
  /** `path` is relative to the inbox URL. */
  attachments: { filename: string; contentType: string; path: string }[];
};

export type Inbox = {
  /** Oldest first. */
  readEmails(address: string): Promise<Email[]>;
  /** Waits for a code that no earlier call returned. */
  readSignInCode(address: string): Promise<string>;
};

export function createInbox(inboxUrl: string): Inbox {
  const readEmailIds = new Set<string>();
  const findCode = (email: Email): string | undefined => /\b\d{6}\b/.exec(email.subject)?.[0];

  async function readEmails(address: string): Promise<Email[]> {
    const url = `${inboxUrl}/messages?to=${encodeURIComponent(address)}`;
    return (await requestJson<{ items: Email[] }>("GET", url)).items;
  }

  async function readSignInCode(address: string): Promise<string> {
    let code = "";
    await expect(async () => {
      const email = (await readEmails(address)).findLast(findCode);
      if (!email || readEmailIds.has(email.id))
        throw new Error(`No new sign-in code: to=${address}`);
      readEmailIds.add(email.id);
      code = findCode(email) ?? "";
    }).toPass({ timeout: 15_000 });
    return code;
  }

  return { readEmails, readSignInCode };
}
