import { describe, expect, it } from "vitest";
import { createTestApp } from "../../../test/createTestApp.ts";
import { createViewer } from "../../../test/factories.ts";

describe("PATCH /me", () => {
  it("changes only the given fields", async () => {
    const app = await createTestApp();
    const viewer = await createViewer(app, { showNameInPosts: true });
    const response = await app.request(viewer).patch("/me").send({ displayName: " Әйгерім 🎭 " });
    expect(response.body).toMatchObject({ displayName: "Әйгерім 🎭", showNameInPosts: true });
  });

  it("ignores fields that a viewer cannot change", async () => {
    const app = await createTestApp();
    const viewer = await createViewer(app);
    const response = await app
      .request(viewer)
      .patch("/me")
      .send({ email: "other@example.kz", points: 100 });
    expect(response.body).toMatchObject({ email: viewer.email, points: 0 });
  });

  it.each([
    ["cityId", "atlantis"],
    ["displayName", "a".repeat(41)],
    ["displayName", "two\nlines"],
  ])("returns 400 naming %s for %j", async (field, value) => {
    const app = await createTestApp();
    const response = await app
      .request(await createViewer(app))
      .patch("/me")
      .send({ [field]: value })
      .expect(400);
    expect(Object.keys(response.body.fields)).toEqual([field]);
  });
});
