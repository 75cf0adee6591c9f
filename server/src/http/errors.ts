import type { Translations } from "../lib/locale.ts";

export type ErrorDefinition = { status: number; code: string; messages: Translations };

/** An error for the client. `details` join `code` and `message` in the response body. */
export class ApiError extends Error {
  override name = "ApiError";

  constructor(
    readonly definition: ErrorDefinition,
    readonly details: { retryAfterSeconds?: number } & Record<string, unknown> = {},
  ) {
    super(`API error: status=${definition.status}, code=${definition.code}`);
  }
}

/** A 400 response with a message for each invalid field, keyed by its dotted path. */
export class ValidationError extends Error {
  override name = "ValidationError";

  constructor(readonly fields: Record<string, Translations>) {
    super(`Invalid request: fields=${Object.keys(fields).join(",")}`);
  }
}

export const commonErrors = {
  unauthorized: {
    status: 401,
    code: "unauthorized",
    messages: {
      kk: "Жалғастыру үшін қайта кіріңіз.",
      ru: "Войдите снова, чтобы продолжить.",
      en: "Sign in again to continue.",
    },
  },
  forbidden: {
    status: 403,
    code: "forbidden",
    messages: {
      kk: "Бұл әрекетке рұқсатыңыз жоқ.",
      ru: "У вас нет доступа к этому действию.",
      en: "You don't have access to this.",
    },
  },
  notFound: {
    status: 404,
    code: "not_found",
    messages: { kk: "Ештеңе табылмады.", ru: "Ничего не найдено.", en: "We couldn't find that." },
  },
  payloadTooLarge: {
    status: 413,
    code: "payload_too_large",
    messages: {
      kk: "Жіберілген дерек тым үлкен.",
      ru: "Отправленные данные слишком велики.",
      en: "What you sent is too large.",
    },
  },
  rateLimited: {
    status: 429,
    code: "rate_limited",
    messages: {
      kk: "Әрекет тым көп. Біраз күтіп, қайталап көріңіз.",
      ru: "Слишком много попыток. Подождите немного и повторите.",
      en: "Too many tries. Wait a little and try again.",
    },
  },
  internal: {
    status: 500,
    code: "internal_error",
    messages: {
      kk: "Бізде ақау шықты. Қайталап көріңіз.",
      ru: "У нас что-то пошло не так. Попробуйте ещё раз.",
      en: "Something went wrong on our side. Try again.",
    },
  },
  busy: {
    status: 503,
    code: "server_busy",
    messages: {
      kk: "Қазір сұраныс өте көп. Бірнеше секундтан кейін қайталаңыз.",
      ru: "Сейчас очень много запросов. Повторите через несколько секунд.",
      en: "We're very busy right now. Try again in a few seconds.",
    },
  },
} satisfies Record<string, ErrorDefinition>;

/** Returns `row`, or responds with 404 when the query found none. */
export function requireFound<Row>(row: Row | undefined | null): Row {
  if (row === undefined || row === null) throw new ApiError(commonErrors.notFound);
  return row;
}
