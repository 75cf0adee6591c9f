import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { text as readText } from "node:stream/consumers";
import {
  createErrorResponse,
  matchRoute,
  type ApiRequest,
  type ApiResponse,
  type Route,
  type RouteHandler,
  type RouteName,
} from "./route";
import { routes } from "./routes";
import { createApiState, type ApiState } from "./state";

export type ApiServer = {
  url: string;
  /** The data that the routes serve; tests edit it directly. */
  state: ApiState;
  /** Replaces a route's response until the returned function is called. */
  override: (name: RouteName, response: ApiResponse | RouteHandler) => () => void;
  getRequests: (name: RouteName) => ApiRequest[];
  /** While unreachable, the server drops every connection. */
  setReachable: (isReachable: boolean) => void;
  close: () => Promise<void>;
};

const CORS_HEADERS = {
  "access-control-allow-origin": "*",
  "access-control-allow-methods": "*",
  "access-control-allow-headers": "*, authorization",
  "access-control-expose-headers": "*",
};

export async function startApiServer({ port = 0, host = "127.0.0.1" } = {}): Promise<ApiServer> {
  const state = createApiState();
  const requests: ApiRequest[] = [];
  let overrides: Route[] = [];
  let isReachable = true;

  async function handleRequest(incoming: IncomingMessage): Promise<ApiResponse> {
    if (incoming.method === "OPTIONS" || incoming.url === "/health") return { status: 200 };

    const request = await parseRequest(incoming);
    requests.push(request);
    for (const route of [...overrides, ...routes]) {
      const params = matchRoute(route.name, request);
      if (params) return route.handle({ ...request, params }, state);
    }
    return createErrorResponse(404, "not_found", `No route for ${request.method} ${request.path}`);
  }

  const server = createServer(async (incoming, outgoing) => {
    if (!isReachable) return incoming.socket.destroy();
    const response = await handleRequest(incoming).catch((error) =>
      createErrorResponse(500, "internal_error", String(error)),
    );
    sendResponse(outgoing, response, new Date(Date.now() + state.clockOffsetMs));
  });
  await once(server.listen(port, host), "listening");

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    state,
    override: (name, response) => {
      const route = { name, handle: typeof response === "function" ? response : () => response };
      overrides = [route, ...overrides];
      return () => {
        overrides = overrides.filter((other) => other !== route);
      };
    },
    getRequests: (name) => requests.filter((request) => matchRoute(name, request)),
    setReachable: (value) => {
      isReachable = value;
    },
    close: async () => {
      server.close();
      server.closeAllConnections();
      await once(server, "close");
    },
  };
}

async function parseRequest(incoming: IncomingMessage): Promise<ApiRequest> {
  const [path = "/", queryString] = (incoming.url ?? "/").split("?");
  const bodyText = await readText(incoming);
  return {
    method: incoming.method ?? "GET",
    path,
    params: {},
    query: Object.fromEntries(new URLSearchParams(queryString)),
    headers: incoming.headers,
    body: bodyText ? JSON.parse(bodyText) : undefined,
  };
}

function sendResponse(
  outgoing: ServerResponse,
  { status, headers, body }: ApiResponse,
  now: Date,
): void {
  outgoing.writeHead(status ?? (body === undefined ? 204 : 200), {
    ...CORS_HEADERS,
    "content-type": "application/json",
    connection: "close",
    date: now.toUTCString(),
    ...headers,
  });
  outgoing.end(Buffer.isBuffer(body) ? body : JSON.stringify(body));
}
