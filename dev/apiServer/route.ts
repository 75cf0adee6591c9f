import type { ApiState } from "./state";

export type HttpMethod = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";

/** A method and a path pattern, such as "GET /shows/:id". */
export type RouteName = `${HttpMethod} /${string}`;

export type ApiRequest<Body = unknown> = {
  method: string;
  path: string;
  params: Record<string, string>;
  query: Record<string, string>;
  headers: Record<string, string | string[] | undefined>;
  body: Body;
};

/** `body` is sent as JSON, unless it is a Buffer. The default `status` is 200, or 204 without a body. */
export type ApiResponse<Body = unknown> = {
  status?: number;
  headers?: Record<string, string>;
  body?: Body;
};

export type ErrorResponse = ApiResponse<{ code: string; message: string }>;

export type RouteHandler<RequestBody = unknown, ResponseBody = unknown> = (
  request: ApiRequest<RequestBody>,
  state: ApiState,
) => ApiResponse<ResponseBody> | ErrorResponse | Promise<ApiResponse<ResponseBody> | ErrorResponse>;

export type Route = { name: RouteName; handle: RouteHandler };

/** Both type arguments come from the generated types. Request bodies are not validated. */
export function definePublicRoute<ResponseBody, RequestBody = unknown>(
  name: RouteName,
  handle: RouteHandler<RequestBody, ResponseBody>,
): Route {
  return { name, handle: handle as RouteHandler };
}

/** Responds 401 to a request without a bearer token. */
export function defineViewerRoute<ResponseBody, RequestBody = unknown>(
  name: RouteName,
  handle: RouteHandler<RequestBody, ResponseBody>,
): Route {
  return definePublicRoute<ResponseBody, RequestBody>(name, (request, state) =>
    request.headers.authorization
      ? handle(request, state)
      : createErrorResponse(401, "unauthorized", "Sign in to continue."),
  );
}

export function createErrorResponse(
  status: number,
  code: string,
  message: string,
  details: object = {},
): ErrorResponse {
  return { status, body: { code, message, ...details } };
}

export function respondWithItem<Item>(item: Item | undefined): ApiResponse<Item> | ErrorResponse {
  return item ? { body: item } : createErrorResponse(404, "not_found", "Not found.");
}

/** The path parameters when `request` matches `name`, else null. */
export function matchRoute(
  name: RouteName,
  request: Pick<ApiRequest, "method" | "path">,
): Record<string, string> | null {
  const pattern = new RegExp(`^${name.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`);
  const match = pattern.exec(`${request.method} ${request.path}`);
  return match ? { ...match.groups } : null;
}
