import { describe, expect, it } from "vitest";
import { createTestApp } from "../../../test/createTestApp.ts";
import { createHall, createPerformance, createStaff } from "../../../test/factories.ts";
import { auditEntries } from "../../db/schema/audit.ts";
import { buildHall } from "./plan/buildHall.ts";
import { MAX_FILE_BYTES } from "./plan/plannedSeat.ts";

async function createAdminClient() {
  const app = await createTestApp();
  const staff = await createStaff(app);
  return { app, staff, client: app.request(staff) };
}

function createLayout({ rowCount = 2, seatCount = 2 } = {}) {
  const rows = Array.from({ length: rowCount }, (_, index) => ({
    name: String(index + 1),
    seatCount,
    zone: index === 0 ? "Premium" : "Economy",
  }));
  return { sections: [{ name: "Партер", rows }] };
}

function createInput(overrides = {}) {
  return {
    name: { kk: "", ru: "Малый зал", en: "Small hall" },
    seats: buildHall(createLayout()),
    ...overrides,
  };
}

describe("hall previews", () => {
  it("returns the seats of a layout", async () => {
    const { client } = await createAdminClient();

    const response = await client
      .post("/staff/hall-previews/layout")
      .send(createLayout())
      .expect(200);

    expect(response.body.seats).toEqual(buildHall(createLayout()));
  });

  it("rejects a layout of more than 10,000 seats", async () => {
    const { client } = await createAdminClient();

    const response = await client
      .post("/staff/hall-previews/layout")
      .send(createLayout({ rowCount: 51, seatCount: 200 }))
      .expect(400);

    expect(response.body.fields).toEqual({ sections: "A hall can have at most 10,000 seats." });
  });

  it("reads a file with the column mapping of the query", async () => {
    const { client } = await createAdminClient();

    const response = await client
      .post("/staff/hall-previews/file?section=0&row=1&seat=2")
      .attach("file", Buffer.from("zone,row,seat\nBox,1,7"), "plan.csv")
      .expect(200);

    expect(response.body.seats).toMatchObject([{ section: "Box", zone: "A", label: "7" }]);
  });

  it("returns the issues of an invalid file", async () => {
    const { client } = await createAdminClient();

    const response = await client
      .post("/staff/hall-previews/file")
      .attach("file", Buffer.from("row,seat\n1,1\n1,1"), "plan.csv")
      .expect(200);

    expect(response.body).toMatchObject({ seats: [], issues: [{ firstLine: 2, line: 3 }] });
  });

  it("returns 413 for a file over 5 MB", async () => {
    const { client } = await createAdminClient();

    const response = await client
      .post("/staff/hall-previews/file")
      .attach("file", Buffer.alloc(MAX_FILE_BYTES + 1), "plan.csv");

    expect(response.status).toBe(413);
  });
});

describe("POST /staff/halls", () => {
  it("stores a hall that viewers read with translated section names", async () => {
    const { app, client } = await createAdminClient();
    const sectionNames = { Партер: { kk: "", ru: "", en: "Stalls" } };

    const { body: hall } = await client
      .post("/staff/halls")
      .send(createInput({ sectionNames }))
      .expect(201);

    const response = await app.request().get(`/halls/${hall.id}`).expect(200);
    expect(response.body.seats.map((seat) => `${seat.seatId} ${seat.section}`)).toEqual([
      "s1 Stalls",
      "s2 Stalls",
      "s3 Stalls",
      "s4 Stalls",
    ]);
  });

  it("stores 10,000 seats", async () => {
    const { client } = await createAdminClient();
    const seats = buildHall(createLayout({ rowCount: 100, seatCount: 100 }));

    const response = await client.post("/staff/halls").send(createInput({ seats })).expect(201);

    expect(response.body.seatCount).toBe(10_000);
  });

  it("rejects two seats with the same section, row and label", async () => {
    const { client } = await createAdminClient();
    const [seat] = createInput().seats;

    const response = await client
      .post("/staff/halls")
      .send(createInput({ seats: [seat, { ...seat, x: 30 }] }))
      .expect(400);

    expect(response.body.fields).toHaveProperty("seats");
  });

  it("rejects a translation that repeats another section's name", async () => {
    const { client } = await createAdminClient();
    const [seat] = createInput().seats;
    const seats = [seat, { ...seat, section: "Box", y: 90 }];
    const sectionNames = { Партер: { kk: "", ru: "", en: "Box" } };

    const response = await client
      .post("/staff/halls")
      .send(createInput({ seats, sectionNames }))
      .expect(400);

    expect(response.body.fields).toHaveProperty("sectionNames");
  });
});

describe("GET /staff/halls", () => {
  it("does not match the language keys of a stored name", async () => {
    const { app, client } = await createAdminClient();
    await createHall(app);

    expect((await client.get("/staff/halls").query({ q: "ru" })).body.total).toBe(0);
  });

  it("lists matching halls with their counts and their zones from the stage", async () => {
    const { app, client } = await createAdminClient();
    await createHall(app);
    await client.post("/staff/halls").send(createInput()).expect(201);

    const response = await client.get("/staff/halls").query({ q: "малый" }).expect(200);

    expect(response.body).toMatchObject({
      total: 1,
      items: [
        { seatCount: 4, sectionCount: 1, zones: ["Premium", "Economy"], performanceCount: 0 },
      ],
    });
  });
});

describe("DELETE /staff/halls/:id", () => {
  it("deletes a hall without performances", async () => {
    const { app, client } = await createAdminClient();
    const hall = await createHall(app);

    await client.delete(`/staff/halls/${hall.id}`).expect(204);

    expect((await client.get(`/staff/halls/${hall.id}`)).status).toBe(404);
  });

  it("returns 409 for a hall with a performance", async () => {
    const { app, client } = await createAdminClient();
    const { hallId } = await createPerformance(app);

    const response = await client.delete(`/staff/halls/${hallId}`).expect(409);

    expect(response.body.code).toBe("hall_in_use");
  });
});

it("audits each write to a hall", async () => {
  const { app, staff, client } = await createAdminClient();

  const { body: hall } = await client.post("/staff/halls").send(createInput()).expect(201);
  await client.put(`/staff/halls/${hall.id}`).send(createInput()).expect(200);
  await client.delete(`/staff/halls/${hall.id}`).expect(204);

  expect(await app.db.select().from(auditEntries).orderBy(auditEntries.id)).toMatchObject(
    ["hall.create", "hall.update", "hall.delete"].map((action) => ({
      action,
      staffId: staff.id,
      entityId: hall.id,
    })),
  );
});
