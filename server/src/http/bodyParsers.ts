import express, { type Request, type RequestHandler, type Response } from "express";
import multer, { MulterError } from "multer";
import type { BodyFormat } from "./defineRoute.ts";
import { ApiError, commonErrors, ValidationError } from "./errors.ts";
import { fieldMessages } from "./validation.ts";

const DEFAULT_MAX_BYTES = 64 * 1024;
const formLimits = { fields: 200, fieldSize: DEFAULT_MAX_BYTES };

function createMiddlewares(format: BodyFormat): RequestHandler[] {
  switch (format.type) {
    case "json":
      return [express.json({ limit: format.maxBytes })];
    case "form":
      return [
        express.urlencoded({ limit: DEFAULT_MAX_BYTES }),
        multer({ limits: formLimits }).none(),
      ];
    case "upload":
      return [
        multer({
          defParamCharset: "utf8",
          limits: { ...formLimits, files: 1, fileSize: format.maxBytes },
        }).single("file"),
      ];
  }
}

function isTooLargeError(error: unknown): boolean {
  if (error instanceof MulterError) return error.code === "LIMIT_FILE_SIZE";
  return error instanceof Error && "status" in error && error.status === 413;
}

/** Returns a function that fills `request.body` and `request.file`, or throws a 4xx error. */
export function createBodyParser(
  format: BodyFormat = { type: "json", maxBytes: DEFAULT_MAX_BYTES },
): (request: Request, response: Response) => Promise<void> {
  const middlewares = createMiddlewares(format);
  const field = format.type === "upload" ? "file" : "body";
  const maxBytes = format.type === "form" ? DEFAULT_MAX_BYTES : format.maxBytes;

  return async (request, response) => {
    for (const middleware of middlewares) {
      const error = await new Promise<unknown>((resolve) => middleware(request, response, resolve));
      if (isTooLargeError(error))
        throw new ApiError(commonErrors.payloadTooLarge, { field, maxBytes });
      if (error) throw new ValidationError({ [field]: fieldMessages.invalid });
    }
    if (format.type === "upload" && !request.file)
      throw new ValidationError({ file: fieldMessages.required });
  };
}
