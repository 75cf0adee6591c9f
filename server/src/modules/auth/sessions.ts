import { addMilliseconds } from "date-fns";
import { and, eq } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import type { Queryable } from "../../db/client.ts";
import { sessions, staffSessions } from "../../db/schema/auth.ts";
import { staffMembers } from "../../db/schema/staff.ts";
import { defineStatement, matchAnyOf } from "../../db/statement.ts";
import type { Staff, Viewer } from "../../http/defineRoute.ts";
import { defineBatch } from "../../lib/batch.ts";
import { DAY_MS, HOUR_MS } from "../../lib/clock.ts";
import { createId } from "../../lib/ids.ts";
import { signToken } from "./tokens.ts";

const VIEWER_SESSION_DURATION_MS = 90 * DAY_MS;
const STAFF_SESSION_DURATION_MS = 12 * HOUR_MS;

type SessionContext = Pick<AppContext, "db" | "clock" | "config">;

const selectViewerSessions = defineStatement((db) =>
  db
    .select({ userId: sessions.userId, sessionId: sessions.id })
    .from(sessions)
    .where(matchAnyOf(sessions.id, "sessionIds"))
    .prepare(),
);

const selectStaffSessions = defineStatement((db) =>
  db
    .select({ id: staffMembers.id, role: staffMembers.role, sessionId: staffSessions.id })
    .from(staffSessions)
    .innerJoin(staffMembers, eq(staffMembers.id, staffSessions.staffId))
    .where(and(matchAnyOf(staffSessions.id, "sessionIds"), eq(staffMembers.isActive, true)))
    .prepare(),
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

export const findViewerSession = defineBatch<Queryable, string, Viewer | undefined>({
  async run(db, sessionIds) {
    const rows = await selectViewerSessions(db).execute({ sessionIds });
    return sessionIds.map((sessionId) => rows.find((row) => row.sessionId === sessionId));
  },
});

export const findStaffSession = defineBatch<Queryable, string, Staff | undefined>({
  async run(db, sessionIds) {
    const rows = await selectStaffSessions(db).execute({ sessionIds });
    return sessionIds.map((sessionId) => rows.find((row) => row.sessionId === sessionId));
  },
});

export async function deleteViewerSession(db: Queryable, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function deleteStaffSession(db: Queryable, sessionId: string): Promise<void> {
  await db.delete(staffSessions).where(eq(staffSessions.id, sessionId));
}

export async function deleteSessionsOfStaffMember(db: Queryable, staffId: string): Promise<void> {
  await db.delete(staffSessions).where(eq(staffSessions.staffId, staffId));
}
