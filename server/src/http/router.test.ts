import { describe, expect, it, vi } from "vitest";
import { createTestApp } from "../../test/createTestApp.ts";
import { createShow, createViewer } from "../../test/factories.ts";
import { createHold, getSeatStates } from "../../test/purchases.ts";

describe("invalid input", () => {
  it("returns 400 for malformed JSON", async () => {
    const app = await createTestApp();
    const response = await app
      .request()
      .post("/auth/code")
      .type("json")
      .send('{"email":')
      .expect(400);
    expect(response.body).toMatchObject({
      code: "invalid_input",
      fields: { body: expect.any(String) },
    });
  });

  it("returns 400 naming the field when the body is missing", async () => {
    const app = await createTestApp();
    const response = await app.request().post("/auth/code").expect(400);
    expect(response.body.message).toBe("email: Fill in this field.");
  });

  it("returns 413 with the limit for an oversized body", async () => {
    const app = await createTestApp();
    const response = await app
      .request()
      .post("/auth/code")
      .send({ email: "a".repeat(70_000) })
      .expect(413);
    expect(response.body).toMatchObject({ field: "body", maxBytes: 65_536 });
  });

  it.each(["/shows/%E0%A4%A", "/shows/%27%20or%201=1"])(
    "returns 400 for the path %s",
    async (path) => {
      const app = await createTestApp();
      expect((await app.request().get(path)).status).toBe(400);
    },
  );

  it("returns a translated 404 for an unknown path", async () => {
    const app = await createTestApp();
    const response = await app.request().get("/unknown").set("Accept-Language", "ru").expect(404);
    expect(response.body).toEqual({ code: "not_found", message: "Ничего не найдено." });
  });
});

describe("cached reads", () => {
  it("are compressed", async () => {
    const app = await createTestApp();
    expect((await app.request().get("/shows")).headers["content-encoding"]).toBe("gzip");
  });

  it("revalidate by ETag", async () => {
    const app = await createTestApp();
    const { headers } = await app.request().get("/shows");
    expect(
      (
        await app
          .request()
          .get("/shows")
          .set("If-None-Match", headers.etag ?? "")
      ).status,
    ).toBe(304);
  });

  it("are kept per language", async () => {
    const app = await createTestApp({ READ_CACHE_MS: "500" });
    await createShow(app);
    await app.request().get("/shows");
    expect(
      (await app.request().get("/shows").set("Accept-Language", "kk")).body.items[0].title,
    ).toBe("Қыз Жібек");
  });

  it("are shared until READ_CACHE_MS has passed", async () => {
    const app = await createTestApp({ READ_CACHE_MS: "500" });
    const { performance } = await createHold(app);
    await getSeatStates(app, performance);
    await createHold(app, { performance, seatIds: ["s2"] });
    expect(await getSeatStates(app, performance)).toEqual({ s1: "held" });
    app.clock.advance(500);
    expect(await getSeatStates(app, performance)).toEqual({ s1: "held", s2: "held" });
  });
});

describe("security headers", () => {
  it.each(["/legal/terms", "/admin/"])("give %s a content security policy", async (path) => {
    const app = await createTestApp();
    expect((await app.request().get(path)).headers["content-security-policy"]).toContain(
      "default-src 'self'",
    );
  });

  it("stop a browser from reading JSON as a page", async () => {
    const app = await createTestApp();
    expect((await app.request().get("/shows")).headers["x-content-type-options"]).toBe("nosniff");
  });
});

describe("failures", () => {
  it("returns 503 with Retry-After beyond the concurrency limit", async () => {
    const app = await createTestApp({ MAX_CONCURRENT_REQUESTS: "1" });
    let finishSending = () => {};
    const sendEmail = vi
      .spyOn(app.context.mailer, "sendEmail")
      .mockReturnValue(new Promise((resolve) => (finishSending = resolve)));
    const slowResponse = Promise.resolve(
      app.request().post("/auth/code").send({ email: "aida@example.kz" }),
    );
    await vi.waitUntil(() => sendEmail.mock.calls.length > 0, 10_000);

    const response = await app.request().get("/shows");
    finishSending();
    await slowResponse;

    expect([response.status, response.body.code, response.headers["retry-after"]]).toEqual([
      503,
      "server_busy",
      "2",
    ]);
  });

  it("returns 503 from /health when the database does not answer", async () => {
    const app = await createTestApp();
    await app.request().get("/health").expect(200);
    vi.spyOn(app.db.$client, "query").mockRejectedValueOnce(new Error("Connection lost"));
    expect((await app.request().get("/health")).status).toBe(503);
  });
});

describe("the request log", () => {
  it("carries the response's request id, but not the token or the query", async () => {
    const app = await createTestApp();
    const viewer = await createViewer(app);
    const response = await app.request(viewer).get(`/me?q=${viewer.email}`);
    expect(app.logLines.map((line) => JSON.parse(line))).toMatchObject([
      { requestId: response.headers["x-request-id"], route: "/me", status: 200 },
    ]);
    expect(app.logLines.join()).not.toMatch(/example\.kz|eyJ/);
  });
});
