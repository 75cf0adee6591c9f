import { randomUUID } from "node:crypto";
import type { CheckIn, Scan } from "../src/modules/checkIns/schemas.ts";
import type { TestApp } from "./createTestApp.ts";
import { createStaff } from "./factories.ts";

type ScannedTicket = { qrPayload: string; performance: { id: string } };

/** The body of a scan of the ticket's QR code at its own performance. */
export function createScan(ticket: ScannedTicket, overrides: Partial<Scan> = {}): Scan {
  return {
    id: randomUUID(),
    performanceId: ticket.performance.id,
    input: ticket.qrPayload,
    entrance: "Main",
    ...overrides,
  };
}

/** Scans a ticket through the API, as a new staff member with the scanner role. */
export async function checkInTicket(
  app: TestApp,
  ticket: ScannedTicket,
  overrides: Partial<Scan> = {},
): Promise<CheckIn> {
  const request = app.request(await createStaff(app, "scanner"));
  return (await request.post("/staff/check-ins").send(createScan(ticket, overrides)).expect(200))
    .body;
}

export async function undoCheckIn(app: TestApp, checkIn: { id: string }): Promise<CheckIn> {
  const request = app.request(await createStaff(app, "scanner"));
  return (await request.post(`/staff/check-ins/${checkIn.id}/undo`).expect(200)).body;
}
