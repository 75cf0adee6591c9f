import { eq } from "drizzle-orm";
import type { Queryable } from "../../db/client.ts";
import { cities } from "../../db/schema/catalog.ts";
import { notificationTopics, type ProfileRow, profiles } from "../../db/schema/profiles.ts";
import { defineStatement, matchAnyOf } from "../../db/statement.ts";
import type { Transaction } from "../../db/transaction.ts";
import { ApiError, commonErrors, requireFound, ValidationError } from "../../http/errors.ts";
import { fieldMessages } from "../../http/validation.ts";
import { createId } from "../../lib/ids.ts";
import type { Locale } from "../../lib/locale.ts";
import { getBadgeProgress } from "../rewards/badges.ts";
import { getPointsTotal } from "../rewards/points.ts";
import type { Profile, ProfileChanges } from "./schemas.ts";

/** The order of a deleted account has a null `userId`, which finds no profile. */
export type ProfilesByUserId = Map<string | null, ProfileRow>;

const selectProfilesForUpdate = defineStatement((db) =>
  db.select().from(profiles).where(matchAnyOf(profiles.userId, "userIds")).for("update").prepare(),
);

/**
 * Serialises the writes of each viewer. It is the first lock of every transaction that changes
 * their holds, orders, tickets, votes or posts. The result lacks deleted accounts.
 */
export async function lockProfiles(
  tx: Transaction,
  userIds: (string | null)[],
): Promise<ProfilesByUserId> {
  const rows = await selectProfilesForUpdate(tx).execute({ userIds });
  return new Map(rows.map((profile) => [profile.userId, profile]));
}

export async function lockProfile(
  tx: Transaction,
  userId: string,
): Promise<ProfileRow | undefined> {
  return (await lockProfiles(tx, [userId])).get(userId);
}

/** For the caller's own request: throws 401 when the account was deleted meanwhile. */
export function getOwnProfile(lockedProfiles: ProfilesByUserId, userId: string): ProfileRow {
  const profile = lockedProfiles.get(userId);
  if (!profile) throw new ApiError(commonErrors.unauthorized);
  return profile;
}

export async function lockOwnProfile(tx: Transaction, userId: string): Promise<ProfileRow> {
  return getOwnProfile(await lockProfiles(tx, [userId]), userId);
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
