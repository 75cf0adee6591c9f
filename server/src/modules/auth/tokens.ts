import { createHmac, subtle, type webcrypto } from "node:crypto";
import { errors, jwtVerify, SignJWT } from "jose";
import type { Config } from "../../config.ts";
import type { AppContext } from "../../context.ts";

export type Audience = "viewer" | "staff";

type TokenContext = Pick<AppContext, "config" | "clock">;

// jose imports a raw secret on every call, which costs more than the signature.
const keyByConfig = new WeakMap<Config, Promise<webcrypto.CryptoKey>>();

function getSigningKey(config: Config): Promise<webcrypto.CryptoKey> {
  let key = keyByConfig.get(config);
  if (!key) {
    key = subtle.importKey(
      "raw",
      Buffer.from(config.JWT_SECRET),
      { name: "HMAC", hash: "SHA-256" },
      false,
      ["sign", "verify"],
    );
    keyByConfig.set(config, key);
  }
  return key;
}

export async function signToken(
  { config, clock }: TokenContext,
  claims: { audience: Audience; subjectId: string; sessionId: string; expiresAt: Date },
): Promise<string> {
  return new SignJWT({ sid: claims.sessionId })
    .setProtectedHeader({ alg: "HS256" })
    .setAudience(claims.audience)
    .setSubject(claims.subjectId)
    .setIssuedAt(clock.now())
    .setExpirationTime(claims.expiresAt)
    .sign(await getSigningKey(config));
}

/** Returns null for a malformed, forged or expired token. */
export async function verifyToken(
  { config, clock }: TokenContext,
  token: string,
): Promise<{ audience: Audience; sessionId: string } | null> {
  try {
    const { payload } = await jwtVerify<{ aud: Audience; sid: string }>(
      token,
      await getSigningKey(config),
      {
        algorithms: ["HS256"],
        currentDate: clock.now(),
      },
    );
    return { audience: payload.aud, sessionId: payload.sid };
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}

/** A keyed hash, so that stored codes and rate-limit keys reveal no code or address. */
export function computeHmac(config: Config, ...parts: string[]): string {
  return createHmac("sha256", config.JWT_SECRET).update(JSON.stringify(parts)).digest("hex");
}
