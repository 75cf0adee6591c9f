import { addMilliseconds } from "date-fns";
import { and, eq } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import type { Queryable } from "../../db/client.ts";
import { sessions, staffSessions } from "../../db/schema/auth.ts";
import { staffMembers } from "../../db/schema/staff.ts";
import { defineLookup } from "../../db/lookup.ts";
import { matchAnyOf } from "../../db/statement.ts";
import type { Staff, Viewer } from "../../http/defineRoute.ts";
import { DAY_MS, HOUR_MS } from "../../lib/clock.ts";
import { createId } from "../../lib/ids.ts";
import { signToken } from "./tokens.ts";

const VIEWER_SESSION_DURATION_MS = 90 * DAY_MS;
const STAFF_SESSION_DURATION_MS = 12 * HOUR_MS;

type SessionContext = Pick<AppContext, "db" | "clock" | "config">;

const lookUpViewerSession = defineLookup(
  (db) =>
    db
      .select({ userId: sessions.userId, sessionId: sessions.id })
      .from(sessions)
      .where(matchAnyOf(sessions.id, "keys"))
      .prepare(),
  (row) => row.sessionId,
);

const lookUpStaffSession = defineLookup(
  (db) =>
    db
      .select({ id: staffMembers.id, role: staffMembers.role, sessionId: staffSessions.id })
      .from(staffSessions)
      .innerJoin(staffMembers, eq(staffMembers.id, staffSessions.staffId))
      .where(and(matchAnyOf(staffSessions.id, "keys"), eq(staffMembers.isActive, true)))
      .prepare(),
  (row) => row.sessionId,
);

/** Returns the new session's token. */
export async function createViewerSession(
  context: SessionContext,
  userId: string,
): Promise<string> {
  const id = createId();
  const expiresAt = addMilliseconds(context.clock.now(), VIEWER_SESSION_DURATION_MS);
  await context.db.insert(sessions).values({ id, userId, expiresAt });
  return signToken(context, { audience: "viewer", subjectId: userId, sessionId: id, expiresAt });
}

/** Returns the new session's token. */
export async function createStaffSession(
  context: SessionContext,
  staffId: string,
): Promise<string> {
  const id = createId();
  const expiresAt = addMilliseconds(context.clock.now(), STAFF_SESSION_DURATION_MS);
  await context.db.insert(staffSessions).values({ id, staffId, expiresAt });
  return signToken(context, { audience: "staff", subjectId: staffId, sessionId: id, expiresAt });
}

export async function findViewerSession(
  db: Queryable,
  sessionId: string,
): Promise<Viewer | undefined> {
  const [viewer] = await lookUpViewerSession(db, sessionId);
  return viewer;
}

export async function findStaffSession(
  db: Queryable,
  sessionId: string,
): Promise<Staff | undefined> {
  const [staff] = await lookUpStaffSession(db, sessionId);
  return staff;
}

export async function deleteViewerSession(db: Queryable, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function deleteStaffSession(db: Queryable, sessionId: string): Promise<void> {
  await db.delete(staffSessions).where(eq(staffSessions.id, sessionId));
}

export async function deleteSessionsOfStaffMember(db: Queryable, staffId: string): Promise<void> {
  await db.delete(staffSessions).where(eq(staffSessions.staffId, staffId));
}
