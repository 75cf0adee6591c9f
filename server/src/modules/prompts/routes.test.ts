import { describe, expect, it } from "vitest";
import { checkInTicket } from "../../../test/checkIns.ts";
import { createTestApp } from "../../../test/createTestApp.ts";
import { createViewer } from "../../../test/factories.ts";
import { createPaidOrder } from "../../../test/purchases.ts";

async function listPrompts(app, viewer) {
  return (await app.request(viewer).get("/me/prompts").expect(200)).body.items;
}

async function createAttendee(app) {
  const purchase = await createPaidOrder(app, { seatIds: ["s1", "s2"] });
  await checkInTicket(app, purchase.tickets[0]);
  return { ...purchase, prompts: await listPrompts(app, purchase.viewer) };
}

describe("prompts", () => {
  it("lists a prompt of each kind with the show's title", async () => {
    const { prompts } = await createAttendee(await createTestApp());
    expect(prompts).toMatchObject([
      { kind: "vote_attended", showTitle: "Kyz Zhibek" },
      { kind: "review", showTitle: "Kyz Zhibek" },
    ]);
  });

  it("keeps a prompt dismissed when another ticket is scanned", async () => {
    const app = await createTestApp();
    const { viewer, tickets, prompts } = await createAttendee(app);

    await app.request(viewer).post(`/me/prompts/${prompts[0].id}/dismiss`).expect(204);
    await checkInTicket(app, tickets[1]);

    expect(await listPrompts(app, viewer)).toEqual([prompts[1]]);
  });

  it("returns 404 for another viewer's prompt", async () => {
    const app = await createTestApp();
    const { prompts } = await createAttendee(app);
    const request = app.request(await createViewer(app));
    await request.post(`/me/prompts/${prompts[0].id}/dismiss`).expect(404);
  });
});
