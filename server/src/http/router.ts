import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import compression from "compression";
import type { Express, Request, RequestHandler, Response } from "express";
import type { AppContext } from "../context.ts";
import { authorizeCaller } from "./authorize.ts";
import { createBodyParser } from "./bodyParsers.ts";
import { type ConcurrencyLimit, createConcurrencyLimit } from "./concurrencyLimit.ts";
import type { RawResponse, Route } from "./defineRoute.ts";
import { getRequestLocale } from "./locale.ts";
import { createReadCache, type ReadCache, sendCachedResponse } from "./readCache.ts";
import { createDocumentHeaders } from "./securityHeaders.ts";
import { parseInput } from "./validation.ts";

type RouterState = {
  context: AppContext;
  readCache: ReadCache;
  limitConcurrency: ConcurrencyLimit;
};

/** Calls the handler. Parsing its result drops any field that the response schema does not declare. */
async function callHandler(
  route: Route,
  context: AppContext,
  request: Request,
  caller: object,
): Promise<unknown> {
  const result = await route.handle({
    ...caller,
    context,
    params: route.params && parseInput(route.params, request.params, "params"),
    query: route.query && parseInput(route.query, request.query, "query"),
    body: route.body && parseInput(route.body, request.body ?? {}, "body"),
    file: request.file && { name: request.file.originalname, content: request.file.buffer },
    locale: getRequestLocale(request),
    ip: request.ip ?? "",
  });
  return "schema" in route.response ? route.response.schema.parse(result) : result;
}

async function sendResult(
  spec: Route["response"],
  response: Response,
  result: unknown,
): Promise<void> {
  response.status(spec.status).setHeader("Cache-Control", "private, no-cache");
  if ("schema" in spec) {
    response.json(result);
  } else if ("contentType" in spec) {
    const { body, status = spec.status, headers } = result as RawResponse;
    response
      .status(status)
      .type(spec.contentType)
      .set(headers ?? {});
    if (body instanceof Readable) await pipeline(body, response);
    else response.send(body);
  } else {
    response.end();
  }
}

function createCachedHandler(
  route: Route,
  { context, readCache, limitConcurrency }: RouterState,
): RequestHandler {
  return async (request, response) => {
    const key = `${route.query ? request.url : request.path} ${getRequestLocale(request)}`;
    const cached = await readCache.getResponse(key, () =>
      limitConcurrency(async () => JSON.stringify(await callHandler(route, context, request, {}))),
    );
    sendCachedResponse(request, response, cached);
  };
}

function createHandler(
  route: Route,
  { context, readCache, limitConcurrency }: RouterState,
): RequestHandler {
  const parseBody = route.body || route.bodyFormat ? createBodyParser(route.bodyFormat) : undefined;
  const isStaffWrite = Array.isArray(route.access) && route.method !== "get";
  const invalidatedPaths = route.invalidates ?? (isStaffWrite ? ["/"] : []);

  return async (request, response) => {
    const caller = await limitConcurrency(() =>
      authorizeCaller(context, route.access, request.headers.authorization),
    );
    // Outside the limit, so that slow uploads cannot use it up.
    await parseBody?.(request, response);
    const result = await limitConcurrency(() => callHandler(route, context, request, caller));
    invalidatedPaths.forEach(readCache.invalidate);
    await sendResult(route.response, response, result);
  };
}

export function registerRoutes(app: Express, context: AppContext, routes: Route[]): void {
  const state = {
    context,
    readCache: createReadCache(context.clock, context.config.READ_CACHE_MS),
    limitConcurrency: createConcurrencyLimit(context.config.MAX_CONCURRENT_REQUESTS),
  };
  const compress = compression();
  const setDocumentHeaders = createDocumentHeaders(context.config.PUBLIC_URL);
  for (const route of routes) {
    const handlers = route.isCached
      ? [createCachedHandler(route, state)]
      : [compress, createHandler(route, state)];
    if ("contentType" in route.response) handlers.unshift(setDocumentHeaders);
    app[route.method](route.path, ...handlers);
  }
}
