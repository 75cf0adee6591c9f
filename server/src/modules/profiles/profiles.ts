import { eq, sql } from "drizzle-orm";
import type { Queryable } from "../../db/client.ts";
import { cities } from "../../db/schema/catalog.ts";
import { notificationTopics, type ProfileRow, profiles } from "../../db/schema/profiles.ts";
import { defineStatement } from "../../db/statement.ts";
import type { Transaction } from "../../db/transaction.ts";
import { ApiError, commonErrors, requireFound, ValidationError } from "../../http/errors.ts";
import { fieldMessages } from "../../http/validation.ts";
import { createId } from "../../lib/ids.ts";
import type { Locale } from "../../lib/locale.ts";
import { getBadgeProgress } from "../rewards/badges.ts";
import { getPointsTotal } from "../rewards/points.ts";
import type { Profile, ProfileChanges } from "./schemas.ts";

const selectProfileForUpdate = defineStatement((db) =>
  db
    .select()
    .from(profiles)
    .where(eq(profiles.userId, sql.placeholder("userId")))
    .for("update")
    .prepare(),
);

/**
 * Serialises the writes of one viewer. It is the first lock of every transaction that changes
 * their holds, orders, tickets, votes or posts. Returns undefined for a deleted account.
 */
export async function lockProfile(
  tx: Transaction,
  userId: string,
): Promise<ProfileRow | undefined> {
  const [profile] = await selectProfileForUpdate(tx).execute({ userId });
  return profile;
}

/** `lockProfile` for the caller's own request: 401 when the account was deleted meanwhile. */
export async function lockOwnProfile(tx: Transaction, userId: string): Promise<ProfileRow> {
  const profile = await lockProfile(tx, userId);
  if (!profile) throw new ApiError(commonErrors.unauthorized);
  return profile;
}

/** Returns the profile of a normalised `email`, locked. `locale` applies only to a new profile. */
export async function findOrCreateProfile(
  tx: Transaction,
  { email, locale, now }: { email: string; locale: Locale; now: Date },
): Promise<ProfileRow> {
  await tx
    .insert(profiles)
    .values({
      userId: createId(),
      email,
      displayName: "",
      locale,
      notifyTopics: [...notificationTopics],
      createdAt: now,
    })
    .onDuplicateKeyUpdate({ set: { email } });
  const [profile] = await tx.select().from(profiles).where(eq(profiles.email, email)).for("update");
  return requireFound(profile);
}

export async function findProfileByEmail(
  db: Queryable,
  email: string,
): Promise<ProfileRow | undefined> {
  const [profile] = await db.select().from(profiles).where(eq(profiles.email, email));
  return profile;
}

export async function getProfile(db: Queryable, userId: string): Promise<Profile> {
  const [row] = await db.select().from(profiles).where(eq(profiles.userId, userId));
  const profile = requireFound(row);
  const badges = await getBadgeProgress(db, userId);
  return {
    ...profile,
    points: await getPointsTotal(db, userId),
    badges: badges.filter((badge) => badge.isEarned).map((badge) => badge.id),
    createdAt: profile.createdAt.toISOString(),
  };
}

export async function updateProfile(
  db: Queryable,
  userId: string,
  changes: ProfileChanges,
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  if (changes.cityId && (await db.$count(cities, eq(cities.id, changes.cityId))) === 0) {
    throw new ValidationError({ cityId: fieldMessages.invalid });
  }
  await db.update(profiles).set(changes).where(eq(profiles.userId, userId));
}
