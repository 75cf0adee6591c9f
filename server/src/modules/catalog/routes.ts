import { z } from "zod";
import { posterSizes } from "../../db/schema/catalog.ts";
import { defineRoute } from "../../http/defineRoute.ts";
import { requireFound } from "../../http/errors.ts";
import { createListSchema, idParamsSchema } from "../../http/schemas.ts";
import { listCities, listCountries } from "./cities.ts";
import { getHall } from "./halls.ts";
import { getPerformance, listUpcomingPerformances } from "./performances.ts";
import { findPosterJpeg } from "./posters.ts";
import { citySchema, countrySchema, hallSchema, performanceSchema, showSchema } from "./schemas.ts";
import { getPublishedShow, listPublishedShows, serializeShow } from "./shows.ts";

const cachedRead = { method: "get", access: "public", isCached: true } as const;

export const catalogRoutes = [
  defineRoute({
    ...cachedRead,
    operationId: "listCountries",
    summary: "Countries, the primary one first",
    path: "/countries",
    response: { status: 200, schema: createListSchema(countrySchema) },
    handle: async ({ locale }) => ({ items: listCountries(locale) }),
  }),
  defineRoute({
    ...cachedRead,
    operationId: "listCities",
    summary: "Cities, by name",
    path: "/cities",
    response: { status: 200, schema: createListSchema(citySchema) },
    handle: async ({ context, locale }) => ({ items: await listCities(context.db, locale) }),
  }),
  defineRoute({
    ...cachedRead,
    operationId: "listShows",
    summary: "Published shows, with or without upcoming performances",
    path: "/shows",
    response: { status: 200, schema: createListSchema(showSchema) },
    async handle({ context: { db, config }, locale }) {
      const shows = await listPublishedShows(db);
      return { items: shows.map((show) => serializeShow(show, locale, config.PUBLIC_URL)) };
    },
  }),
  defineRoute({
    ...cachedRead,
    operationId: "getShow",
    summary: "One published show",
    path: "/shows/:id",
    params: idParamsSchema,
    response: { status: 200, schema: showSchema },
    handle: async ({ context: { db, config }, params, locale }) =>
      serializeShow(await getPublishedShow(db, params.id), locale, config.PUBLIC_URL),
  }),
  defineRoute({
    ...cachedRead,
    operationId: "listPerformances",
    summary: "Future performances of published shows, cancelled ones included, soonest first",
    path: "/performances",
    response: { status: 200, schema: createListSchema(performanceSchema) },
    handle: async ({ context: { db, clock }, locale }) => ({
      items: await listUpcomingPerformances(db, clock.now(), locale),
    }),
  }),
  defineRoute({
    ...cachedRead,
    operationId: "getPerformance",
    summary: "One performance of a published show",
    path: "/performances/:id",
    params: idParamsSchema,
    response: { status: 200, schema: performanceSchema },
    handle: ({ context, params, locale }) => getPerformance(context.db, params.id, locale),
  }),
  defineRoute({
    ...cachedRead,
    operationId: "getHall",
    summary: "A hall's seating plan",
    path: "/halls/:id",
    params: idParamsSchema,
    response: { status: 200, schema: hallSchema },
    handle: ({ context, params, locale }) => getHall(context.db, params.id, locale),
  }),
  defineRoute({
    operationId: "getPoster",
    summary: "A poster image, which never changes",
    method: "get",
    path: "/posters/:id/:size.jpg",
    access: "public",
    params: idParamsSchema.extend({ size: z.enum(posterSizes) }),
    response: { status: 200, contentType: "image/jpeg" },
    handle: async ({ context, params }) => ({
      body: requireFound(await findPosterJpeg(context.db, params.id, params.size)),
      headers: {
        "Cache-Control": "public, max-age=31536000, immutable",
        "Cross-Origin-Resource-Policy": "cross-origin",
      },
    }),
  }),
];
