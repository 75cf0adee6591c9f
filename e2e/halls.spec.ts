import { expect, type Page } from "@playwright/test";
import type { StaffHall, StaffHallSummary } from "../server/admin/src/api/generated/types.gen";
import { confirmDialog } from "./support/adminSteps";
import type { Api } from "./support/api";
import { test } from "./support/fixtures";

test.use({ serverName: "halls", viewport: { width: 1280, height: 900 }, hasTouch: false });

const PLAN_LINES = [
  "Сектор;Ряд;Место с;Место по;Зона",
  "Партер;1;1;4;A",
  "Партер;2;1;4;B",
  "Балкон;1;1;4;B",
];

function importPlan(page: Page, lines: string[]): Promise<void> {
  const file = { name: "plan.csv", mimeType: "text/csv", buffer: Buffer.from(lines.join("\r\n")) };
  return page.getByLabel("Seating plan file").setInputFiles(file);
}

async function selectFirstSeat(page: Page): Promise<void> {
  await page.getByRole("application").press("ArrowRight");
  await page.getByRole("application").press("Space");
}

async function saveHall(page: Page, api: Api, token?: string): Promise<StaffHall> {
  const name = test.info().title;
  await page.getByRole("textbox", { name: "English", exact: true }).fill(name);
  await page.getByRole("button", { name: "Save hall" }).click();
  await expect(page.getByRole("row", { name })).toBeVisible();
  const [hall] = await api.list<StaffHallSummary>(`/staff/halls?q=${encodeURIComponent(name)}`, {
    token,
  });
  return api.get(`/staff/halls/${hall?.id}`, { token });
}

test("imports a file and saves its seats", async ({ page, api, openAdmin }) => {
  const session = await openAdmin("admin", "/halls/create");

  await importPlan(page, PLAN_LINES);

  expect(await saveHall(page, api, session?.token)).toMatchObject({
    seatCount: 12,
    sectionCount: 2,
    zones: ["A", "B"],
  });
});

test("draws the plan once staff choose the section column", async ({ page, openAdmin }) => {
  await openAdmin("admin", "/halls/create");
  await importPlan(page, ["zone,row,start,end", "Left,1,1,3", "Centre,1,1,3", "Right,1,1,3"]);
  await expect(page.getByText("Choose the column that holds “Section”.")).toBeVisible();

  await page.getByRole("combobox", { name: /^zone/ }).click();
  await page.getByRole("option", { name: "Section" }).click();

  await expect(page.getByText("9 seats · 3 sections · 1 price zone")).toBeVisible();
});

test("names the lines of a duplicate seat and offers nothing to save", async ({
  page,
  openAdmin,
}) => {
  await openAdmin("admin", "/halls/create");

  await importPlan(page, [
    "section,row,seat",
    "<b>Pit</b>,1,1",
    "<b>Pit</b>,1,2",
    "<b>Pit</b>,1,2",
  ]);

  await expect(
    page.getByText("Lines 3 and 4: <b>Pit</b>, row 1, seat 2 occurs twice."),
  ).toBeVisible();
  await expect(page.getByRole("button", { name: "Save hall" })).toBeDisabled();
});

test("builds a hall from rows", async ({ page, api, openAdmin }) => {
  const session = await openAdmin("admin", "/halls/create");
  await page.getByRole("button", { name: "Build from rows" }).click();
  await page.getByRole("textbox", { name: "Rows", exact: true }).fill("A-B");
  await page.getByRole("textbox", { name: "Seats per row" }).fill("3");
  await page.getByRole("combobox", { name: "Seat numbers" }).click();
  await page.getByRole("option", { name: "Right to left" }).click();

  await page.getByRole("button", { name: "Draw the plan" }).click();

  const { seats } = await saveHall(page, api, session?.token);
  expect(seats.map((seat) => seat.row + seat.label)).toEqual(["A3", "A2", "A1", "B3", "B2", "B1"]);
});

test("sets the zone of the seats in a dragged rectangle", async ({ page, openAdmin }) => {
  await openAdmin("admin", "/halls/create");
  await importPlan(page, PLAN_LINES);
  const map = page.getByRole("application");
  await map.scrollIntoViewIfNeeded();
  const { width, height } = await map.evaluate((canvas) => ({
    width: canvas.clientWidth,
    height: canvas.clientHeight,
  }));

  await map.dragTo(map, {
    sourcePosition: { x: 20, y: 20 },
    targetPosition: { x: width / 2, y: height - 20 },
  });
  await page.getByRole("combobox", { name: "Price zone", exact: true }).fill("VIP");
  await page.getByRole("button", { name: "Set zone" }).click();

  await expect(page.getByRole("button", { name: "VIP 6" })).toBeVisible();
});

test("marks a wheelchair space", async ({ page, api, openAdmin }) => {
  const session = await openAdmin("admin", "/halls/create");
  await importPlan(page, PLAN_LINES);

  await selectFirstSeat(page);
  await page.getByRole("button", { name: "Mark for wheelchairs" }).click();

  const { seats } = await saveHall(page, api, session?.token);
  expect(seats.filter((seat) => seat.isWheelchairSpace)).toMatchObject([
    { section: "Партер", row: "1", label: "1" },
  ]);
});

test("moves a whole section", async ({ page, api, openAdmin }) => {
  const session = await openAdmin("admin", "/halls/create");
  await importPlan(page, PLAN_LINES);

  await selectFirstSeat(page);
  await page.getByRole("application").press("Shift+ArrowRight");

  const { seats } = await saveHall(page, api, session?.token);
  expect(seats.filter((seat) => seat.label === "1").map((seat) => seat.x)).toEqual([15, 15, 0]);
});

test("undoes the removal of a seat", async ({ page, openAdmin }) => {
  await openAdmin("admin", "/halls/create");
  await importPlan(page, PLAN_LINES);
  await selectFirstSeat(page);
  await page.getByRole("button", { name: "Remove seats" }).click();
  await expect(page.getByText(/^11 seats/)).toBeVisible();

  await page.getByRole("button", { name: "Undo" }).click();

  await expect(page.getByText(/^12 seats/)).toBeVisible();
});

for (const [choice, expectedHeading] of [
  ["Keep editing", "Seating plan"],
  ["Leave", "Halls"],
]) {
  test(`asks before leaving unsaved work, and obeys "${choice}"`, async ({ page, openAdmin }) => {
    await openAdmin("admin", "/halls/create");
    await importPlan(page, PLAN_LINES);
    await expect(page.getByRole("application")).toBeVisible();

    await page.getByRole("link", { name: "Back" }).click();
    await page.getByRole("dialog").getByRole("button", { name: choice }).click();

    await expect(page.getByRole("heading", { name: expectedHeading })).toBeVisible();
  });
}

test("rejects a new plan that lacks sold seats", async ({ page, openAdmin }) => {
  await openAdmin("admin", "/halls/main-hall");
  await page.getByRole("button", { name: "Import a file" }).click();
  await importPlan(page, PLAN_LINES);
  await expect(page.getByText(/^12 seats/)).toBeVisible();

  await page.getByRole("button", { name: "Save hall" }).click();

  const alert = page.getByRole("alert").filter({ hasText: "Sold and held seats can't be removed" });
  await expect(alert.getByRole("listitem").first()).toHaveText(/row \d+, seat \d+/);
});

test("asks for the price of a new zone in a hall with performances", async ({
  page,
  api,
  openAdmin,
}) => {
  await openAdmin("admin", "/halls/main-hall");
  await selectFirstSeat(page);
  await page.getByRole("combobox", { name: "Price zone" }).fill("Royal box");
  await page.keyboard.press("Enter");
  await page.getByRole("button", { name: "Save hall" }).click();

  await page.getByRole("dialog").getByLabel("Royal box").fill("30 000");
  await confirmDialog(page, "Save hall");

  await expect(page.getByText("Hall saved")).toBeVisible();
  expect(await api.list("/performances")).toContainEqual(
    expect.objectContaining({ priceByZone: expect.objectContaining({ "Royal box": 30_000 }) }),
  );
});

test("deletes a hall without performances", async ({ page, api, openAdmin }) => {
  const session = await openAdmin("admin", "/halls/create");
  await importPlan(page, PLAN_LINES);
  const hall = await saveHall(page, api, session?.token);
  await page.getByText(hall.name.en).click();

  await page.getByRole("button", { name: "Delete hall" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete hall" }).click();

  await expect(page.getByText("Hall deleted")).toBeVisible();
  await expect(page.getByRole("row", { name: hall.name.en })).toBeHidden();
});
