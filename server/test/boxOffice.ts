import type { StaffOrder } from "../src/modules/boxOffice/schemas.ts";
import type { TestApp } from "./createTestApp.ts";
import {
  createPerformance,
  createStaff,
  createViewer,
  type TestPerformance,
  type TestViewer,
} from "./factories.ts";
import { getTickets } from "./purchases.ts";

type Invitation = { viewer?: TestViewer; performance?: TestPerformance; seatIds?: string[] };

/** Invites through the API. Creates the viewer and the performance that it is not given. */
export async function createInvitation(app: TestApp, invitation: Invitation = {}) {
  const viewer = invitation.viewer ?? (await createViewer(app));
  const performance = invitation.performance ?? (await createPerformance(app));
  const response = await app
    .request(await createStaff(app, "box_office"))
    .post(`/staff/performances/${performance.id}/invitations`)
    .send({ email: viewer.email, seatIds: invitation.seatIds ?? ["s1"] })
    .expect(201);
  const order = response.body as StaffOrder;
  const tickets = (await getTickets(app, viewer)).filter((ticket) => ticket.orderId === order.id);
  return { viewer, performance, order, tickets };
}

export async function changeSeats(
  app: TestApp,
  action: "block" | "release",
  { performance, seatIds }: { performance: { id: string }; seatIds: string[] },
) {
  return app
    .request(await createStaff(app, "box_office"))
    .post(`/staff/performances/${performance.id}/seats/${action}`)
    .send({ seatIds });
}
