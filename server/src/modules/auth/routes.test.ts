import jwt from "jsonwebtoken";
import { describe, expect, it, vi } from "vitest";
import { createTestApp, type TestApp } from "../../../test/createTestApp.ts";
import { createViewer } from "../../../test/factories.ts";
import { requestSignInCode, signIn } from "../../../test/signIn.ts";
import { rateLimits, signInCodes } from "../../db/schema/auth.ts";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../lib/clock.ts";

const email = "aida@example.kz";

function postCode(app: TestApp, address = email) {
  return app.request().post("/auth/code").send({ email: address });
}

function postVerify(app: TestApp, code: string, address = email) {
  return app.request().post("/auth/verify").send({ email: address, code });
}

function getWrongCode(code: string) {
  return code === "000000" ? "111111" : "000000";
}

describe("POST /auth/code", () => {
  it("writes the e-mail in the request's language", async () => {
    const app = await createTestApp();
    await postCode(app).set("Accept-Language", "kk-KZ").expect(204);
    expect(app.emails).toMatchObject([
      { to: email, subject: expect.stringMatching(/^Sahna-ға кіру коды: \d{6}$/) },
    ]);
  });

  it("stores and logs neither the code nor the address", async () => {
    const app = await createTestApp();
    const code = await requestSignInCode(app, email);
    const stored = JSON.stringify([
      await app.db.select().from(signInCodes),
      await app.db.select().from(rateLimits),
      app.logLines,
    ]);
    expect(stored).not.toMatch(new RegExp(`\\b${code}\\b|aida`));
  });

  it("allows one code per 60 s, however the address is typed", async () => {
    const app = await createTestApp();
    await postCode(app).expect(204);
    app.clock.advance(59_000);
    const response = await postCode(app, " Aida@Example.kz ");
    expect([response.status, response.headers["retry-after"]]).toEqual([429, "1"]);
    app.clock.advance(1000);
    await postCode(app).expect(204);
  });

  it("sends one code for parallel requests", async () => {
    const app = await createTestApp();
    await Promise.all(Array.from({ length: 10 }, () => postCode(app)));
    expect(app.emails).toHaveLength(1);
  });

  it("allows a new code at once after a successful sign-in", async () => {
    const app = await createTestApp();
    await signIn(app, email);
    expect((await postCode(app)).status).toBe(204);
  });

  it("allows five codes per hour", async () => {
    const app = await createTestApp();
    const statuses = [];
    for (let index = 0; index < 6; index++) {
      statuses.push((await postCode(app)).status);
      app.clock.advance(MINUTE_MS);
    }
    expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
  });

  it("limits an IP address, whatever X-Forwarded-For claims", async () => {
    const app = await createTestApp({ SIGN_IN_CODES_PER_IP_HOUR: "1" });
    await postCode(app, "first@example.kz").set("X-Forwarded-For", "192.0.2.1").expect(204);
    expect(
      (await postCode(app, "second@example.kz").set("X-Forwarded-For", "192.0.2.2")).status,
    ).toBe(429);
  });

  it("limits by the address that a trusted proxy appends", async () => {
    const app = await createTestApp({
      SIGN_IN_CODES_PER_IP_HOUR: "1",
      TRUSTED_PROXIES: "loopback",
    });
    await postCode(app, "first@example.kz").set("X-Forwarded-For", "192.0.2.1").expect(204);
    await postCode(app, "second@example.kz").set("X-Forwarded-For", "192.0.2.2").expect(204);
    expect(
      (await postCode(app, "third@example.kz").set("X-Forwarded-For", "192.0.2.3, 192.0.2.1"))
        .status,
    ).toBe(429);
  });

  it("returns 503 when SMTP fails, and allows a retry at once", async () => {
    const app = await createTestApp();
    vi.spyOn(app.context.mailer, "sendEmail").mockRejectedValueOnce(new Error("SMTP failed"));
    await postCode(app).expect(503);
    expect((await postCode(app)).status).toBe(204);
  });

  it.each([
    "",
    "aida",
    "aida@example.kz\r\nBcc: other@example.kz",
    "aida@example.kz, other@example.kz",
  ])("returns 400 naming email for %j", async (address) => {
    const app = await createTestApp();
    const response = await postCode(app, address).expect(400);
    expect(response.body.fields).toHaveProperty("email");
  });
});

describe("POST /auth/verify", () => {
  it("returns a 90-day token and a new profile", async () => {
    const app = await createTestApp();
    const viewer = await signIn(app, email);
    const { iat = 0, exp = 0 } = jwt.decode(viewer.token);
    expect((exp - iat) * 1000).toBe(90 * DAY_MS);
    expect(viewer).toMatchObject({ email, points: 0, badges: [], showNameInPosts: false });
  });

  it("treats differently typed addresses as one account", async () => {
    const app = await createTestApp();
    const first = await signIn(app, "Aida@Example.kz ");
    expect((await signIn(app, email)).userId).toBe(first.userId);
  });

  it("accepts a code pasted with a space", async () => {
    const app = await createTestApp();
    const code = await requestSignInCode(app, email);
    expect((await postVerify(app, `${code.slice(0, 3)} ${code.slice(3)}`)).status).toBe(200);
  });

  it("accepts a code once, also in parallel", async () => {
    const app = await createTestApp();
    const code = await requestSignInCode(app, email);
    const responses = await Promise.all([
      postVerify(app, code),
      postVerify(app, code),
      postVerify(app, code),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  it.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 400],
  ])("answers a code that is %i ms old with %i", async (ageMs, expectedStatus) => {
    const app = await createTestApp();
    const code = await requestSignInCode(app, email);
    app.clock.advance(ageMs);
    expect((await postVerify(app, code)).status).toBe(expectedStatus);
  });

  it("answers five of ten parallel wrong codes with 400 and the rest with 429", async () => {
    const app = await createTestApp();
    const wrongCode = getWrongCode(await requestSignInCode(app, email));
    const responses = await Promise.all(
      Array.from({ length: 10 }, () => postVerify(app, wrongCode)),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([
      ...Array(5).fill(400),
      ...Array(5).fill(429),
    ]);
  });

  it("refuses the right code as the sixth attempt, with Retry-After", async () => {
    const app = await createTestApp();
    const code = await requestSignInCode(app, email);
    for (let index = 0; index < 5; index++) await postVerify(app, getWrongCode(code)).expect(400);
    const response = await postVerify(app, code);
    expect([response.status, response.headers["retry-after"]]).toEqual([429, "600"]);
  });

  it("refuses a new code after 20 wrong ones in a day", async () => {
    const app = await createTestApp();
    for (let codeIndex = 0; codeIndex < 4; codeIndex++) {
      const wrongCode = getWrongCode(await requestSignInCode(app, email));
      for (let index = 0; index < 5; index++) await postVerify(app, wrongCode).expect(400);
      app.clock.advance(HOUR_MS);
    }
    expect((await postVerify(app, await requestSignInCode(app, email))).status).toBe(429);
  });
});

describe("a viewer session", () => {
  it("ends at once on sign-out", async () => {
    const app = await createTestApp();
    const viewer = await createViewer(app);
    await app.request(viewer).post("/auth/sign-out").expect(204);
    expect((await app.request(viewer).get("/me")).status).toBe(401);
  });

  it("ends after 90 days", async () => {
    const app = await createTestApp();
    const viewer = await createViewer(app);
    app.clock.advance(90 * DAY_MS);
    expect((await app.request(viewer).get("/me")).status).toBe(401);
  });

  it("is refused without the token's signature", async () => {
    const app = await createTestApp();
    const [, payload] = (await createViewer(app)).token.split(".");
    const header = Buffer.from('{"alg":"none"}').toString("base64url");
    expect((await app.request({ token: `${header}.${payload}.` }).get("/me")).status).toBe(401);
  });
});
