import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";

export const LOOPBACK_HOST = "127.0.0.1";

export type HttpServer = { server: Server; port: number; close(): Promise<void> };

/** Listens before a request handler is attached, so that the handler can know the port. */
export async function startHttpServer(port: number, host: string): Promise<HttpServer> {
  const server = createServer().listen(port, host);
  await once(server, "listening");
  return {
    server,
    port: (server.address() as AddressInfo).port,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, "close");
    },
  };
}
