import { expect, it } from "vitest";
import { createTestApp } from "../../test/createTestApp.ts";
import { createViewer } from "../../test/factories.ts";
import { defineLookup } from "./lookup.ts";
import { profiles } from "./schema/profiles.ts";
import { matchAnyOf } from "./statement.ts";

const lookUpProfile = defineLookup(
  (db) => db.select().from(profiles).where(matchAnyOf(profiles.userId, "keys")).prepare(),
  (row) => row.userId,
);

it("gives each concurrent call only the rows of its key", async () => {
  const app = await createTestApp();
  const [first, second] = [await createViewer(app), await createViewer(app)];

  const results = await Promise.all(
    [second.userId, "unknown", first.userId].map((userId) => lookUpProfile(app.db, userId)),
  );

  expect(results).toMatchObject([[{ email: second.email }], [], [{ email: first.email }]]);
});
