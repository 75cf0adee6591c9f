import { cp, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { migrate } from "drizzle-orm/mysql2/migrator";
import { expect, it, onTestFinished } from "vitest";
import {
  createDatabaseIfMissing,
  createTemporaryDatabaseUrl,
  dropDatabase,
} from "../../dev/devDatabase.ts";
import journal from "../../migrations/meta/_journal.json" with { type: "json" };
import { getLedgerTotals } from "../modules/reports/ledgerTotals.ts";
import { getHall } from "../modules/halls/hallQueries.ts";
import { selectVoteSums } from "../modules/votes/voteTotals.ts";
import { findVote } from "../modules/votes/writeVote.ts";
import { closeDatabase, createDatabase } from "./client.ts";
import { migrateDatabase, MIGRATIONS_DIRECTORY } from "./migrate.ts";

/** A database with only the first `migrationCount` migrations. */
async function createEarlierDatabase(migrationCount: number) {
  const databaseUrl = createTemporaryDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const db = createDatabase(databaseUrl);
  const directory = await mkdtemp(join(tmpdir(), "sahna-migrations-"));
  onTestFinished(async () => {
    await closeDatabase(db);
    await Promise.all([dropDatabase(databaseUrl), rm(directory, { recursive: true })]);
  });
  await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  const entries = journal.entries.slice(0, migrationCount);
  await writeFile(join(directory, "meta/_journal.json"), JSON.stringify({ ...journal, entries }));
  await migrate(db, { migrationsFolder: directory });
  return db;
}

const firstReleaseStatements = [
  `insert into cities (id, name, country_code, time_zone) values ('city', '{}', 'KZ', 'Asia/Almaty')`,
  `insert into shows (id, title, description, cast_line, duration_min, age_rating, language, created_at)
   values ('show', '{}', '{}', '{}', 90, '6+', 'kk', '2027-01-01')`,
  `insert into halls (id, name, section_names, seat_id_count, created_at)
   values ('hall', '{}', '{}', 2, '2027-01-01')`,
  `insert into hall_seats (hall_id, seat_id, section, \`row\`, number, label, zone, x, y)
   values ('hall', 's1', 'Stalls', '1', 1, '1', 'A', 0, 0), ('hall', 's2', 'Stalls', '1', 2, '2', 'A', 30, 0)`,
  `insert into performances (id, show_id, city_id, hall_id, venue_name, venue_address, starts_at,
     sales_open_at, price_by_zone, created_at)
   values ('performance', 'show', 'city', 'hall', '{}', '{}', '2027-02-01', '2027-01-01', '{}', '2027-01-01')`,
  `insert into orders (id, number, performance_id, kind, seats, total_kzt, status, created_at, expires_at)
   values ('order', '1', 'performance', 'purchase', '[]', 5000, 'paid', '2027-01-02', '2027-01-02')`,
  `insert into payments (order_id, provider_payment_id, payment_url, amount_kzt, created_at, captured_at)
   values ('order', '1', '', 5000, '2027-01-02', '2027-01-02')`,
  `insert into profiles (user_id, email, display_name, locale, notify_topics, created_at)
   values ('viewer', 'viewer@example.kz', '', 'kk', '[]', '2027-01-01')`,
  `insert into votes (user_id, show_id, city_id, level, updated_at)
   values ('viewer', 'show', 'city', 'with_ticket', '2027-01-02')`,
  `insert into vote_totals (show_id, city_id, shard, score, want_count)
   values ('show', 'city', 0, 2, 0), ('show', 'city', 7, 1, 1)`,
];

it("reads the halls, payments, votes and vote totals of release 1.0.0 after migrating", async () => {
  const db = await createEarlierDatabase(1);
  for (const statement of firstReleaseStatements) await db.$client.query(statement);

  await migrateDatabase(db);

  expect({
    hall: await getHall(db, "hall"),
    ledger: await getLedgerTotals(db, { from: "2027-01-01", to: "2027-01-31" }),
    vote: await findVote(db, { userId: "viewer", showId: "show" }),
    votes: await selectVoteSums(db),
  }).toMatchObject({
    hall: { seatCount: 2, zones: ["A"], performanceCount: 1 },
    ledger: { paymentKzt: 5000 },
    vote: { level: "with_ticket", isFromCheckIn: false },
    votes: [{ score: 3, wantCount: 1 }],
  });
});
