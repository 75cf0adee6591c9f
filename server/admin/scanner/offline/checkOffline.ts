import { hashTicketKey } from "../../../src/modules/checkIns/scannerProtocol.ts";
import { parseTicketKeys } from "../../../src/modules/orders/parseTicketKeys.ts";
import type { CheckIn, ManifestTicket } from "../../src/api/generated/types.gen.ts";
import type { ScanRecord, StoredManifest } from "./types.ts";

/** The manifest's tickets, with this device's admissions and undos that it does not have yet. */
export function listCurrentTickets(
  manifest: StoredManifest,
  records: ScanRecord[],
): ManifestTicket[] {
  const latestCheckInByTicketId = new Map(
    records
      .filter((record) => record.isQueued || record.updatedAt >= manifest.requestedAt)
      .filter(({ checkIn }) => checkIn.result === "accepted")
      .map(({ checkIn }) => [checkIn.ticket?.id, checkIn]),
  );
  return manifest.tickets.map((ticket) => {
    const checkIn = latestCheckInByTicketId.get(ticket.id);
    if (!checkIn || !["accepted", "already_used"].includes(ticket.result)) return ticket;
    const { scannedAt, entrance } = checkIn;
    return checkIn.isUndone
      ? { ...ticket, result: "accepted", scannedAt: null, entrance: null }
      : { ...ticket, result: "already_used", scannedAt, entrance };
  });
}

/** Decides a scan on the device. `records` are oldest first. */
export function checkOffline(
  input: string,
  manifest: StoredManifest,
  records: ScanRecord[],
): Pick<CheckIn, "result" | "ticket"> {
  const tickets = listCurrentTickets(manifest, records);
  const hashes = parseTicketKeys(input).map((key) =>
    hashTicketKey(manifest.performanceId, key.value),
  );
  const isScanned = (hash: string): boolean => hashes.includes(hash);

  const ticket = tickets.find((candidate) => candidate.hashes.some(isScanned));
  if (ticket) return { result: ticket.result, ticket };
  const replacedTicket = tickets.find((candidate) => candidate.replacedHashes.some(isScanned));
  return replacedTicket
    ? { result: "replaced", ticket: replacedTicket }
    : { result: "unknown", ticket: null };
}
