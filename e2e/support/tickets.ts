import { randomUUID } from "node:crypto";
import { expect, type Page } from "@playwright/test";
import jsQR from "jsqr";
import { PNG } from "pngjs";
import type { PdfDocument } from "@/services/sharing";
import type { Api } from "./api";

/** A4 in CSS pixels. */
const PAGE_SIZE = { width: 794, height: 1123 };

export function decodeQrCode(png: Buffer): string | undefined {
  const { data, width, height } = PNG.sync.read(png);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

/** Decodes the ticket's QR code from the pixels on screen, retrying while a toast covers it. */
export async function scanVisibleTicket(page: Page): Promise<string | undefined> {
  const qrCode = page.getByRole("img", { name: "Ticket QR code" });
  let payload: string | undefined;
  await expect(async () => {
    payload = decodeQrCode(await qrCode.screenshot());
    expect(payload).toBeDefined();
  }).toPass({ timeout: 15_000 });
  return payload;
}

type Scan = { token: string; performanceId: string; input?: string; entrance?: string };

/** Returns the scan's result, such as "accepted". */
export async function checkInTicket(
  api: Api,
  { token, entrance = "Main", ...scan }: Scan,
): Promise<string> {
  const body = { id: randomUUID(), entrance, ...scan };
  return (await api.post<{ result: string }>("/staff/check-ins", { token, body })).result;
}

/** Lays out the document last handed to the share sheet in a new page, with print styles. */
export async function openSharedDocument(appPage: Page): Promise<Page> {
  const readDocument = (): Promise<PdfDocument | undefined> =>
    appPage.evaluate("window.sahnaFakes.sharing.sharedDocuments.at(-1)");
  await expect.poll(readDocument).toBeDefined();

  const page = await appPage.context().newPage();
  await page.setViewportSize(PAGE_SIZE);
  await page.emulateMedia({ media: "print" });
  await page.setContent((await readDocument())?.html ?? "");
  await page.evaluate("document.fonts.ready");
  return page;
}
