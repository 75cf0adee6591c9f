import { hash } from "node:crypto";
import { promisify } from "node:util";
import { gzip } from "node:zlib";
import type { Request, Response } from "express";
import { LRUCache } from "lru-cache";
import type { Clock } from "../lib/clock.ts";

const MAX_ENTRY_COUNT = 300;

const compressWithGzip = promisify(gzip);

export type CachedResponse = { body: Buffer; gzipBody: Buffer; etag: string };

export type ReadCache = {
  /** Concurrent calls for one key share a single `loadJson` call. */
  getResponse(key: string, loadJson: () => Promise<string>): Promise<CachedResponse>;
  invalidate(keyPrefix: string): void;
};

async function encodeResponse(json: string): Promise<CachedResponse> {
  const body = Buffer.from(json);
  return {
    body,
    gzipBody: await compressWithGzip(body),
    etag: `W/"${hash("sha1", body, "base64url")}"`,
  };
}

export function createReadCache(clock: Clock, ttlMs: number): ReadCache {
  const entries = new LRUCache<string, { loadedAtMs: number; response: Promise<CachedResponse> }>({
    max: MAX_ENTRY_COUNT,
  });

  return {
    getResponse(key, loadJson) {
      const nowMs = clock.now().getTime();
      const entry = entries.get(key);
      if (entry && nowMs - entry.loadedAtMs < ttlMs) return entry.response;

      const response = loadJson().then(encodeResponse);
      entries.set(key, { loadedAtMs: nowMs, response });
      response.catch(() => entries.delete(key));
      return response;
    },
    invalidate(keyPrefix) {
      for (const key of [...entries.keys()]) {
        if (key.startsWith(keyPrefix)) entries.delete(key);
      }
    },
  };
}

export function sendCachedResponse(
  request: Request,
  response: Response,
  cached: CachedResponse,
): void {
  response.setHeader("Cache-Control", "no-cache");
  response.setHeader("Vary", "Accept-Encoding, Accept-Language");
  response.setHeader("ETag", cached.etag);
  if (request.fresh) {
    response.status(304).end();
    return;
  }
  const isGzipAccepted = request.acceptsEncodings("gzip") === "gzip";
  const body = isGzipAccepted ? cached.gzipBody : cached.body;
  if (isGzipAccepted) response.setHeader("Content-Encoding", "gzip");
  response.setHeader("Content-Type", "application/json; charset=utf-8");
  response.setHeader("Content-Length", body.length);
  response.end(body);
}
