import { mysqlEnum, mysqlTable } from "drizzle-orm/mysql-core";
import { idColumn, instantColumn, jsonColumn, localizedTextColumn } from "../columns.ts";
import { shows } from "./catalog.ts";

export const seasonStates = ["open", "finalists", "closed"] as const;

export type StoredVoteTotal = {
  showId: string;
  cityId: string;
  score: number;
  wishCount: number;
  lastVotedAt: string;
};

export const awardSeasons = mysqlTable("award_seasons", {
  id: idColumn().primaryKey(),
  title: localizedTextColumn().notNull(),
  startsAt: instantColumn().notNull(),
  endsAt: instantColumn().notNull(),
  state: mysqlEnum(seasonStates).notNull().default("open"),
  finalistShowIds: jsonColumn().$type<string[]>().notNull(),
  winnerShowId: idColumn().references(() => shows.id),
  /** The totals at closing. They never change afterwards. */
  finalTotals: jsonColumn().$type<StoredVoteTotal[]>(),
  closedAt: instantColumn(),
});

export type SeasonRow = typeof awardSeasons.$inferSelect;
