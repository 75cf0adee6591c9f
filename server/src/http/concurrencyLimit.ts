import { ApiError, commonErrors } from "./errors.ts";

export const BUSY_RETRY_AFTER_SECONDS = 2;

export type ConcurrencyLimit = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Refuses work beyond `maxCount` with 503, so that an overload does not build a queue. */
export function createConcurrencyLimit(maxCount: number): ConcurrencyLimit {
  let activeCount = 0;
  return async (work) => {
    if (activeCount >= maxCount)
      throw new ApiError(commonErrors.busy, { retryAfterSeconds: BUSY_RETRY_AFTER_SECONDS });
    activeCount++;
    try {
      return await work();
    } finally {
      activeCount--;
    }
  };
}
