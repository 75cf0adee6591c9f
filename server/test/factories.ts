import { addDays } from "date-fns";
import type { AppContext } from "../src/context.ts";
import { cities, halls, hallSeats, performances, shows } from "../src/db/schema/catalog.ts";
import { notificationTopics, profiles } from "../src/db/schema/profiles.ts";
import { staffMembers, type StaffRole } from "../src/db/schema/staff.ts";
import { insertInBatches } from "../src/db/insertInBatches.ts";
import { createId } from "../src/lib/ids.ts";
import { createStaffSession, createViewerSession } from "../src/modules/auth/sessions.ts";
import { createPerformanceSeats } from "../src/modules/seats/seatRows.ts";

/** What the factories need from a test app or a benchmark cluster. */
export type FactoryApp = Pick<AppContext, "db" | "clock"> & {
  context: Pick<AppContext, "db" | "clock" | "config">;
};

export type TestViewer = Awaited<ReturnType<typeof createViewer>>;
export type TestPerformance = Awaited<ReturnType<typeof createPerformance>>;

export async function createCity(
  app: FactoryApp,
  overrides: Partial<typeof cities.$inferInsert> = {},
) {
  const city = {
    id: createId(),
    name: { kk: "Алматы", ru: "Алматы", en: "Almaty" },
    countryCode: "KZ" as const,
    timeZone: "Asia/Almaty",
    ...overrides,
  };
  await app.db.insert(cities).values(city);
  return city;
}

export async function createShow(
  app: FactoryApp,
  overrides: Partial<typeof shows.$inferInsert> = {},
) {
  const show = {
    id: createId(),
    title: { kk: "Қыз Жібек", ru: "Кыз Жибек", en: "Kyz Zhibek" },
    description: { kk: "Махаббат дастаны", ru: "История любви", en: "A love story" },
    castLine: { kk: "Фестиваль труппасы", ru: "Труппа фестиваля", en: "The festival company" },
    durationMin: 140,
    ageRating: "12+" as const,
    language: "kk" as const,
    published: true,
    createdAt: app.clock.now(),
    ...overrides,
  };
  await app.db.insert(shows).values(show);
  return show;
}

/** Seats `s1`, `s2`, ... in rows of ten, all in section `Stalls` and zone `A`. */
export async function createHall(app: FactoryApp, { seatCount = 20 } = {}) {
  const hall = {
    id: createId(),
    name: { kk: "Үлкен зал", ru: "Большой зал", en: "Main hall" },
    sectionNames: { Stalls: { kk: "Партер", ru: "Партер", en: "Stalls" } },
    seatIdCount: seatCount,
    createdAt: app.clock.now(),
  };
  const seats = Array.from({ length: seatCount }, (_, index) => {
    const [rowIndex, columnIndex] = [Math.floor(index / 10), index % 10];
    return {
      hallId: hall.id,
      seatId: `s${index + 1}`,
      section: "Stalls",
      row: String(rowIndex + 1),
      number: columnIndex + 1,
      label: String(columnIndex + 1),
      zone: "A",
      x: columnIndex * 30,
      y: rowIndex * 36,
    };
  });
  await app.db.insert(halls).values(hall);
  await insertInBatches(app.db, hallSeats, seats);
  return hall;
}

/** On sale, ten days away, at 5,000 ₸ a seat. Creates the show, city and hall that it is not given. */
export async function createPerformance(
  app: FactoryApp,
  overrides: Partial<typeof performances.$inferInsert> = {},
) {
  const now = app.clock.now();
  const performance = {
    id: createId(),
    showId: overrides.showId ?? (await createShow(app)).id,
    cityId: overrides.cityId ?? (await createCity(app)).id,
    hallId: overrides.hallId ?? (await createHall(app)).id,
    venueName: { kk: "Фестиваль сахнасы", ru: "Фестивальная сцена", en: "Festival Stage" },
    venueAddress: { kk: "Абай даңғылы, 43", ru: "проспект Абая, 43", en: "43 Abay Ave" },
    startsAt: addDays(now, 10),
    salesOpenAt: now,
    priceByZone: { A: 5000 },
    createdAt: now,
    ...overrides,
  };
  await app.db.insert(performances).values(performance);
  await createPerformanceSeats(app.db, performance);
  return performance;
}

/** A signed-in viewer: pass it to `app.request`. */
export async function createViewer(
  app: FactoryApp,
  overrides: Partial<typeof profiles.$inferInsert> = {},
) {
  const userId = createId();
  const profile = {
    userId,
    email: `viewer-${userId}@example.kz`,
    displayName: "",
    locale: "en" as const,
    notifyTopics: [...notificationTopics],
    createdAt: app.clock.now(),
    ...overrides,
  };
  await app.db.insert(profiles).values(profile);
  return { ...profile, token: await createViewerSession(app.context, profile.userId) };
}

/** A signed-in staff member: pass it to `app.request`. */
export async function createStaff(app: FactoryApp, role: StaffRole = "admin") {
  const id = createId();
  const staffMember = {
    id,
    email: `staff-${id}@example.kz`,
    name: "Staff",
    role,
    createdAt: app.clock.now(),
  };
  await app.db.insert(staffMembers).values(staffMember);
  return { ...staffMember, token: await createStaffSession(app.context, id) };
}
