import { runTransaction } from "../src/db/transaction.ts";
import { createId } from "../src/lib/ids.ts";
import { createNotifications } from "../src/modules/notifications/createNotifications.ts";
import type { NotificationPage } from "../src/modules/notifications/schemas.ts";
import { changeSeats } from "./boxOffice.ts";
import type { TestApp } from "./createTestApp.ts";
import { createHall, createPerformance, createViewer, type TestViewer } from "./factories.ts";

export async function createNotification(
  app: TestApp,
  viewer: TestViewer,
  overrides: Partial<Parameters<typeof createNotifications>[1]> = {},
) {
  await runTransaction(app.db, (tx) =>
    createNotifications(tx, {
      userIds: [viewer.userId],
      eventKey: createId(),
      topic: "new_shows",
      title: { kk: "Жаңа қойылым", ru: "Новый спектакль", en: "A new show" },
      body: { kk: "Билеттер сатылымда", ru: "Билеты в продаже", en: "Tickets are on sale" },
      target: { screen: "award" },
      now: app.clock.now(),
      ...overrides,
    }),
  );
}

export async function getInbox(
  app: TestApp,
  viewer: TestViewer,
  query: { cursor?: string | null; limit?: number } = {},
): Promise<NotificationPage> {
  return (await app.request(viewer).get("/me/notifications").query(query).expect(200)).body;
}

/** Subscribes to a new performance whose only seat, `s1`, is blocked. */
export async function createSeatAlert(app: TestApp, givenViewer?: TestViewer) {
  const viewer = givenViewer ?? (await createViewer(app));
  const hall = await createHall(app, { seatCount: 1 });
  const performance = await createPerformance(app, { hallId: hall.id });
  await changeSeats(app, "block", { performance, seatIds: ["s1"] });
  await app.request(viewer).put(`/performances/${performance.id}/seat-alert`).expect(204);
  return { viewer, performance };
}
