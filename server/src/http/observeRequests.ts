import { randomUUID } from "node:crypto";
import type { RequestHandler } from "express";
import type { Logger } from "../lib/logger.ts";
import { requestDurationSeconds } from "../lib/metrics.ts";

/** Gives each request an id, a log line and a metric. Only the route's pattern is recorded: a URL can hold an address. */
export function observeRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    const requestId = randomUUID();
    response.setHeader("X-Request-Id", requestId);
    response.on("finish", () => {
      const durationMs = performance.now() - startMs;
      const labels = {
        method: request.method,
        route: request.route?.path ?? "other",
        status: response.statusCode,
      };
      requestDurationSeconds.observe(labels, durationMs / 1000);
      // Successful reads are most of the traffic, and the metric already counts them.
      const level = request.method === "GET" && response.statusCode < 400 ? "debug" : "info";
      logger[level](
        { requestId, ...labels, durationMs: Math.round(durationMs) },
        "Request finished",
      );
    });
    next();
  };
}
