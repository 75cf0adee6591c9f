import { expect } from "@playwright/test";
import { createEmailAddress } from "../support/accounts";
import { describeAdminVariants, test } from "../support/scenarios";

const pages = [
  { name: "admin-shows", path: "/shows", selector: "main a img" },
  { name: "admin-show-edit", path: "/shows/kyz-zhibek", selector: "main time" },
  { name: "admin-show-create", path: "/shows/create", selector: "fieldset input" },
  { name: "admin-performance-create", path: "/performances/create", selector: "fieldset input" },
  { name: "admin-cities", path: "/cities", selector: "tbody b" },
  { name: "admin-city-create", path: "/cities/create", selector: "fieldset input" },
  { name: "admin-city-edit", path: "/cities/almaty", selector: "fieldset input" },
  { name: "admin-season-create", path: "/seasons/create", selector: "fieldset input" },
  { name: "admin-staff-create", path: "/members/create", selector: "[role=radiogroup]" },
  { name: "admin-performances", path: "/performances", selector: "tbody time" },
  {
    name: "admin-performance",
    path: "/performances/cherry-orchard-almaty-1/show",
    selector: "section [role=group]",
  },
  {
    name: "admin-performance-cancelled",
    path: "/performances/inspector-oral-1/show",
    selector: "section [role=alert]",
  },
  {
    name: "admin-performance-edit",
    path: "/performances/kyz-zhibek-almaty-1",
    selector: "input[inputmode=numeric]",
  },
  { name: "admin-staff", path: "/members?sort=name&order=DESC", selector: "tbody b" },
  { name: "admin-staff-edit", path: "/members/staff-support", selector: "[role=radiogroup]" },
];

describeAdminVariants(() => {
  test("sign-in", async ({ page, openAdmin, capture }) => {
    await openAdmin(null);
    await page.getByRole("textbox").fill(createEmailAddress("saule"));
    await capture("admin-sign-in");

    await page.keyboard.press("Enter");
    await page.locator("[autocomplete=one-time-code]").fill("482915");
    await page.keyboard.press("Enter");
    await expect(page.getByRole("textbox")).toHaveAttribute("aria-invalid", "true");
    await capture("admin-sign-in-wrong-code");
  });

  for (const { name, path, selector } of pages) {
    test(name, async ({ page, openAdmin, capture }) => {
      await openAdmin("admin", path);
      await expect(page.locator(selector).first()).toBeVisible();
      await capture(name);
    });
  }

  test("schedule changes", async ({ page, openAdmin, capture }) => {
    const dialogTotals = page.getByRole("dialog").getByRole("group").first();
    await openAdmin("admin", "/performances/kyz-zhibek-almaty-1/show");
    await page.getByRole("button", { name: /^(Reschedule|Перенести)$/ }).click();
    await expect(dialogTotals).toBeVisible();
    await capture("admin-reschedule");

    await page.keyboard.press("Escape");
    await page.getByRole("button", { name: /Cancel performance|Отменить показ/ }).click();
    await expect(dialogTotals).toBeVisible();
    await capture("admin-cancel");

    await page.keyboard.press("Escape");
    await page.getByRole("button", { name: /^(Duplicate|Дублировать)$/ }).click();
    await capture("admin-duplicate");
  });

  test("the end of long forms", async ({ page, openAdmin, capture }) => {
    for (const [name, path] of [
      ["admin-show-edit-end", "/shows/kyz-zhibek"],
      ["admin-performance-edit-end", "/performances/kyz-zhibek-almaty-1"],
    ] as const) {
      await openAdmin("admin", path);
      await expect(page.locator("main time, input[inputmode=numeric]").last()).toBeVisible();
      await page.evaluate(() => scrollTo(0, document.body.scrollHeight));
      await capture(name);
    }
  });

  test("an invalid form", async ({ page, openAdmin, capture }) => {
    await openAdmin("admin", "/members/create");
    await page.locator("[name=email]").fill("saule@");
    await page.keyboard.press("Enter");
    await expect(page.locator("[name=name]")).toHaveAttribute("aria-invalid", "true");
    await capture("admin-form-invalid");
  });

  test("audit log", async ({ page, api, signInStaff, openAdmin, capture }) => {
    const { token } = await signInStaff("admin");
    const member = await api.get("/staff/members/staff-support", { token });
    await api.put("/staff/members/staff-support", { token, body: member });
    const performance = await api.get("/staff/performances/kyz-zhibek-almaty-1", { token });
    await api.put("/staff/performances/kyz-zhibek-almaty-1", { token, body: performance });
    await openAdmin("admin", "/audit-entries");
    await expect(page.locator("tbody b").first()).toBeVisible();
    await capture("admin-audit-log");
  });

  test("dark tablet", async ({ page, openAdmin, capture }) => {
    await page.emulateMedia({ colorScheme: "dark" });
    await page.setViewportSize({ width: 820, height: 800 });
    await openAdmin("admin", "/performances");
    await expect(page.locator("tbody time").first()).toBeVisible();
    await capture("admin-tablet-dark");

    await openAdmin("admin", "/performances/kyz-zhibek-almaty-1");
    await expect(page.locator("input[inputmode=numeric]").first()).toBeVisible();
    await capture("admin-tablet-dark-form");

    await page.getByRole("button", { name: /^(Menu|Меню)$/ }).click();
    await capture("admin-tablet-dark-menu");
  });
});
