import { expect, type Page } from "@playwright/test";
import { messages } from "../../server/admin/src/features/halls/messages";
import { describeAdminVariants, test } from "../support/scenarios";

const SECTIONS = [
  { name: "Партер, левая сторона", seatCount: 4, zone: "B" },
  { name: "Партер, центр", seatCount: 12, zone: "A" },
  { name: "Партер, правая сторона", seatCount: 4, zone: "B" },
  { name: "Балкон", seatCount: 26, zone: "C" },
];

function getMessages(locale?: string): typeof messages.en {
  return locale === "ru" ? messages.ru : messages.en;
}

function importPlan(page: Page, lines: string[]): Promise<void> {
  const file = { name: "plan.csv", mimeType: "text/csv", buffer: Buffer.from(lines.join("\n")) };
  return page.locator("input[type=file]").setInputFiles(file);
}

describeAdminVariants(() => {
  test("hall list and editor", async ({ page, locale, openAdmin, capture }) => {
    const { halls } = getMessages(locale);
    await openAdmin("admin", "/halls");
    await expect(page.getByRole("row").nth(1)).toBeVisible();
    await capture("halls-list");

    await openAdmin("admin", "/halls/main-hall");
    await page.getByRole("application").press("ArrowRight");
    await page.getByRole("application").press("Space");
    await capture("halls-editor", { fullPage: true });

    await page.getByRole("button", { name: halls.plan.removeSeats }).click();
    await page.getByRole("button", { name: halls.editor.save }).click();
    await expect(page.getByRole("alert").getByRole("listitem").first()).toBeVisible();
    await capture("halls-sold-seat");
  });

  test("new price zone", async ({ page, locale, openAdmin, capture }) => {
    const { halls } = getMessages(locale);
    await openAdmin("admin", "/halls/main-hall");
    await page.getByRole("application").press("ArrowRight");
    await page.getByRole("application").press("Space");
    await page.getByRole("combobox", { name: halls.fields.zone }).fill("VIP");
    await page.getByRole("button", { name: halls.plan.setZone }).click();
    await page.getByRole("button", { name: halls.editor.save }).click();
    await expect(page.getByRole("dialog")).toBeVisible();
    await capture("halls-new-zone");
  });

  test("hall import", async ({ page, locale, openAdmin, capture }) => {
    const { halls } = getMessages(locale);
    await openAdmin("admin", "/halls/create");
    await expect(page.getByText(halls.import.drop)).toBeVisible();
    await capture("halls-new");

    await importPlan(page, ["Ряд;Место;Зона", "1;19.янв;A", ";2;A", "2;1;"]);
    await expect(page.getByText(halls.import.failed)).toBeVisible();
    await capture("halls-import-errors");

    await page.locator("input[type=file]").setInputFiles({
      name: "saal.csv",
      mimeType: "text/csv",
      buffer: Buffer.from("section,row,seat\nSüd,1,1", "latin1"),
    });
    await expect(page.getByRole("alert")).toContainText("Windows-1251");
    await capture("halls-import-encoding");

    const rowLines = SECTIONS.flatMap(({ name, seatCount, zone }) =>
      Array.from(
        { length: 8 },
        (_, index) => `${name};${index + 1};1;${seatCount + index};${zone}`,
      ),
    );
    await importPlan(page, ["Сектор;Ряд;Место с;Место по;Зона", ...rowLines]);
    await expect(page.getByRole("application")).toBeVisible();
    await capture("halls-import", { fullPage: true });
  });

  test("hall builder", async ({ page, locale, openAdmin, capture }) => {
    const { builder, source } = getMessages(locale).halls;
    await openAdmin("admin", "/halls/create");
    await page.getByRole("button", { name: source.builder }).click();
    await page.getByRole("textbox", { name: builder.aislesAfter }).fill("5, 15");
    await page.getByRole("slider").press("End");
    await page.getByRole("button", { name: builder.addRows }).click();
    await page.getByRole("textbox", { name: builder.zone }).last().fill("B");
    await page.getByRole("button", { name: builder.draw }).click();
    await expect(page.getByRole("application")).toBeVisible();
    await capture("halls-builder", { fullPage: true });
  });
});
