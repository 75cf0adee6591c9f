import { z } from "zod";
import { BUSY_RETRY_AFTER_SECONDS } from "./concurrencyLimit.ts";
import { defineRoute } from "./defineRoute.ts";
import { ApiError, commonErrors } from "./errors.ts";

export const healthRoute = defineRoute({
  operationId: "getHealth",
  summary: "200 when the database answers, else 503",
  method: "get",
  path: "/health",
  access: "public",
  response: { status: 200, schema: z.object({ status: z.literal("ok") }) },
  async handle({ context }) {
    await context.db.$client.query("select 1").catch(() => {
      throw new ApiError(commonErrors.busy, { retryAfterSeconds: BUSY_RETRY_AFTER_SECONDS });
    });
    return { status: "ok" as const };
  },
});
