import type { Order, Ticket } from "../src/modules/orders/schemas.ts";
import type { TestApp } from "./createTestApp.ts";
import {
  createPerformance,
  createViewer,
  type TestPerformance,
  type TestViewer,
} from "./factories.ts";

// These go through the API and the payment stand-in, as the app does.

type Purchase = { viewer?: TestViewer; performance?: TestPerformance; seatIds?: string[] };

/** Creates the viewer and the performance that it is not given. The default seat is `s1`. */
export async function createHold(app: TestApp, purchase: Purchase = {}) {
  const viewer = purchase.viewer ?? (await createViewer(app));
  const performance = purchase.performance ?? (await createPerformance(app));
  const seatIds = purchase.seatIds ?? ["s1"];
  const response = await app
    .request(viewer)
    .post("/holds")
    .send({ performanceId: performance.id, seatIds })
    .expect(201);
  return { viewer, performance, hold: response.body };
}

export async function createPendingOrder(app: TestApp, purchase: Purchase = {}) {
  const { viewer, performance, hold } = await createHold(app, purchase);
  const response = await app.request(viewer).post("/orders").send({ holdId: hold.id }).expect(201);
  return { viewer, performance, hold, order: response.body as Order };
}

export async function createPaidOrder(app: TestApp, purchase: Purchase = {}) {
  const { viewer, performance, order } = await createPendingOrder(app, purchase);
  await app.provider.completePayment(order.id);
  const tickets = (await getTickets(app, viewer)).filter((ticket) => ticket.orderId === order.id);
  return { viewer, performance, order: await getOrder(app, viewer, order.id), tickets };
}

export async function getOrder(app: TestApp, viewer: TestViewer, orderId: string): Promise<Order> {
  return (await app.request(viewer).get(`/orders/${orderId}`).expect(200)).body;
}

export async function getTickets(app: TestApp, viewer: TestViewer): Promise<Ticket[]> {
  return (await app.request(viewer).get("/me/tickets").expect(200)).body.items;
}

/** The state of each seat that is not free, by seat id. */
export async function getSeatStates(
  app: TestApp,
  performance: { id: string },
): Promise<Record<string, string>> {
  const response = await app.request().get(`/performances/${performance.id}/seats`).expect(200);
  return Object.fromEntries(
    response.body.items.map((seat: { seatId: string; state: string }) => [seat.seatId, seat.state]),
  );
}
