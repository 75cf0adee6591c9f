import { expect } from "@playwright/test";
import { test } from "./support/fixtures";

test("carries a request about an order to the admin and the reply back", async ({
  page,
  signInViewer,
  buyTickets,
  openApp,
  openScreen,
  openAdmin,
  advanceClock,
  readEmails,
}) => {
  const question = "Сәлеметсіз бе! Can I change my seats?";
  const reply = "Yes: request a refund and buy new ones 🎭";
  const viewer = await signInViewer();
  await buyTickets({ viewer });

  await openApp({ city: "almaty", viewer });
  await openScreen("SupportThreads");
  await page.getByRole("button", { name: "New request" }).tap();
  await page.getByRole("button", { name: "Order status" }).tap();
  await page.getByRole("textbox", { name: "Message" }).fill(question);
  await page.getByRole("button", { name: "Choose an order" }).tap();
  await page.getByRole("radio", { name: /Order \d{4}/ }).tap();
  await page.getByRole("button", { name: "Send" }).tap();
  await expect(page.getByText("We have your message.")).toBeVisible();

  await openAdmin("support", "/support-threads");
  await page.getByRole("link", { name: viewer.email }).click();
  await expect(page.getByRole("region", { name: "Conversation" })).toContainText(question);
  await expect(page.getByRole("region", { name: "Order" }).getByRole("link")).toHaveAttribute(
    "href",
    /#\/orders\/.+/,
  );
  await page.getByRole("textbox", { name: "Your reply" }).fill(reply);
  await page.getByRole("button", { name: "Send reply" }).click();
  await expect(page.getByText("Answered", { exact: true })).toBeVisible();

  await advanceClock(0);
  await expect
    .poll(async () => (await readEmails(viewer.email)).map(({ subject }) => subject))
    .toContain("The festival team replied");

  await openApp({ city: "almaty", viewer });
  await openScreen("SupportThreads");
  await page.getByRole("button", { name: /New reply/ }).tap();
  await expect(page.getByText(reply).last()).toBeVisible();
  await page.getByRole("textbox", { name: "Your reply" }).fill("Thank you!");
  await page.getByRole("button", { name: "Send" }).tap();
  await expect(page.getByText("We have your message.")).toBeVisible();
});

test("lets staff close a request", async ({ page, api, signInViewer, openAdmin }) => {
  const { token } = await signInViewer();
  const body = { id: crypto.randomUUID(), topic: "partnership", text: "Shall we cooperate?" };
  await api.post("/support/threads", { token, body });

  await openAdmin("support", `/support-threads/${body.id}`);
  await page.getByRole("button", { name: "Close request" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Close request" }).click();

  await expect(page.getByText("Closed", { exact: true })).toBeVisible();
  expect(await api.list("/support/threads", { token })).toMatchObject([{ status: "closed" }]);
});
