import { describe, expect, it } from "vitest";
import { createTestApp } from "../../../test/createTestApp.ts";
import { createStaff } from "../../../test/factories.ts";
import { requestSignInCode } from "../../../test/signIn.ts";
import { HOUR_MS } from "../../lib/clock.ts";

describe("staff sign-in", () => {
  it("returns a token that identifies the staff member", async () => {
    const app = await createTestApp();
    const { email } = await createStaff(app, "support");
    const code = await requestSignInCode(app, email, "/staff");
    const { body } = await app
      .request()
      .post("/staff/auth/verify")
      .send({ email, code })
      .expect(200);
    expect((await app.request(body).get("/staff/me")).body).toMatchObject({
      email,
      role: "support",
    });
  });

  it("answers 204 for an unknown address and sends nothing", async () => {
    const app = await createTestApp();
    await app.request().post("/staff/auth/code").send({ email: "unknown@example.kz" }).expect(204);
    expect(app.emails).toEqual([]);
  });

  it("does not accept the address's viewer code", async () => {
    const app = await createTestApp();
    const { email } = await createStaff(app);
    const code = await requestSignInCode(app, email);
    expect((await app.request().post("/staff/auth/verify").send({ email, code })).status).toBe(400);
  });

  it("refuses a new code after 10 wrong ones in a day", async () => {
    const app = await createTestApp();
    const { email } = await createStaff(app);
    const postVerify = (code: string) =>
      app.request().post("/staff/auth/verify").send({ email, code });
    for (let index = 0; index < 10; index++) {
      await postVerify("000000").expect(400);
      app.clock.advance(HOUR_MS);
    }
    expect((await postVerify(await requestSignInCode(app, email, "/staff"))).status).toBe(429);
  });

  it("lasts 12 hours", async () => {
    const app = await createTestApp();
    const staff = await createStaff(app);
    app.clock.advance(12 * HOUR_MS - 1000);
    await app.request(staff).get("/staff/me").expect(200);
    app.clock.advance(1000);
    expect((await app.request(staff).get("/staff/me")).status).toBe(401);
  });
});
