import { randomBytes } from "node:crypto";
import { requestJson, type Api } from "./api";
import type { Inbox } from "./inbox";
import type { TestServer } from "./startServer";

export type StaffRole = "admin" | "box_office" | "support" | "scanner";
export type Viewer = { token: string; email: string; userId: string };
export type StaffSession = {
  token: string;
  staffMember: { id: string; email: string; name: string; role: StaffRole };
};

type Backend = { server: TestServer; api: Api; inbox: Inbox };

export function createEmailAddress(name = "aida"): string {
  return `${name}.${randomBytes(3).toString("hex")}@example.kz`;
}

export async function signInViewer(
  { api, inbox }: Backend,
  email = createEmailAddress(),
): Promise<Viewer> {
  await api.post("/auth/code", { body: { email } });
  const code = await inbox.readSignInCode(email);
  const { token, profile } = await api.post<{ token: string; profile: { userId: string } }>(
    "/auth/verify",
    { body: { email, code } },
  );
  return { token, email, userId: profile.userId };
}

/** Creates a staff member, so that it also works on an empty database. */
export async function signInStaff(
  { server, api, inbox }: Backend,
  role: StaffRole,
): Promise<StaffSession> {
  const email = createEmailAddress("aliya");
  await requestJson("POST", `${server.controlUrl}/staff-members`, {
    body: { email, name: "Aliya", role },
  });
  await api.post("/staff/auth/code", { body: { email } });
  const code = await inbox.readSignInCode(email);
  return api.post<StaffSession>("/staff/auth/verify", { body: { email, code } });
}
