import type { ErrorRequestHandler } from "express";
import { isConnectionError } from "../db/errors.ts";
import { createTranslations, type Locale } from "../lib/locale.ts";
import type { Logger } from "../lib/logger.ts";
import { BUSY_RETRY_AFTER_SECONDS } from "./concurrencyLimit.ts";
import { ApiError, commonErrors, ValidationError } from "./errors.ts";
import { getRequestLocale } from "./locale.ts";
import { fieldMessages } from "./validation.ts";

function convertValidationError({ fields }: ValidationError, locale: Locale): ApiError {
  const entries = Object.entries(fields);
  const messages = createTranslations((messageLocale) =>
    entries.map(([name, text]) => `${name}: ${text[messageLocale]}`).join(" "),
  );
  return new ApiError(
    { status: 400, code: "invalid_input", messages },
    { fields: Object.fromEntries(entries.map(([name, text]) => [name, text[locale]])) },
  );
}

function convertError(error: unknown, locale: Locale): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ValidationError) return convertValidationError(error, locale);
  // Express throws this for a malformed percent-encoding in a path parameter.
  if (error instanceof URIError)
    return convertValidationError(new ValidationError({ path: fieldMessages.invalid }), locale);
  if (isConnectionError(error))
    return new ApiError(commonErrors.busy, { retryAfterSeconds: BUSY_RETRY_AFTER_SECONDS });
  return new ApiError(commonErrors.internal);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const locale = getRequestLocale(request);
    const { definition, details } = convertError(error, locale);
    if (definition.status >= 500 && !(error instanceof ApiError)) {
      logger.error({ error, requestId: response.getHeader("X-Request-Id") }, "Request failed");
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (details.retryAfterSeconds) response.setHeader("Retry-After", details.retryAfterSeconds);
    response
      .status(definition.status)
      .json({ code: definition.code, message: definition.messages[locale], ...details });
  };
}
