import { expect, it } from "vitest";
import { createTestApp } from "../../../test/createTestApp.ts";
import { createStaff } from "../../../test/factories.ts";
import { createPaidOrder } from "../../../test/purchases.ts";
import { refunds } from "../../db/schema/orders.ts";

it("erases the reason of a staff refund when its viewer deletes the account", async () => {
  const app = await createTestApp();
  const { viewer, order } = await createPaidOrder(app);
  const staff = await createStaff(app);
  await app
    .request(staff)
    .post(`/staff/orders/${order.id}/refund`)
    .send({ reason: `${viewer.email} is ill` });

  await app.request(viewer).delete("/me").expect(204);

  expect(await app.db.select().from(refunds)).toMatchObject([{ cause: "staff", reason: null }]);
});
