import { and, eq } from "drizzle-orm";
import { expect, it } from "vitest";
import { createTestApp } from "../../../test/createTestApp.ts";
import { createStaff } from "../../../test/factories.ts";
import { staffMembers } from "../../db/schema/staff.ts";

function updateMember(app, caller, member, changes) {
  const body = {
    email: member.email,
    name: member.name,
    role: member.role,
    isActive: true,
    ...changes,
  };
  return app.request(caller).put(`/staff/members/${member.id}`).send(body);
}

it("normalizes the e-mail address of a new member", async () => {
  const app = await createTestApp();
  const admin = await createStaff(app);

  const response = await app
    .request(admin)
    .post("/staff/members")
    .send({ email: " Marat@Example.kz ", name: "Marat", role: "box_office" })
    .expect(201);

  expect(response.body).toMatchObject({ email: "marat@example.kz", isActive: true });
});

it("reports a duplicate address as an error of the email field", async () => {
  const app = await createTestApp();
  const admin = await createStaff(app);

  const response = await app
    .request(admin)
    .post("/staff/members")
    .send({ email: admin.email.toUpperCase(), name: "Marat", role: "support" })
    .expect(400);

  expect(response.body.fields).toEqual({ email: "A staff member already has this address." });
});

it("applies a role change to an existing session", async () => {
  const app = await createTestApp();
  const [admin, member] = [await createStaff(app), await createStaff(app)];

  await updateMember(app, admin, member, { role: "scanner" }).expect(200);

  await app.request(member).get("/staff/members").expect(403);
});

it("ends the sessions of a deactivated member", async () => {
  const app = await createTestApp();
  const [admin, member] = [await createStaff(app), await createStaff(app, "support")];

  await updateMember(app, admin, member, { isActive: false }).expect(200);

  await app.request(member).get("/staff/me").expect(401);
});

it("does not restore old sessions on reactivation", async () => {
  const app = await createTestApp();
  const [admin, member] = [await createStaff(app), await createStaff(app, "support")];
  await updateMember(app, admin, member, { isActive: false }).expect(200);

  await updateMember(app, admin, member, { isActive: true }).expect(200);

  await app.request(member).get("/staff/me").expect(401);
});

it("ends the sessions of a member whose address changes", async () => {
  const app = await createTestApp();
  const [admin, member] = [await createStaff(app), await createStaff(app, "support")];

  await updateMember(app, admin, member, { email: "dinara@example.kz" }).expect(200);

  await app.request(member).get("/staff/me").expect(401);
});

it.each([{ role: "support" }, { isActive: false }])(
  "refuses %o for the last active admin",
  async (changes) => {
    const app = await createTestApp();
    const [admin, formerAdmin] = [await createStaff(app), await createStaff(app)];
    await updateMember(app, admin, formerAdmin, { isActive: false }).expect(200);

    const response = await updateMember(app, admin, admin, changes).expect(409);

    expect(response.body.code).toBe("last_admin");
  },
);

it("keeps one admin when two admins demote themselves in parallel", async () => {
  const app = await createTestApp();
  const admins = [await createStaff(app), await createStaff(app)];

  await Promise.all(admins.map((admin) => updateMember(app, admin, admin, { role: "support" })));

  const isActiveAdmin = and(eq(staffMembers.role, "admin"), eq(staffMembers.isActive, true));
  expect(await app.db.$count(staffMembers, isActiveAdmin)).toBe(1);
});

it("searches members by address in any letter case", async () => {
  const app = await createTestApp();
  const [admin, member] = [await createStaff(app), await createStaff(app, "support")];

  const response = await app
    .request(admin)
    .get("/staff/members")
    .query({ q: member.email.toUpperCase() });

  expect(response.body).toMatchObject({ total: 1, items: [{ id: member.id }] });
});
