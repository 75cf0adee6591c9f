import type { AppContext } from "../context.ts";
import { findStaffSession, findViewerSession } from "../modules/auth/sessions.ts";
import { verifyToken } from "../modules/auth/tokens.ts";
import type { Access, Staff, Viewer } from "./defineRoute.ts";
import { ApiError, commonErrors } from "./errors.ts";

type Caller = { viewer?: Viewer | null; staff?: Staff };

async function authenticateCaller(
  context: AppContext,
  authorization: string | undefined,
): Promise<Caller> {
  const token = authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const claims = token ? verifyToken(context, token) : null;
  if (!claims) return {};
  return claims.audience === "staff"
    ? { staff: await findStaffSession(context.db, claims.sessionId) }
    : { viewer: await findViewerSession(context.db, claims.sessionId) };
}

/** Returns the caller, or throws 401 without a live session and 403 for another kind of account. */
export async function authorizeCaller(
  context: AppContext,
  access: Access,
  authorization: string | undefined,
): Promise<Caller> {
  if (access === "public") return {};
  const { viewer, staff } = await authenticateCaller(context, authorization);
  if (access === "optionalViewer") return { viewer: viewer ?? null };
  if (!viewer && !staff) throw new ApiError(commonErrors.unauthorized);
  const isAllowed = access === "viewer" ? viewer : staff && access.includes(staff.role);
  if (!isAllowed) throw new ApiError(commonErrors.forbidden);
  return { viewer, staff };
}
