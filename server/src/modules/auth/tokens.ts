import { createHmac, createSecretKey, type KeyObject } from "node:crypto";
import { getUnixTime } from "date-fns";
import jwt from "jsonwebtoken";
import type { Config } from "../../config.ts";
import type { AppContext } from "../../context.ts";

export type Audience = "viewer" | "staff";

type TokenContext = Pick<AppContext, "config" | "clock">;

// Given a string, jsonwebtoken first tries to parse it as an asymmetric key, which is slow.
function getSigningKey(config: Config): KeyObject {
  return createSecretKey(config.JWT_SECRET, "utf8");
}

export function signToken(
  { config, clock }: TokenContext,
  claims: { audience: Audience; subjectId: string; sessionId: string; expiresAt: Date },
): string {
  const payload = {
    aud: claims.audience,
    sub: claims.subjectId,
    sid: claims.sessionId,
    iat: getUnixTime(clock.now()),
    exp: getUnixTime(claims.expiresAt),
  };
  return jwt.sign(payload, getSigningKey(config), { algorithm: "HS256" });
}

/** Returns null for a malformed, forged or expired token. */
export function verifyToken(
  { config, clock }: TokenContext,
  token: string,
): { audience: Audience; sessionId: string } | null {
  try {
    const { aud, sid } = jwt.verify(token, getSigningKey(config), {
      algorithms: ["HS256"],
      clockTimestamp: getUnixTime(clock.now()),
    }) as { aud: Audience; sid: string };
    return { audience: aud, sessionId: sid };
  } catch {
    return null;
  }
}

/** A keyed hash, so that stored codes and rate-limit keys reveal no code or address. */
export function computeHmac(config: Config, ...parts: string[]): string {
  return createHmac("sha256", config.JWT_SECRET).update(JSON.stringify(parts)).digest("hex");
}
