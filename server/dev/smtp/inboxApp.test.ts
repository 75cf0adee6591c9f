import request from "supertest";
import { expect, it } from "vitest";
import { createInboxApp } from "./inboxApp.ts";

function createEmail(overrides) {
  const content = { subject: "Tickets", text: "", html: "", attachments: [] };
  return { id: "1", receivedAt: new Date(), to: "aida@example.kz", ...content, ...overrides };
}

it("lists the messages of one recipient", async () => {
  const app = createInboxApp([
    createEmail({ id: "1" }),
    createEmail({ id: "2", to: "b@example.kz" }),
  ]);

  const response = await request(app).get("/messages").query({ to: "b@example.kz" });

  expect(response.body.items).toMatchObject([{ id: "2" }]);
});

it("keeps a message's markup out of the inbox page", async () => {
  const app = createInboxApp([createEmail({ subject: "<script>", html: '"><script>' })]);

  const response = await request(app).get("/");

  expect(response.text).toContain("&lt;script&gt;");
  expect(response.text).not.toContain("<script>");
});

it("serves an attachment", async () => {
  const file = { filename: "a.json", contentType: "application/json", content: Buffer.from("[1]") };
  const app = createInboxApp([createEmail({ attachments: [file] })]);

  const response = await request(app).get("/messages/1/attachments/0");

  expect(response.body).toEqual([1]);
});
