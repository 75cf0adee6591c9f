import fc from "fast-check";
import { describe, expect, it } from "vitest";
import openApi from "../openapi.json" with { type: "json" };
import { accessRules, allCallers } from "../test/accessRules.ts";
import { createTestApp, type TestApp } from "../test/createTestApp.ts";
import { createStaff, createViewer } from "../test/factories.ts";

type Method = "get" | "post" | "put" | "patch" | "delete";

const operations = Object.entries(openApi.paths).flatMap(([path, operationByMethod]) =>
  Object.entries(operationByMethod).map(([method, operation]) => ({
    route: `${method.toUpperCase()} ${path}`,
    method: method as Method,
    path,
    queryNames: (operation.parameters ?? [])
      .filter((parameter) => parameter.in === "query")
      .map(({ name }) => name) as string[],
    bodyNames: Object.keys(
      resolveSchema(operation.requestBody?.content["application/json"]?.schema)?.properties ?? {},
    ),
  })),
);

function resolveSchema(schema) {
  return schema?.$ref ? openApi.components.schemas[schema.$ref.split("/").at(-1)] : schema;
}

function getAllowedCallers(route: string) {
  return accessRules.find((rule) => rule.routes.includes(route))?.callers ?? [];
}

/** A new account for each call, because a call may sign out or delete its caller. */
async function createClient(app: TestApp, caller: (typeof allCallers)[number]) {
  if (caller === "guest") return app.request();
  return app.request(
    caller === "viewer" ? await createViewer(app) : await createStaff(app, caller),
  );
}

describe("access", () => {
  it("has exactly one expected rule for each route", () => {
    expect(accessRules.flatMap((rule) => rule.routes).sort()).toEqual(
      operations.map(({ route }) => route).sort(),
    );
  });

  it.each(allCallers)("is granted to %s on the expected routes only", async (caller) => {
    const app = await createTestApp();
    const deniedStatus = caller === "guest" ? 401 : 403;
    const [actual, expected] = [{}, {}];

    for (const { route, method, path } of operations) {
      const client = await createClient(app, caller);
      const { status } = await client[method](path.replace(/\{\w+\}/g, "unknown"));
      actual[route] = status === 401 || status === 403 || status >= 500 ? status : "granted";
      expected[route] = getAllowedCallers(route).includes(caller) ? "granted" : deniedStatus;
    }

    expect(actual).toEqual(expected);
  });
});

describe("arbitrary input", () => {
  const valueArbitrary = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: "binary" }),
    fc.constantFrom(
      "unknown",
      "",
      "0000-00-00",
      "9999-12-31",
      "2027-02-30T25:00",
      "%_\\'",
      2 ** 53,
      -1,
      0.5,
    ),
  );

  it("gets no 5xx from any route", { timeout: 180_000 }, async () => {
    const app = await createTestApp();
    const failures = [];

    for (const { route, method, path, queryNames, bodyNames } of operations) {
      const createRecord = (names: string[]) =>
        fc.record(Object.fromEntries(names.map((name) => [name, valueArbitrary])), {
          requiredKeys: [],
        });
      const numRuns = queryNames.length + bodyNames.length > 0 ? 15 : 1;
      const samples = fc.sample(
        fc.record({ query: createRecord(queryNames), body: createRecord(bodyNames) }),
        { seed: 2027, numRuns },
      );
      const client = await createClient(app, getAllowedCallers(route)[0] ?? "guest");
      for (const { query, body } of samples) {
        const search = new URLSearchParams(
          Object.entries(query).map(([name, value]) => [
            name,
            String(JSON.stringify(value)).replace(/^"|"$/g, ""),
          ]),
        );
        const request = client[method](`${path.replace(/\{\w+\}/g, "unknown")}?${search}`);
        const { status } = await (method === "get" ? request : request.send({ ...body }));
        if (status >= 500) failures.push({ route, query, body, status });
      }
    }

    expect(failures).toEqual([]);
  });
});
