import { getLocale } from "../lib/locale.ts";

type ErrorBody = {
  code: string;
  message: string;
  fields?: Record<string, string>;
  zones?: string[];
};

const unreachableMessages = {
  ru: "Сервер не отвечает. Проверьте подключение и повторите.",
  en: "The server isn't responding. Check your connection and try again.",
};

function isErrorBody(value: unknown): value is ErrorBody {
  return typeof value === "object" && value !== null && "code" in value && "message" in value;
}

/** A failed request. `message` is in the staff member's language; `status` is 0 without a response. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  /** The response body. react-admin shows `errors`, keyed by input path, beside the inputs. */
  readonly body: ErrorBody & { errors?: Record<string, string> };

  constructor(error: unknown, response?: Response) {
    const body: ErrorBody =
      response && isErrorBody(error)
        ? error
        : { code: "server_unreachable", message: unreachableMessages[getLocale()] };
    super(body.message, { cause: error });
    this.status = response?.status ?? 0;
    this.code = body.code;
    this.body = { ...body, errors: body.fields };
  }
}

/** For a form without a place for field errors: the fields' messages, or else the general one. */
export function getErrorMessage(error: Error): string {
  const fields = error instanceof ApiError ? error.body.fields : undefined;
  return [...new Set(Object.values(fields ?? {}))].join(" ") || error.message;
}
