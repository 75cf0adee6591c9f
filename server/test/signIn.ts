import type { TestApp } from "./createTestApp.ts";

/** Requests a code and reads it from the e-mail's subject. `prefix` is `/staff` for staff. */
export async function requestSignInCode(app: TestApp, email: string, prefix = ""): Promise<string> {
  await app.request().post(`${prefix}/auth/code`).send({ email }).expect(204);
  return app.emails.at(-1)?.subject.match(/\d{6}/)?.[0] ?? "";
}

export async function signIn(app: TestApp, email: string) {
  const code = await requestSignInCode(app, email);
  const { body } = await app.request().post("/auth/verify").send({ email, code }).expect(200);
  return { ...body.profile, token: body.token };
}
