import { randomInt } from "node:crypto";
import { addMilliseconds } from "date-fns";
import { eq } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { signInCodes } from "../../db/schema/auth.ts";
import { runTransaction, type Transaction } from "../../db/transaction.ts";
import { ApiError, commonErrors } from "../../http/errors.ts";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../lib/clock.ts";
import { authErrors } from "./errors.ts";
import {
  getRetryAfterSeconds,
  lockLimit,
  type RateLimit,
  recordEvent,
  resetLimit,
  revertEvent,
} from "./rateLimits.ts";
import { type Audience, computeHmac } from "./tokens.ts";

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const WRONG_CODES_PER_DAY: Record<Audience, number> = { viewer: 20, staff: 10 };

export type SignInAddress = { audience: Audience; email: string };

type AddressLimits = Record<
  "cooldown" | "hourlyCodes" | "wrongCodes" | "dailyWrongCodes",
  RateLimit
>;

function getAddressLimits(addressHash: string, audience: Audience): AddressLimits {
  return {
    cooldown: { key: `cooldown:${addressHash}`, maxCount: 1, windowMs: MINUTE_MS },
    hourlyCodes: { key: `hourly:${addressHash}`, maxCount: 5, windowMs: HOUR_MS },
    wrongCodes: { key: `wrong:${addressHash}`, maxCount: 5, windowMs: CODE_LIFETIME_MS },
    dailyWrongCodes: {
      key: `daily:${addressHash}`,
      maxCount: WRONG_CODES_PER_DAY[audience],
      windowMs: DAY_MS,
    },
  };
}

/** Locks the address's row, so that parallel requests are counted one at a time. */
async function lockAddress(tx: Transaction, addressHash: string, now: Date): Promise<void> {
  await tx
    .insert(signInCodes)
    .values({ addressHash, expiresAt: now })
    .onDuplicateKeyUpdate({ set: { addressHash } });
}

async function enforceLimits(tx: Transaction, limits: RateLimit[], now: Date): Promise<void> {
  const retryAfterSeconds = await getRetryAfterSeconds(tx, limits, now);
  if (retryAfterSeconds > 0) throw new ApiError(commonErrors.rateLimited, { retryAfterSeconds });
}

/** Replaces the address's code and returns the new one, or throws 429. */
export async function issueSignInCode(
  { db, clock, config }: AppContext,
  { audience, email }: SignInAddress,
  ip: string,
): Promise<string> {
  const now = clock.now();
  const code = randomInt(1_000_000).toString().padStart(6, "0");
  const addressHash = computeHmac(config, audience, email);
  const { cooldown, hourlyCodes, wrongCodes } = getAddressLimits(addressHash, audience);
  const ipLimit = {
    key: `ip:${computeHmac(config, ip)}`,
    maxCount: config.SIGN_IN_CODES_PER_IP_HOUR,
    windowMs: HOUR_MS,
  };
  const limits = [cooldown, hourlyCodes, ipLimit];

  await runTransaction(db, async (tx) => {
    await lockLimit(tx, ipLimit, now);
    await lockAddress(tx, addressHash, now);
    await enforceLimits(tx, limits, now);
    await recordEvent(tx, limits, now);
    await resetLimit(tx, wrongCodes);
    await tx
      .update(signInCodes)
      .set({
        codeHash: computeHmac(config, addressHash, code),
        expiresAt: addMilliseconds(now, CODE_LIFETIME_MS),
      })
      .where(eq(signInCodes.addressHash, addressHash));
  });
  return code;
}

/** Voids a code whose e-mail was not sent, so that it does not count against the address's limits. */
export async function cancelSignInCode(
  { db, config }: AppContext,
  { audience, email }: SignInAddress,
): Promise<void> {
  const addressHash = computeHmac(config, audience, email);
  const { cooldown, hourlyCodes } = getAddressLimits(addressHash, audience);
  await runTransaction(db, async (tx) => {
    await tx.delete(signInCodes).where(eq(signInCodes.addressHash, addressHash));
    await resetLimit(tx, cooldown);
    await revertEvent(tx, [hourlyCodes]);
  });
}

/** Uses up the address's code, or throws 400 or 429. */
export async function consumeSignInCode(
  { db, clock, config }: AppContext,
  { audience, email }: SignInAddress,
  code: string,
): Promise<void> {
  const now = clock.now();
  const addressHash = computeHmac(config, audience, email);
  const { cooldown, wrongCodes, dailyWrongCodes } = getAddressLimits(addressHash, audience);
  const isAddressRow = eq(signInCodes.addressHash, addressHash);

  // The error is returned, not thrown, because the wrong attempt has to be committed.
  const error = await runTransaction(db, async (tx) => {
    await lockAddress(tx, addressHash, now);
    await enforceLimits(tx, [wrongCodes, dailyWrongCodes], now);
    const [stored] = await tx.select().from(signInCodes).where(isAddressRow);
    if (stored?.codeHash !== computeHmac(config, addressHash, code)) {
      await recordEvent(tx, [wrongCodes, dailyWrongCodes], now);
      return authErrors.wrongCode;
    }
    if (stored.expiresAt <= now) return authErrors.expiredCode;
    await tx.update(signInCodes).set({ codeHash: null }).where(isAddressRow);
    await resetLimit(tx, cooldown);
    return null;
  });
  if (error) throw new ApiError(error);
}
