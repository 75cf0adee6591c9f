import { defineRoute } from "../../../http/defineRoute.ts";
import { createPageSchema, pageQuerySchema } from "../../../http/pagination.ts";
import { idParamsSchema } from "../../../http/schemas.ts";
import { runStaffTransaction } from "../staffTransaction.ts";
import { getCity, listCities } from "./readCities.ts";
import { cityInputSchema, staffCitySchema } from "./schemas.ts";
import { createCity, deleteCity, updateCity } from "./writeCities.ts";

export const staffCityRoutes = [
  defineRoute({
    operationId: "listStaffCities",
    summary: "Cities, searched by name",
    method: "get",
    path: "/staff/cities",
    access: ["admin", "box_office", "support"],
    query: pageQuerySchema,
    response: { status: 200, schema: createPageSchema(staffCitySchema) },
    handle: ({ context, query, locale }) => listCities(context, query, locale),
  }),
  defineRoute({
    operationId: "getStaffCity",
    summary: "One city with its translations",
    method: "get",
    path: "/staff/cities/:id",
    access: ["admin"],
    params: idParamsSchema,
    response: { status: 200, schema: staffCitySchema },
    handle: ({ context, params }) => getCity(context, params.id),
  }),
  defineRoute({
    operationId: "createCity",
    summary: "Add a city",
    method: "post",
    path: "/staff/cities",
    access: ["admin"],
    body: cityInputSchema,
    response: { status: 201, schema: staffCitySchema },
    async handle(request) {
      const cityId = await runStaffTransaction(request, (tx, author) =>
        createCity(tx, author, request.body),
      );
      return getCity(request.context, cityId);
    },
  }),
  defineRoute({
    operationId: "updateCity",
    summary: "Change a city; its time zone only until tickets are sold there",
    method: "put",
    path: "/staff/cities/:id",
    access: ["admin"],
    params: idParamsSchema,
    body: cityInputSchema,
    response: { status: 200, schema: staffCitySchema },
    async handle(request) {
      const { context, params, body } = request;
      await runStaffTransaction(request, (tx, author) => updateCity(tx, author, params.id, body));
      return getCity(context, params.id);
    },
  }),
  defineRoute({
    operationId: "deleteCity",
    summary: "Delete a city that has no performances or votes",
    method: "delete",
    path: "/staff/cities/:id",
    access: ["admin"],
    params: idParamsSchema,
    response: { status: 204 },
    handle: (request) =>
      runStaffTransaction(request, (tx, author) => deleteCity(tx, author, request.params.id)),
  }),
];
