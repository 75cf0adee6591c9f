import type { Locator, Page } from "@playwright/test";

/** The admin routes that load data as they open. */
export const LIST_PAGE_NAMES = [
  "dashboard",
  "ledger",
  "tour-planning",
  "shows",
  "performances",
  "cities",
  "halls",
  "seasons",
  "box-office",
  "orders",
  "support-threads",
  "posts",
  "members",
  "audit-entries",
];

/** The heading under the icon of an `EmptyState` or an `ErrorState`. */
export function getEmptyStateHeading(page: Page): Locator {
  return page.locator("main .MuiAvatar-root + h2").first();
}

export async function fillEnglishText(page: Page, groupName: string, text: string): Promise<void> {
  await page.getByRole("group", { name: groupName }).getByLabel("English").fill(text);
}

export async function chooseOption(page: Page, label: string, optionName: string): Promise<void> {
  await page.getByRole("combobox", { name: label }).click();
  await page.getByRole("option", { name: optionName }).first().click();
}

export async function confirmDialog(page: Page, buttonName: string): Promise<void> {
  await page.getByRole("dialog").getByRole("button", { name: buttonName }).click();
}
