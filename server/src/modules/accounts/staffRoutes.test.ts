import { describe, expect, it } from "vitest";
import { createTestApp } from "../../../test/createTestApp.ts";
import { createStaff } from "../../../test/factories.ts";
import { createPaidOrder } from "../../../test/purchases.ts";
import { auditEntries } from "../../db/schema/audit.ts";

async function createTicketHolder() {
  const app = await createTestApp();
  const { viewer, order } = await createPaidOrder(app);
  const admin = app.request(await createStaff(app));
  return { app, admin, viewer, order, path: `/staff/accounts/${viewer.userId}` };
}

describe("GET /staff/account-preview", () => {
  it("returns the viewer's own preview for an address in any letter case", async () => {
    const { app, admin, viewer } = await createTicketHolder();
    const ownPreview = await app.request(viewer).get("/me/deletion-preview").expect(200);

    const response = await admin
      .get("/staff/account-preview")
      .query({ email: ` ${viewer.email.toUpperCase()} ` });

    expect(response.body).toMatchObject({
      userId: viewer.userId,
      openOrders: ownPreview.body.items,
    });
  });

  it("returns 404 for an address without an account", async () => {
    const { admin } = await createTicketHolder();

    const response = await admin.get("/staff/account-preview").query({ email: "a@example.kz" });

    expect(response).toMatchObject({ status: 404, body: { code: "account_not_found" } });
  });
});

describe("DELETE /staff/accounts/:id", () => {
  it("ends the viewer's session", async () => {
    const { app, admin, viewer, path } = await createTicketHolder();

    await admin.delete(path).expect(204);

    expect((await app.request(viewer).get("/me")).status).toBe(401);
  });

  it.each([
    [true, "refund_requested"],
    [false, "paid"],
  ])("with refundOrders=%s leaves the order %s", async (refundOrders, expectedStatus) => {
    const { admin, order, path } = await createTicketHolder();

    await admin.delete(path).query({ refundOrders }).expect(204);

    expect((await admin.get(`/staff/orders/${order.id}`)).body.status).toBe(expectedStatus);
  });

  it("records an audit entry without the address", async () => {
    const { app, admin, viewer, path } = await createTicketHolder();

    await admin.delete(path).expect(204);

    const entries = await app.db.select().from(auditEntries);
    expect(entries).toMatchObject([{ action: "viewer.delete", entityId: viewer.userId }]);
    expect(JSON.stringify(entries)).not.toContain(viewer.email);
  });

  it("returns 404, not 401, for an account that is already deleted", async () => {
    const { admin, path } = await createTicketHolder();
    await admin.delete(path).expect(204);

    expect((await admin.delete(path)).status).toBe(404);
  });
});
