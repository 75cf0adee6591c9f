import type { TestApp } from "./createTestApp.ts";
import { createStaff } from "./factories.ts";

/** The month in which the test clock starts. */
export const TEST_PERIOD = { from: "2027-03-01", to: "2027-03-31" };

/** Requests `/staff/reports/<path>` as an admin, for `TEST_PERIOD` unless `query` overrides it. */
export async function requestReport(app: TestApp, path: string, query: object = {}) {
  return app
    .request(await createStaff(app))
    .get(`/staff/reports/${path}`)
    .query({ ...TEST_PERIOD, ...query });
}

export async function getReport(app: TestApp, path: string, query: object = {}) {
  const response = await requestReport(app, path, query);
  if (!response.ok) throw new Error(`Report failed: path=${path}, status=${response.status}`);
  return response.body;
}

/** Requests a refund as staff. It completes with the next background work. */
export async function requestStaffRefund(app: TestApp, order: { id: string }) {
  await app
    .request(await createStaff(app))
    .post(`/staff/orders/${order.id}/refund`)
    .send({ reason: "The viewer is ill" })
    .expect(200);
}
