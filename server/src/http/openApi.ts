import { OpenApiGeneratorV31, type RouteConfig } from "@asteasolutions/zod-to-openapi";
import { z } from "zod";
import type { Route } from "./defineRoute.ts";
import { errorSchema } from "./schemas.ts";

const fileSchema = z.string().meta({ format: "binary" });

function describeBody({ body, bodyFormat }: Route): NonNullable<RouteConfig["request"]>["body"] {
  if (bodyFormat?.type === "upload") {
    const schema = z.object({
      ...(body instanceof z.ZodObject ? body.shape : {}),
      file: fileSchema,
    });
    return { required: true, content: { "multipart/form-data": { schema } } };
  }
  if (!body) return undefined;
  const mediaType =
    bodyFormat?.type === "form" ? "application/x-www-form-urlencoded" : "application/json";
  return { required: true, content: { [mediaType]: { schema: body } } };
}

function describeResponses({ response }: Route): RouteConfig["responses"] {
  const content =
    "schema" in response
      ? { "application/json": { schema: response.schema } }
      : "contentType" in response
        ? { [response.contentType]: { schema: fileSchema } }
        : undefined;
  return {
    [response.status]: { description: "Success", content },
    default: { description: "Error", content: { "application/json": { schema: errorSchema } } },
  };
}

function describeAccess({ access }: Route): Pick<RouteConfig, "security" | "description"> {
  if (access === "public") return {};
  if (access === "optionalViewer") return { security: [{}, { bearer: [] }] };
  const description =
    access === "viewer" ? "For a signed-in viewer." : `For staff: ${access.join(", ")}.`;
  return { security: [{ bearer: [] }], description };
}

function describeRoute(route: Route): RouteConfig {
  return {
    operationId: route.operationId,
    summary: route.summary,
    tags: [route.path.startsWith("/staff/") ? "staff" : "viewer"],
    method: route.method,
    path: route.path.replace(/:(\w+)/g, "{$1}"),
    ...describeAccess(route),
    request: { params: route.params, query: route.query, body: describeBody(route) },
    responses: describeResponses(route),
  };
}

export function createOpenApiDocument(routes: Route[]): object {
  const generator = new OpenApiGeneratorV31([
    {
      type: "component",
      componentType: "securitySchemes",
      name: "bearer",
      component: { type: "http", scheme: "bearer", bearerFormat: "JWT" },
    },
    ...routes.map((route) => ({ type: "route" as const, route: describeRoute(route) })),
  ]);
  return generator.generateDocument({
    openapi: "3.1.0",
    info: { title: "Sahna API", version: "1.0.0" },
  });
}
