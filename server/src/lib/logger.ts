import { DrizzleQueryError } from "drizzle-orm";
import { type DestinationStream, type Logger, pino } from "pino";
import { getErrorCode } from "../db/errors.ts";

export type { Logger };

/** An allow-list: driver and SMTP errors, which have a code, quote addresses in their messages. */
function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { type: typeof error };
  const code = getErrorCode(error);
  const isQueryError = error instanceof DrizzleQueryError;
  return {
    type: error.name,
    code,
    message: code || isQueryError ? undefined : error.message,
    query: isQueryError ? error.query.slice(0, 500) : undefined,
    stack: error.stack
      ?.replace(error.message, "")
      .split("\n")
      .slice(1)
      .map((line) => line.trim()),
  };
}

/** Log an error as `{ error }`, and never log a token, a code or an e-mail address. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
