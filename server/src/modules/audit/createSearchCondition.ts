import { type Column, inArray, like, or, type SQL } from "drizzle-orm";
import type { MySqlColumn } from "drizzle-orm/mysql-core";
import type { Queryable } from "../../db/client.ts";
import { containsTranslation } from "../../db/localizedText.ts";
import { auditEntries } from "../../db/schema/audit.ts";
import { awardSeasons } from "../../db/schema/awards.ts";
import { cities, halls, performances, shows } from "../../db/schema/catalog.ts";
import { orders, tickets } from "../../db/schema/orders.ts";
import { staffMembers } from "../../db/schema/staff.ts";
import { containsText } from "../../http/pagination.ts";

const MAX_MATCHED_RECORD_COUNT = 5000;

function startsWithText(column: Column, text: string): SQL {
  return like(column, `${text.replace(/[\\%_]/g, "\\$&")}%`);
}

/**
 * Finds the matching records first, so that the log is read through its indexes. Order numbers and
 * ticket codes match by prefix for the same reason.
 */
export async function createSearchCondition(db: Queryable, text: string): Promise<SQL | undefined> {
  async function listIds(id: MySqlColumn, condition: SQL | undefined): Promise<string[]> {
    const rows = await db
      .select({ id })
      .from(id.table)
      .where(condition)
      .limit(MAX_MATCHED_RECORD_COUNT);
    return rows.map((row) => String(row.id));
  }

  const hasName = containsText(staffMembers.name, text);
  const [authorIds, showIds, cityIds, ...otherIds] = await Promise.all([
    listIds(staffMembers.id, or(hasName, containsText(staffMembers.email, text.toLowerCase()))),
    listIds(shows.id, containsTranslation(shows.title, text)),
    listIds(cities.id, containsTranslation(cities.name, text)),
    listIds(halls.id, containsTranslation(halls.name, text)),
    listIds(awardSeasons.id, containsTranslation(awardSeasons.title, text)),
    listIds(staffMembers.id, hasName),
    listIds(orders.id, startsWithText(orders.number, text)),
    listIds(tickets.id, startsWithText(tickets.code, text.toUpperCase())),
  ]);
  const performanceIds = await listIds(
    performances.id,
    or(inArray(performances.showId, showIds), inArray(performances.cityId, cityIds)),
  );
  const entityIds = [text, ...showIds, ...cityIds, ...performanceIds, ...otherIds.flat()];
  return or(inArray(auditEntries.entityId, entityIds), inArray(auditEntries.staffId, authorIds));
}
