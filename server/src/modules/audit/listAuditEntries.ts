import { and, type Column, eq, gte, inArray, like, lte, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/mysql-core";
import type { Queryable } from "../../db/client.ts";
import { auditEntries } from "../../db/schema/audit.ts";
import { awardSeasons } from "../../db/schema/awards.ts";
import { cities, halls, performances, shows } from "../../db/schema/catalog.ts";
import { orders, tickets } from "../../db/schema/orders.ts";
import { staffMembers } from "../../db/schema/staff.ts";
import { getPageOffset, getPageOrder } from "../../http/pagination.ts";
import { type CappedPage, countCappedTotal } from "../../lib/cappedTotal.ts";
import { formatVenueIso } from "../../lib/format.ts";
import { type Locale, translateText } from "../../lib/locale.ts";
import { createSearchCondition } from "./createSearchCondition.ts";
import type { AuditAction } from "./recordAudit.ts";
import type { AuditEntry, AuditQuery } from "./schemas.ts";

const authors = alias(staffMembers, "authors");
const performanceShows = alias(shows, "performance_shows");
const performanceCities = alias(cities, "performance_cities");

function matchEntity(entity: string, id: Column): SQL | undefined {
  return and(like(auditEntries.action, `${entity}.%`), eq(id, auditEntries.entityId));
}

function createFilterCondition({ ids, staffId, action, from, to }: AuditQuery): SQL | undefined {
  return and(
    ids && inArray(auditEntries.id, ids),
    staffId ? eq(auditEntries.staffId, staffId) : undefined,
    action && eq(auditEntries.action, action),
    from ? gte(auditEntries.createdAt, new Date(from)) : undefined,
    to ? lte(auditEntries.createdAt, new Date(to)) : undefined,
  );
}

/** Entries store only ids, so the names of their records are read when the log is. */
export async function listAuditEntries(
  db: Queryable,
  query: AuditQuery,
  locale: Locale,
): Promise<CappedPage<AuditEntry>> {
  const condition = and(
    createFilterCondition(query),
    query.q ? await createSearchCondition(db, query.q) : undefined,
  );
  const order = [
    getPageOrder(query, { createdAt: auditEntries.createdAt }),
    getPageOrder(query, { id: auditEntries.id }),
  ];
  // The page is chosen before the joins, which then read only its rows.
  const page = db
    .select({ id: auditEntries.id })
    .from(auditEntries)
    .where(condition)
    .orderBy(...order)
    .limit(query.perPage)
    .offset(getPageOffset(query))
    .as("page");
  const rows = await db
    .select({
      entry: auditEntries,
      staffName: authors.name,
      showTitle: shows.title,
      cityName: cities.name,
      hallName: halls.name,
      seasonTitle: awardSeasons.title,
      memberName: staffMembers.name,
      orderNumber: orders.number,
      ticketCode: tickets.code,
      performanceTitle: performanceShows.title,
      startsAt: performances.startsAt,
      timeZone: performanceCities.timeZone,
    })
    .from(page)
    .innerJoin(auditEntries, eq(auditEntries.id, page.id))
    .leftJoin(authors, eq(authors.id, auditEntries.staffId))
    .leftJoin(shows, matchEntity("show", shows.id))
    .leftJoin(cities, matchEntity("city", cities.id))
    .leftJoin(halls, matchEntity("hall", halls.id))
    .leftJoin(awardSeasons, matchEntity("season", awardSeasons.id))
    .leftJoin(staffMembers, matchEntity("staff", staffMembers.id))
    .leftJoin(orders, matchEntity("order", orders.id))
    .leftJoin(tickets, matchEntity("ticket", tickets.id))
    .leftJoin(performances, matchEntity("performance", performances.id))
    .leftJoin(performanceShows, eq(performanceShows.id, performances.showId))
    .leftJoin(performanceCities, eq(performanceCities.id, performances.cityId))
    .orderBy(...order);

  const items = rows.map(({ entry, staffName, startsAt, timeZone, ...names }) => {
    const localizedName =
      names.showTitle ??
      names.performanceTitle ??
      names.cityName ??
      names.hallName ??
      names.seasonTitle;
    return {
      ...entry,
      staffName,
      action: entry.action as AuditAction,
      entityName: localizedName
        ? translateText(localizedName, locale)
        : (names.memberName ?? names.orderNumber ?? names.ticketCode),
      performanceStartsAt: startsAt && timeZone ? formatVenueIso(startsAt, timeZone) : null,
      createdAt: entry.createdAt.toISOString(),
    };
  });
  return { items, ...(await countCappedTotal(db, query, { table: auditEntries, condition })) };
}
