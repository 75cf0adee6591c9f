import { expect, type Page } from "@playwright/test";
import type { Ticket } from "@/lib/api/generated/types.gen";
import type { StaffSession, Viewer } from "./accounts";
import type { Api } from "./api";
import { openAdmin } from "./browserSessions";
import { checkInTicket } from "./tickets";

export const SCANNER_PATH = "/admin/scanner/";

type ScannerOptions = { session: StaffSession; performanceId: string; entrance?: string };

/**
 * Opens the scanner at a performance, in either language, and waits until it can work offline.
 * `adminUrl` is the fixture of that name.
 */
export async function openScanner(
  page: Page,
  adminUrl: string,
  { session, performanceId, entrance = "North" }: ScannerOptions,
): Promise<void> {
  await openAdmin(page, new URL(adminUrl).origin, { session, path: SCANNER_PATH });
  await page.locator(`input[value="${performanceId}"]`).check();
  await page.getByRole("textbox").fill(entrance);
  await page.keyboard.press("Enter");
  await expect(page.getByRole("status")).toContainText(/Ticket list from|Список билетов на/);
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}

/** Types as a USB scanner does: without choosing a field, and with Enter at the end. */
export async function scanByKeyboard(page: Page, input: string): Promise<void> {
  await page.keyboard.type(input);
  await page.keyboard.press("Enter");
}

/** Admits a ticket through the API, as a second scanner would. */
export function admitAtEntrance(
  api: Api,
  { token }: StaffSession,
  ticket: Ticket,
  entrance: string,
): Promise<string> {
  const { qrPayload: input, performance } = ticket;
  return checkInTicket(api, { token, performanceId: performance.id, input, entrance });
}

export function listTickets(api: Api, { token }: Viewer): Promise<Ticket[]> {
  return api.list<Ticket>("/me/tickets", { token });
}
