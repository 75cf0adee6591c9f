import { sql } from "drizzle-orm";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { closeDatabase, createDatabase } from "../../src/db/client.ts";
import { migrateDatabase } from "../../src/db/migrate.ts";
import { listViewerAwards } from "../../src/modules/awards/viewerAwards.ts";
import {
  createDatabaseIfMissing,
  createTemporaryDatabaseUrl,
  dropDatabase,
} from "../devDatabase.ts";
import { testViewer } from "../testLogins.ts";
import { seedDatabase } from "./seedDatabase.ts";

const now = new Date("2027-03-03T07:00:00Z");
const refundWindowEnd = new Date("2027-03-06T07:00:00Z");

const databaseUrl = createTemporaryDatabaseUrl();
const db = createDatabase(databaseUrl);

beforeAll(async () => {
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(db);
  await seedDatabase({ db, clock: { now: () => now } });
});

afterAll(async () => {
  await closeDatabase(db);
  await dropDatabase(databaseUrl);
});

/** Returns the first column of each row. */
async function selectValues(query) {
  const [rows] = await db.execute(query);
  return rows.map((row) => Object.values(row)[0]);
}

describe("catalog", () => {
  it("has 12 Kazakh cities and stops in Russia and Kyrgyzstan", async () => {
    const counts = await selectValues(
      sql`select concat(country_code, ' ', count(*)) from cities group by country_code`,
    );
    expect(counts.sort()).toEqual(["KG 1", "KZ 12", "RU 2"]);
  });

  it("has performances in every city but Aktau", async () => {
    expect(
      await selectValues(
        sql`select id from cities where id not in (select city_id from performances)`,
      ),
    ).toEqual(["aktau"]);
  });

  it("has nine published shows and one draft, each with a poster", async () => {
    expect(
      await selectValues(
        sql`select count(distinct poster_id) from shows group by published order by published`,
      ),
    ).toEqual([1, 9]);
  });

  it("plays Kyz Zhibek in exactly three cities", async () => {
    expect(
      await selectValues(
        sql`select distinct city_id from performances where show_id = 'kyz-zhibek' and starts_at > ${now} order by city_id`,
      ),
    ).toEqual(["almaty", "astana", "shymkent"]);
  });

  it("has two published shows that do not play in Almaty", async () => {
    expect(
      await selectValues(
        sql`select id from shows where published and id not in (select show_id from performances where city_id = 'almaty') order by id`,
      ),
    ).toEqual(["kozy-korpesh", "the-government-inspector"]);
  });

  it("has halls of about 200, 800 and 1,500 seats", async () => {
    expect(
      await selectValues(
        sql`select cast(round(count(*), -2) as signed) as size from hall_seats group by hall_id order by size`,
      ),
    ).toEqual([200, 800, 1500]);
  });

  it("starts a performance at the venue's wall-clock time", async () => {
    expect(
      await selectValues(
        sql`select date_format(starts_at, '%Y-%m-%d %H:%i') from performances where id = 'hamlet-bishkek-1'`,
      ),
    ).toEqual(["2027-04-27 12:30"]);
  });

  it("has one rescheduled and one cancelled performance", async () => {
    expect(
      await selectValues(
        sql`select status from performances where status <> 'scheduled' order by status`,
      ),
    ).toEqual(["rescheduled", "cancelled"]);
  });

  it("has one sold-out performance", async () => {
    expect(
      await selectValues(
        sql`select performance_id from performance_seats group by performance_id having sum(state = 'free') = 0`,
      ),
    ).toEqual(["seagull-almaty-2"]);
  });

  it("has one performance whose sales have not opened, without orders", async () => {
    expect(
      await selectValues(
        sql`select count(o.id) from performances p left join orders o on o.performance_id = p.id where p.sales_open_at > ${now} group by p.id`,
      ),
    ).toEqual([0]);
  });
});

describe("orders", () => {
  it("sells exactly the seats of valid and used tickets", async () => {
    const soldSeats = await selectValues(
      sql`select concat(order_id, '/', seat_id) from performance_seats where state = 'sold'`,
    );
    const ticketSeats = await selectValues(
      sql`select concat(order_id, '/', seat_id) from tickets where status in ('valid', 'used')`,
    );
    expect(soldSeats.length).toBeGreaterThan(1000);
    expect(soldSeats.sort()).toEqual(ticketSeats.sort());
  });

  it("charges each order the sum of its tickets", async () => {
    expect(
      await selectValues(sql`
      select o.id from orders o left join payments p on p.order_id = o.id
      where not p.amount_kzt <=> o.total_kzt
        or o.total_kzt <> (select sum(price_kzt) from tickets where order_id = o.id)`),
    ).toEqual([]);
  });

  it("uses tickets only in the past and after payment", async () => {
    expect(
      await selectValues(sql`
      select distinct t.scanned_at between o.paid_at and ${now}
      from tickets t join orders o on o.id = t.order_id where t.status = 'used'`),
    ).toEqual([1]);
  });

  it("has a completed refund for each refunded order", async () => {
    const orderIds = await selectValues(
      sql`select id from orders where status = 'refunded' order by id`,
    );
    expect(
      await selectValues(
        sql`select order_id from refunds where completed_at < ${now} order by order_id`,
      ),
    ).toEqual(orderIds);
  });
});

describe("votes", () => {
  it("derives each level from the viewer's tickets", async () => {
    expect(
      await selectValues(sql`
      select v.user_id from votes v
      left join (
        select o.user_id, p.show_id, if(max(t.status = 'used'), 'attended', 'with_ticket') as level
        from tickets t join orders o on o.id = t.order_id join performances p on p.id = o.performance_id
        where o.status = 'paid' group by o.user_id, p.show_id
      ) expected using (user_id, show_id)
      where v.level <> coalesce(expected.level, 'want')`),
    ).toEqual([]);
  });

  it("stores totals equal to the sums of the votes", async () => {
    const totals = await selectValues(
      sql`select concat_ws('/', show_id, city_id, sum(score), sum(want_count)) from vote_totals group by show_id, city_id`,
    );
    const sums = await selectValues(sql`
      select concat_ws('/', show_id, city_id, sum(field(level, 'want', 'with_ticket', 'attended')), sum(level = 'want'))
      from votes group by show_id, city_id`);
    expect(totals.sort()).toEqual(sums.sort());
  });

  it("has wishes in Aktau", async () => {
    expect(
      await selectValues(sql`select distinct level from votes where city_id = 'aktau'`),
    ).toEqual(["want"]);
  });
});

describe("test viewer", () => {
  it("has past, non-refundable, refundable and refunded tickets", async () => {
    const kinds = await selectValues(sql`
      select distinct concat(t.status, if(p.starts_at > ${refundWindowEnd}, ' after', ' before'))
      from tickets t join orders o on o.id = t.order_id join performances p on p.id = o.performance_id
      where o.user_id = ${testViewer.userId}`);
    expect(kinds.sort()).toEqual(["refunded after", "used before", "valid after", "valid before"]);
  });

  it("has the points of 6 votes, 10 tickets, an attendance and a first post", async () => {
    expect(
      await selectValues(
        sql`select cast(sum(points) as signed) from points_entries where user_id = ${testViewer.userId}`,
      ),
    ).toEqual([6 * 5 + 10 * 20 + 30 + 10]);
  });

  it("has an award from the past season", async () => {
    expect(await listViewerAwards(db, testViewer.userId, "en")).toMatchObject([
      { seasonId: "past-season", showId: "abai" },
    ]);
  });

  it("has both prompts for the attended show", async () => {
    expect(
      await selectValues(sql`select show_id from prompts where user_id = ${testViewer.userId}`),
    ).toEqual(["the-cherry-orchard", "the-cherry-orchard"]);
  });
});

it("has support threads in each status", async () => {
  expect(
    await selectValues(sql`select distinct status from support_threads order by status`),
  ).toEqual(["open", "answered", "closed"]);
});
