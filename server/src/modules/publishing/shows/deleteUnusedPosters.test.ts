import { expect, it } from "vitest";
import { createTestApp } from "../../../../test/createTestApp.ts";
import { createShow } from "../../../../test/factories.ts";
import { DAY_MS } from "../../../lib/clock.ts";
import { storePoster } from "../../catalog/posters.ts";

it.each([
  { isUsed: false, ageMs: 30 * DAY_MS, expectedStatus: 200 },
  { isUsed: false, ageMs: 30 * DAY_MS + 1, expectedStatus: 404 },
  { isUsed: true, ageMs: 365 * DAY_MS, expectedStatus: 200 },
])(
  "returns $expectedStatus for a poster with isUsed=$isUsed and ageMs=$ageMs",
  async ({ isUsed, ageMs, expectedStatus }) => {
    const app = await createTestApp();
    const images = { thumbnail: Buffer.from("thumbnail"), full: Buffer.from("full") };
    const posterId = await storePoster(app.db, images, app.clock.now());
    await createShow(app, { posterId: isUsed ? posterId : null });
    app.clock.advance(ageMs);

    await app.runBackgroundWork();

    const response = await app.request().get(`/posters/${posterId}/full.jpg`);
    expect(response.status).toBe(expectedStatus);
  },
);
