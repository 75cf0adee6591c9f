import { sql } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { createInvitation } from "../../../test/boxOffice.ts";
import { checkInTicket } from "../../../test/checkIns.ts";
import { createPost, createSupportThread, getPostPage } from "../../../test/community.ts";
import { createTestApp, type TestApp } from "../../../test/createTestApp.ts";
import { createPerformance } from "../../../test/factories.ts";
import { createNotification, createSeatAlert } from "../../../test/notifications.ts";
import { createHold, createPaidOrder, getSeatStates } from "../../../test/purchases.ts";
import { signIn } from "../../../test/signIn.ts";
import { listTableNames } from "../../../test/testDatabase.ts";
import { castVote, getVoteTotals } from "../../../test/votes.ts";

const EMAIL = "aida.unique@example.kz";
const NAME = "Аида Нұрланқызы";

async function findTablesContaining(app: TestApp, text: string) {
  const tableNames = [];
  for (const tableName of await listTableNames(app.db)) {
    const [rows] = await app.db.execute(sql`select * from ${sql.identifier(tableName)}`);
    if (JSON.stringify(rows).includes(text)) tableNames.push(tableName);
  }
  return tableNames;
}

/** A viewer who has used every feature that stores something about them. */
async function createActiveViewer(app: TestApp) {
  const viewer = await signIn(app, EMAIL);
  await app
    .request(viewer)
    .patch("/me")
    .send({ displayName: NAME, showNameInPosts: true })
    .expect(200);
  await app.request(viewer).put("/me/device").send({ platform: "ios" }).expect(204);
  const { tickets } = await createPaidOrder(app, { viewer, seatIds: ["s1", "s2"] });
  await checkInTicket(app, tickets[0]!);
  await createInvitation(app, { viewer });
  await createHold(app, { viewer });
  await createPost(app, { viewer, text: `${NAME} was here` });
  await createSupportThread(app, { viewer, text: `I am ${NAME}, write to ${EMAIL}` });
  await createSeatAlert(app, viewer);
  await createNotification(app, viewer);
  await app.request(viewer).post("/me/export").expect(202);
  return viewer;
}

describe("DELETE /me", () => {
  it("makes the old token return 401", async () => {
    const app = await createTestApp();
    const viewer = await signIn(app, EMAIL);

    await app.request(viewer).delete("/me").expect(204);

    expect((await app.request(viewer).get("/me")).status).toBe(401);
  });

  it("leaves the address and the name in no table once the last e-mail is sent", async () => {
    const app = await createTestApp();
    const viewer = await createActiveViewer(app);
    expect(await findTablesContaining(app, NAME)).toContain("posts");

    await app.request(viewer).delete("/me?refundOrders=true").expect(204);
    await app.runBackgroundWork();

    expect(await findTablesContaining(app, EMAIL)).toEqual([]);
    expect(await findTablesContaining(app, NAME)).toEqual([]);
  });

  it("starts an empty cabinet when the same address signs in again", async () => {
    const app = await createTestApp();
    const deletedViewer = await createActiveViewer(app);
    await app.request(deletedViewer).delete("/me").expect(204);

    const viewer = await signIn(app, EMAIL);

    expect(viewer).toMatchObject({ displayName: "", points: 0, badges: [] });
    const paths = [
      "/me/tickets",
      "/me/orders",
      "/me/votes",
      "/me/prompts",
      "/me/notifications",
      "/me/seat-alerts",
      "/support/threads",
    ];
    for (const path of paths) {
      expect((await app.request(viewer).get(path)).body.items, path).toEqual([]);
    }
  });

  it("subtracts the viewer's votes from the totals", async () => {
    const app = await createTestApp();
    const performance = await createPerformance(app);
    await castVote(app, performance);
    const { viewer } = await createPaidOrder(app, { performance });

    await app.request(viewer).delete("/me").expect(204);

    expect(await getVoteTotals(app)).toMatchObject([{ score: 1 }]);
  });

  it("leaves a placeholder for each post", async () => {
    const app = await createTestApp();
    const { viewer, showId } = await createPost(app);

    await app.request(viewer).delete("/me").expect(204);

    expect((await getPostPage(app, showId)).items).toMatchObject([
      { authorLabel: "deleted viewer", text: "" },
    ]);
  });

  it("frees the viewer's held seats", async () => {
    const app = await createTestApp();
    const { viewer, performance } = await createHold(app);

    await app.request(viewer).delete("/me").expect(204);

    expect(await getSeatStates(app, performance)).toEqual({});
  });
});
