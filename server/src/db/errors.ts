import { DrizzleQueryError } from "drizzle-orm";

const CONNECTION_ERROR_CODES = new Set([
  "ECONNREFUSED",
  "ECONNRESET",
  "EHOSTUNREACH",
  "ENOTFOUND",
  "EAI_AGAIN",
  "EPIPE",
  "ETIMEDOUT",
  "PROTOCOL_CONNECTION_LOST",
  "ER_CON_COUNT_ERROR",
  "ER_SERVER_SHUTDOWN",
]);
const ACCESS_ERROR_CODES = new Set([
  "ER_ACCESS_DENIED_ERROR",
  "ER_DBACCESS_DENIED_ERROR",
  "ER_ACCESS_DENIED_NO_PASSWORD_ERROR",
]);

/** Returns the driver's or the system's code, such as `ER_DUP_ENTRY`. */
export function getErrorCode(error: unknown): string | undefined {
  const source = error instanceof DrizzleQueryError ? error.cause : error;
  return source instanceof Error && "code" in source ? String(source.code) : undefined;
}

export function isDuplicateKeyError(error: unknown): boolean {
  return getErrorCode(error) === "ER_DUP_ENTRY";
}

export function isConnectionError(error: unknown): boolean {
  return CONNECTION_ERROR_CODES.has(getErrorCode(error) ?? "");
}

/** Returns one line for an operator when `error` is about reaching MySQL, else undefined. */
export function describeConnectionError(error: unknown): string | undefined {
  const code = getErrorCode(error) ?? "";
  if (CONNECTION_ERROR_CODES.has(code)) {
    return `Cannot reach MySQL (${code}). Start the server or correct DATABASE_URL.`;
  }
  if (ACCESS_ERROR_CODES.has(code)) {
    return `MySQL denied access (${code}). Check the user and password in DATABASE_URL.`;
  }
  if (code === "PUBLIC_KEY_RETRIEVAL_NOT_ALLOWED") {
    return "MySQL denied access without TLS. Check the password in DATABASE_URL, and add ?ssl={} to it, or ?allowPublicKeyRetrieval=true for a server on this machine.";
  }
  if (code === "ER_BAD_DB_ERROR") return "The database named in DATABASE_URL does not exist.";
  return undefined;
}
