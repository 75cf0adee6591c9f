import { expect, it } from "vitest";
import { createTestApp } from "../../test/createTestApp.ts";
import { createPaidOrder } from "../../test/purchases.ts";
import { requestSignInCode } from "../../test/signIn.ts";
import { rateLimits, sessions, signInCodes } from "../db/schema/auth.ts";
import { jobs } from "../db/schema/jobs.ts";
import { holds } from "../db/schema/seats.ts";
import { DAY_MS } from "../lib/clock.ts";

it.each([
  [0, [1, 3, 1, 1, 1]],
  [8, [0, 0, 0, 0, 1]],
  [91, [0, 0, 0, 0, 0]],
])(
  "after %i days leaves %j codes, counters, jobs, holds and sessions",
  async (dayCount, expectedCounts) => {
    const app = await createTestApp();
    await createPaidOrder(app);
    await requestSignInCode(app, "aida@example.kz");
    await app.runBackgroundWork();

    await app.runBackgroundWork(dayCount * DAY_MS);

    const tables = [signInCodes, rateLimits, jobs, holds, sessions];
    expect(await Promise.all(tables.map((table) => app.db.$count(table)))).toEqual(expectedCounts);
  },
);
