import { boolean, index, int, mysqlEnum, mysqlTable, primaryKey } from "drizzle-orm/mysql-core";
import { idColumn, instantColumn } from "../columns.ts";
import { cities, shows } from "./catalog.ts";
import { ownerColumn } from "./profiles.ts";

export const voteLevels = ["want", "with_ticket", "attended"] as const;
export type VoteLevel = (typeof voteLevels)[number];

export const votes = mysqlTable(
  "votes",
  {
    userId: ownerColumn(),
    showId: idColumn()
      .notNull()
      .references(() => shows.id),
    cityId: idColumn()
      .notNull()
      .references(() => cities.id),
    level: mysqlEnum(voteLevels).notNull(),
    /** The viewer had no vote before the check-in that gave this one its level. */
    isFromCheckIn: boolean().notNull().default(false),
    updatedAt: instantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.showId] }),
    index("votes_show_city").on(table.showId, table.cityId, table.updatedAt),
  ],
);

/**
 * Running sums of `votes`. A total is the sum of its shards, so buyers do not queue on one row.
 * `mergeVoteShards` keeps the table near one row per show and city.
 */
export const voteTotals = mysqlTable(
  "vote_totals",
  {
    showId: idColumn().notNull(),
    cityId: idColumn().notNull(),
    shard: int().notNull(),
    score: int().notNull(),
    wantCount: int().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.showId, table.cityId, table.shard] }),
    index("vote_totals_shard").on(table.shard),
  ],
);
