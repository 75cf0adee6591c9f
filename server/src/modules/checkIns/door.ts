import { subHours } from "date-fns";
import { and, eq, gt, ne } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { cities, halls, performances, shows } from "../../db/schema/catalog.ts";
import { replacedTicketCodes, type TicketRow, tickets } from "../../db/schema/orders.ts";
import { formatVenueIso } from "../../lib/format.ts";
import { type Locale, translateText } from "../../lib/locale.ts";
import { translateSection } from "../catalog/halls.ts";
import {
  getPerformanceDetails,
  type PerformanceDetails,
  performanceDetailsColumns,
} from "../catalog/performanceDetails.ts";
import { ACTIVE_HOURS_AFTER_START } from "../catalog/performances.ts";
import { getPosterUrl } from "../catalog/posters.ts";
import { getScanResult } from "./getScanResult.ts";
import type { DoorPerformance, DoorTicket, Manifest } from "./schemas.ts";
import { hashTicketKey } from "./scannerProtocol.ts";

const MAX_LISTED_PERFORMANCE_COUNT = 200;

export function serializeDoorPerformance(
  { performance, show, city, hall }: PerformanceDetails,
  locale: Locale,
  publicUrl: string,
): DoorPerformance {
  return {
    id: performance.id,
    showTitle: translateText(show.title, locale),
    posterThumbnailUrl: getPosterUrl(publicUrl, show.posterId, "thumbnail"),
    cityName: translateText(city.name, locale),
    venueName: translateText(performance.venueName, locale),
    hallName: translateText(hall.name, locale),
    startsAt: formatVenueIso(performance.startsAt, city.timeZone),
  };
}

export function serializeDoorTicket(
  ticket: TicketRow,
  { hall }: PerformanceDetails,
  locale: Locale,
): DoorTicket {
  return {
    id: ticket.id,
    section: translateSection(hall.sectionNames, ticket.section, locale),
    row: ticket.row,
    label: ticket.label,
    scannedAt: ticket.scannedAt?.toISOString() ?? null,
    entrance: ticket.entrance,
  };
}

/** The performances that are running or upcoming, nearest first. */
export async function listDoorPerformances(
  { db, clock, config }: AppContext,
  locale: Locale,
): Promise<DoorPerformance[]> {
  const rows = await db
    .select(performanceDetailsColumns)
    .from(performances)
    .innerJoin(shows, eq(shows.id, performances.showId))
    .innerJoin(cities, eq(cities.id, performances.cityId))
    .innerJoin(halls, eq(halls.id, performances.hallId))
    .where(
      and(
        gt(performances.startsAt, subHours(clock.now(), ACTIVE_HOURS_AFTER_START)),
        ne(performances.status, "cancelled"),
      ),
    )
    .orderBy(performances.startsAt, performances.id)
    .limit(MAX_LISTED_PERFORMANCE_COUNT);
  return rows.map((details) => serializeDoorPerformance(details, locale, config.PUBLIC_URL));
}

/** What a scanner needs to check the performance's tickets offline. */
export async function getManifest(
  { db, clock }: AppContext,
  performanceId: string,
  locale: Locale,
): Promise<Manifest> {
  const details = await getPerformanceDetails(db, performanceId);
  const rows = await db
    .select({ ticket: tickets, replacedKeys: replacedTicketCodes })
    .from(tickets)
    .leftJoin(replacedTicketCodes, eq(replacedTicketCodes.ticketId, tickets.id))
    .where(eq(tickets.performanceId, performanceId));
  const hashKeys = ({ qrPayload, code }: Pick<TicketRow, "qrPayload" | "code">): string[] =>
    [qrPayload, code].map((value) => hashTicketKey(performanceId, value));

  const entryByTicketId = new Map<string, Manifest["tickets"][number]>();
  for (const { ticket, replacedKeys } of rows) {
    const entry = entryByTicketId.get(ticket.id) ?? {
      ...serializeDoorTicket(ticket, details, locale),
      result: getScanResult(ticket, details.performance),
      hashes: hashKeys(ticket),
      replacedHashes: [],
    };
    if (replacedKeys) entry.replacedHashes.push(...hashKeys(replacedKeys));
    entryByTicketId.set(ticket.id, entry);
  }
  return { generatedAt: clock.now().toISOString(), tickets: [...entryByTicketId.values()] };
}
