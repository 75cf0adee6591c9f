import { onlineManager } from "@tanstack/react-query";
import { isAxiosError } from "axios";
import { i18n } from "@/lib/i18n";

export type ErrorKind = "offline" | "unreachable" | "timeout" | "busy" | "other";

type ErrorBody = { code?: string; message?: string; [detail: string]: unknown };

export function getErrorKind(error: unknown): ErrorKind {
  if (!isAxiosError(error)) return "other";
  if (error.response) return error.response.status === 503 ? "busy" : "other";
  if (!onlineManager.isOnline()) return "offline";
  return error.code === "ECONNABORTED" || error.code === "ETIMEDOUT" ? "timeout" : "unreachable";
}

/** The API's `{ code, message, ...details }`. */
export function getErrorBody(error: unknown): ErrorBody | undefined {
  const body: unknown = isAxiosError(error) ? error.response?.data : undefined;
  return typeof body === "object" && body !== null ? (body as ErrorBody) : undefined;
}

export function getErrorCode(error: unknown): string | undefined {
  return getErrorBody(error)?.code;
}

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** The Retry-After header in seconds, or undefined when the response has none. */
export function getRetryAfterSeconds(error: unknown): number | undefined {
  const seconds = isAxiosError(error) ? Number(error.response?.headers["retry-after"]) : NaN;
  return seconds > 0 ? seconds : undefined;
}

/** Text for the viewer: the server's message when there is one, else the translated cause. */
export function getErrorMessage(error: unknown): string {
  const kind = getErrorKind(error);
  if (kind === "offline") return i18n.t("offline");
  return (
    getErrorBody(error)?.message ??
    `${i18n.t(`errors.${kind}.title`)}. ${i18n.t(`errors.${kind}.hint`)}`
  );
}
