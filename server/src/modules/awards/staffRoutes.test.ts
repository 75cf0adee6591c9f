import { addHours } from "date-fns";
import { describe, expect, it } from "vitest";
import { createTestApp } from "../../../test/createTestApp.ts";
import { createPerformance, createShow, createStaff } from "../../../test/factories.ts";
import { createSeason, getCurrentSeason } from "../../../test/seasons.ts";
import { castVote } from "../../../test/votes.ts";
import { auditEntries } from "../../db/schema/audit.ts";

const seasonInput = {
  title: { kk: "", ru: "Сезон 2027", en: "" },
  startsAt: "2027-03-01T00:00:00+05:00",
  endsAt: "2027-06-01T00:00:00+05:00",
};

async function createAdminApp() {
  const app = await createTestApp();
  const staff = await createStaff(app);
  return { app, staff, admin: app.request(staff) };
}

describe("writing a season", () => {
  it("creates an open season that viewers see", async () => {
    const { app, admin } = await createAdminApp();

    await admin.post("/staff/seasons").send(seasonInput).expect(201);

    expect(await getCurrentSeason(app)).toMatchObject({
      title: "Сезон 2027",
      state: "open",
      endsAt: "2027-05-31T19:00:00.000Z",
    });
  });

  it.each([
    ["before the start", { startsAt: "2027-07-01T00:00:00Z" }],
    ["in the past", { startsAt: "2026-01-01T00:00:00Z", endsAt: "2026-06-01T00:00:00Z" }],
    ["beyond the year 9999 in UTC", { endsAt: "9999-12-31T23:00:00-05:00" }],
    ["that is not a time", { endsAt: "soon" }],
  ])("returns 400 for an end %s", async (_description, changes) => {
    const { admin } = await createAdminApp();

    const response = await admin
      .post("/staff/seasons")
      .send({ ...seasonInput, ...changes })
      .expect(400);

    expect(Object.keys(response.body.fields)).toEqual(["endsAt"]);
  });

  it("changes the title and dates", async () => {
    const { app, admin } = await createAdminApp();
    const season = await createSeason(app);

    await admin.put(`/staff/seasons/${season.id}`).send(seasonInput).expect(200);

    expect((await getCurrentSeason(app))?.endsAt).toBe("2027-05-31T19:00:00.000Z");
  });

  it("deletes a season that is not closed", async () => {
    const { app, admin } = await createAdminApp();
    const season = await createSeason(app);

    await admin.delete(`/staff/seasons/${season.id}`).expect(204);

    await admin.get("/staff/seasons").expect(200, { items: [], total: 0 });
  });

  it("returns 403 to a role other than admin", async () => {
    const app = await createTestApp();

    await app
      .request(await createStaff(app, "support"))
      .post("/staff/seasons")
      .send(seasonInput)
      .expect(403);
  });
});

describe("finalists", () => {
  it("moves the season to finalists", async () => {
    const { app, admin } = await createAdminApp();
    const [season, show] = [await createSeason(app), await createShow(app)];

    await admin
      .put(`/staff/seasons/${season.id}/finalists`)
      .send({ showIds: [show.id] })
      .expect(200);

    expect(await getCurrentSeason(app)).toMatchObject({
      state: "finalists",
      finalistShowIds: [show.id],
    });
  });

  it("returns the season to open when the list is emptied", async () => {
    const { app, admin } = await createAdminApp();
    const season = await createSeason(app, { finalistShowIds: [(await createShow(app)).id] });

    await admin.put(`/staff/seasons/${season.id}/finalists`).send({ showIds: [] }).expect(200);

    expect((await getCurrentSeason(app))?.state).toBe("open");
  });

  it("returns 400 for an unpublished show", async () => {
    const { app, admin } = await createAdminApp();
    const [season, draft] = [await createSeason(app), await createShow(app, { published: false })];

    await admin
      .put(`/staff/seasons/${season.id}/finalists`)
      .send({ showIds: [draft.id] })
      .expect(400);
  });

  it("ranks every published show, including one without votes", async () => {
    const { app, admin } = await createAdminApp();
    const [season, show] = [await createSeason(app), await createShow(app)];
    const { vote } = await castVote(app, await createPerformance(app));

    const response = await admin.get(`/staff/seasons/${season.id}/ranking`).expect(200);

    expect(response.body.items).toMatchObject([
      { showId: vote.showId, score: 1 },
      { showId: show.id, score: 0 },
    ]);
  });
});

describe("closing early", () => {
  it("stores the winner and audits the staff member", async () => {
    const { app, admin, staff } = await createAdminApp();
    const show = await createShow(app);
    const season = await createSeason(app, { finalistShowIds: [show.id] });

    const response = await admin.post(`/staff/seasons/${season.id}/close`).expect(200);

    expect(response.body).toMatchObject({ state: "closed", winnerShowId: show.id });
    expect(await app.db.select().from(auditEntries)).toMatchObject([
      { action: "season.close", staffId: staff.id, entityId: season.id },
    ]);
  });

  it("returns 409 without finalists", async () => {
    const { app, admin } = await createAdminApp();
    const season = await createSeason(app);

    const response = await admin.post(`/staff/seasons/${season.id}/close`).expect(409);

    expect(response.body.code).toBe("no_finalists");
  });

  it("returns 409 before the season starts", async () => {
    const { app, admin } = await createAdminApp();
    const season = await createSeason(app, {
      startsAt: addHours(app.clock.now(), 1),
      finalistShowIds: [(await createShow(app)).id],
    });

    const response = await admin.post(`/staff/seasons/${season.id}/close`).expect(409);

    expect(response.body.code).toBe("season_not_started");
  });

  it.each([
    ["put", "", seasonInput],
    ["put", "/finalists", { showIds: [] }],
    ["post", "/close", {}],
    ["delete", "", {}],
  ] as const)(
    "returns 409 for %s /staff/seasons/:id%s afterwards",
    async (method, suffix, body) => {
      const { app, admin } = await createAdminApp();
      const season = await createSeason(app, { finalistShowIds: [(await createShow(app)).id] });
      await admin.post(`/staff/seasons/${season.id}/close`).expect(200);

      const response = await admin[method](`/staff/seasons/${season.id}${suffix}`)
        .send(body)
        .expect(409);

      expect(response.body.code).toBe("season_closed");
    },
  );
});
