import { afterAll, beforeAll, expect, it } from "vitest";
import { closeDatabase, createDatabase } from "../src/db/client.ts";
import { staffMembers } from "../src/db/schema/staff.ts";
import { prepareDatabase, resetDevDatabase, seedEmptyDatabase } from "./demoData.ts";
import { createTemporaryDatabaseUrl, dropDatabase } from "./devDatabase.ts";

// Stands for a production database: it has data, no test logins and no _dev suffix.
const databaseUrl = createTemporaryDatabaseUrl();
const db = createDatabase(databaseUrl);

beforeAll(async () => {
  await prepareDatabase(databaseUrl, { shouldSeed: false });
  await db.insert(staffMembers).values({
    id: "1",
    email: "a@example.kz",
    name: "Aliya",
    role: "admin",
    createdAt: new Date(),
  });
});

afterAll(async () => {
  await closeDatabase(db);
  await dropDatabase(databaseUrl);
});

it("does not seed a database that has data", async () => {
  await expect(seedEmptyDatabase(databaseUrl)).rejects.toThrow("already has data");
  expect(await db.$count(staffMembers)).toBe(1);
});

it("does not reset a database that is not a development one", async () => {
  await expect(resetDevDatabase(databaseUrl)).rejects.toThrow("Not reset");
  expect(await db.$count(staffMembers)).toBe(1);
});
