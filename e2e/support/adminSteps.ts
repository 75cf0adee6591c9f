import type { Page } from "@playwright/test";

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
