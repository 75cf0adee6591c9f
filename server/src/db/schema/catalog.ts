import { boolean, index, int, mysqlEnum, mysqlTable, primaryKey } from "drizzle-orm/mysql-core";
import type { LocalizedText } from "../../lib/locale.ts";
import {
  blobColumn,
  idColumn,
  instantColumn,
  jsonColumn,
  keyColumn,
  localizedTextColumn,
} from "../columns.ts";

export const countryCodes = ["KZ", "RU", "KG"] as const;
export const ageRatings = ["0+", "6+", "12+", "14+", "16+", "18+"] as const;
export const showLanguages = ["kk", "ru", "ky", "en", "wordless"] as const;
export const performanceStatuses = ["scheduled", "rescheduled", "cancelled"] as const;
export const posterSizes = ["thumbnail", "full"] as const;

export const cities = mysqlTable("cities", {
  id: idColumn().primaryKey(),
  name: localizedTextColumn().notNull(),
  countryCode: mysqlEnum(countryCodes).notNull(),
  timeZone: keyColumn({ length: 64 }).notNull(),
});

export const posters = mysqlTable(
  "posters",
  {
    id: idColumn().notNull(),
    size: mysqlEnum(posterSizes).notNull(),
    jpeg: blobColumn().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.id, table.size] })],
);

export const shows = mysqlTable("shows", {
  id: idColumn().primaryKey(),
  title: localizedTextColumn().notNull(),
  description: localizedTextColumn().notNull(),
  castLine: localizedTextColumn().notNull(),
  posterId: idColumn(),
  durationMin: int().notNull(),
  ageRating: mysqlEnum(ageRatings).notNull(),
  language: mysqlEnum(showLanguages).notNull(),
  published: boolean().notNull().default(false),
  createdAt: instantColumn().notNull(),
});

export const halls = mysqlTable("halls", {
  id: idColumn().primaryKey(),
  name: localizedTextColumn().notNull(),
  /** Optional translations, keyed by `hallSeats.section`. */
  sectionNames: jsonColumn().$type<Record<string, LocalizedText>>().notNull(),
  /** The number of seat ids assigned so far. An id is never reused. */
  seatIdCount: int().notNull(),
  createdAt: instantColumn().notNull(),
});

export const hallSeats = mysqlTable(
  "hall_seats",
  {
    hallId: idColumn()
      .notNull()
      .references(() => halls.id, { onDelete: "cascade" }),
    seatId: idColumn().notNull(),
    section: keyColumn({ length: 64 }).notNull(),
    row: keyColumn({ length: 64 }).notNull(),
    number: int().notNull(),
    label: keyColumn({ length: 64 }).notNull(),
    zone: keyColumn({ length: 64 }).notNull(),
    x: int().notNull(),
    y: int().notNull(),
    isWheelchairSpace: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.hallId, table.seatId] }),
    index("hall_seats_summary").on(table.hallId, table.section, table.zone, table.y),
  ],
);

export const performances = mysqlTable(
  "performances",
  {
    id: idColumn().primaryKey(),
    showId: idColumn()
      .notNull()
      .references(() => shows.id),
    cityId: idColumn()
      .notNull()
      .references(() => cities.id),
    hallId: idColumn()
      .notNull()
      .references(() => halls.id),
    venueName: localizedTextColumn().notNull(),
    venueAddress: localizedTextColumn().notNull(),
    startsAt: instantColumn().notNull(),
    /** The start before the latest reschedule. */
    previousStartsAt: instantColumn(),
    salesOpenAt: instantColumn().notNull(),
    status: mysqlEnum(performanceStatuses).notNull().default("scheduled"),
    priceByZone: jsonColumn().$type<Record<string, number>>().notNull(),
    /** While set, a periodic task refunds every paid order of this performance. */
    refundAllRequestedAt: instantColumn(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index("performances_starts_at").on(table.startsAt),
    index("performances_refund_all").on(table.refundAllRequestedAt),
  ],
);

export type CityRow = typeof cities.$inferSelect;
export type ShowRow = typeof shows.$inferSelect;
export type HallRow = typeof halls.$inferSelect;
export type HallSeatRow = typeof hallSeats.$inferSelect;
export type PerformanceRow = typeof performances.$inferSelect;
