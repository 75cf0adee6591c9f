import type { Readable } from "node:stream";
import type { z } from "zod";
import type { AppContext } from "../context.ts";
import type { StaffRole } from "../db/schema/staff.ts";
import type { Locale } from "../lib/locale.ts";

export type Viewer = { userId: string; sessionId: string };
export type Staff = { id: string; role: StaffRole; sessionId: string };

/** Who may call a route. A list names the staff roles. */
export type Access = "public" | "optionalViewer" | "viewer" | readonly StaffRole[];

type Caller<RouteAccess> = RouteAccess extends "viewer"
  ? { viewer: Viewer }
  : RouteAccess extends "optionalViewer"
    ? { viewer: Viewer | null }
    : RouteAccess extends "public"
      ? unknown
      : { staff: Staff };

type ResponseSpec =
  | { status: 200 | 201; schema: z.ZodType }
  | { status: 202 | 204 }
  | { status: 200; contentType: string };

/** What the handler of a route with a `contentType` returns. */
export type RawResponse = {
  body: string | Buffer | Readable;
  status?: number;
  headers?: Record<string, string>;
};

type HandlerResult<Response> = Response extends { schema: infer Schema extends z.ZodType }
  ? z.input<Schema>
  : Response extends { contentType: string }
    ? RawResponse
    : void;

export type BodyFormat =
  | { type: "json"; maxBytes: number }
  /** URL-encoded or multipart fields, without files. */
  | { type: "form" }
  /** Multipart with a required part named `file`. */
  | { type: "upload"; maxBytes: number };

export type UploadedFile = { name: string; content: Buffer };

type RouteDefinition<RouteAccess, Params, Query, Body, Format, Response> = {
  operationId: string;
  summary: string;
  method: "get" | "post" | "put" | "patch" | "delete";
  path: string;
  access: RouteAccess;
  params?: Params;
  query?: Query;
  body?: Body;
  /** JSON of at most 64 kB unless set. */
  bodyFormat?: Format;
  response: Response;
  /** Shares the response of a public JSON route between callers for `READ_CACHE_MS`. */
  isCached?: RouteAccess extends "public" ? boolean : never;
  /** Paths whose cached responses a successful call drops. A staff write drops them all. */
  invalidates?: string[];
  handle(
    request: {
      context: AppContext;
      params: z.output<Params>;
      query: z.output<Query>;
      body: z.output<Body>;
      locale: Locale;
      ip: string;
    } & Caller<RouteAccess> &
      (Format extends { type: "upload" } ? { file: UploadedFile } : unknown),
  ): Promise<HandlerResult<Response>>;
};

/** A route with its handler's types erased, as the router and the OpenAPI generator see it. */
export type Route = Omit<
  RouteDefinition<Access, z.ZodObject, z.ZodObject, z.ZodType, BodyFormat, ResponseSpec>,
  "handle"
> & { handle(request: object): Promise<unknown> };

/** One declaration gives a route its access rule, validation, handler types and OpenAPI entry. */
export function defineRoute<
  const RouteAccess extends Access,
  Response extends ResponseSpec,
  Params extends z.ZodObject = never,
  Query extends z.ZodObject = never,
  Body extends z.ZodType = never,
  Format extends BodyFormat = { type: "json"; maxBytes: number },
>(definition: RouteDefinition<RouteAccess, Params, Query, Body, Format, Response>): Route {
  return definition as Route;
}
