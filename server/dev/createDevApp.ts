import cors from "cors";
import express, { type Express } from "express";
import onHeaders from "on-headers";
import { z } from "zod";
import { createApp } from "../src/app.ts";
import type { AppContext } from "../src/context.ts";
import type { FakeClock } from "./fakeClock.ts";
import { runBackgroundWork } from "./runBackgroundWork.ts";

export type DevContext = AppContext & { clock: FakeClock };

const clockRequestSchema = z.object({ advanceMs: z.int().nonnegative() });

/** Wraps the production app with what the browser preview and the fake clock need. */
export function createDevApp(context: DevContext, adminDirectory?: string): Express {
  const app = express().disable("x-powered-by");

  app.use(cors({ exposedHeaders: ["Date", "Retry-After", "ETag"], maxAge: 600 }));
  app.use((_request, response, next) => {
    onHeaders(response, () => {
      // The app takes the server's time from this header.
      response.setHeader("Date", context.clock.now().toUTCString());
      response.setHeader("Cross-Origin-Resource-Policy", "cross-origin");
    });
    next();
  });

  app.post("/dev/clock", express.json(), async (request, response) => {
    const body = clockRequestSchema.safeParse(request.body);
    if (!body.success) {
      response
        .status(400)
        .json({ code: "invalid_input", message: "advanceMs must be a non-negative integer" });
      return;
    }
    context.clock.advance(body.data.advanceMs);
    await runBackgroundWork(context);
    response.json({ now: context.clock.now() });
  });

  return app.use(createApp(context, adminDirectory));
}
