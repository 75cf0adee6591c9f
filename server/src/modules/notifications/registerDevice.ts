import type { Queryable } from "../../db/client.ts";
import { devices } from "../../db/schema/notifications.ts";
import type { Viewer } from "../../http/defineRoute.ts";
import type { DeviceInput } from "./schemas.ts";

export async function registerDevice(
  db: Queryable,
  { userId, sessionId, platform, now }: Viewer & DeviceInput & { now: Date },
): Promise<void> {
  const registration = { platform, registeredAt: now };
  await db
    .insert(devices)
    .values({ sessionId, userId, ...registration })
    .onDuplicateKeyUpdate({ set: registration });
}
