import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

export type Listener = {
  port: number;
  /** Stops accepting connections and resolves when the requests in progress have finished. */
  close(): Promise<void>;
};

// Longer than the usual 60 s of a proxy, so that the proxy is the side that closes.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 50;
const CONNECTION_BACKLOG = 4096;

export async function listen(
  handler: RequestListener,
  { port, host }: { port: number; host?: string },
): Promise<Listener> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, handler);
  await once(server.listen({ port, host, backlog: CONNECTION_BACKLOG }), "listening");
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      // `close` ends only the keep-alive connections that are idle when it is called.
      server.prependListener("request", (_request, response) =>
        response.setHeader("Connection", "close"),
      );
      const timer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      await once(server.close(), "close");
      clearInterval(timer);
    },
  };
}
