import { runTransaction } from "../../db/transaction.ts";
import { defineRoute } from "../../http/defineRoute.ts";
import { createPageSchema, pageQuerySchema } from "../../http/pagination.ts";
import { createListSchema, idParamsSchema } from "../../http/schemas.ts";
import { closeSeason } from "./closeSeason.ts";
import { getSeasonRanking, getStaffSeason, listStaffSeasons } from "./readSeasons.ts";
import {
  finalistsInputSchema,
  rankedShowSchema,
  seasonInputSchema,
  staffSeasonSchema,
} from "./schemas.ts";
import { createSeason, deleteSeason, setFinalists, updateSeason } from "./writeSeasons.ts";

export const staffAwardRoutes = [
  defineRoute({
    operationId: "listStaffSeasons",
    summary: "Award seasons",
    method: "get",
    path: "/staff/seasons",
    access: ["admin"],
    query: pageQuerySchema,
    response: { status: 200, schema: createPageSchema(staffSeasonSchema) },
    handle: ({ context, query, locale }) => listStaffSeasons(context, query, locale),
  }),
  defineRoute({
    operationId: "getStaffSeason",
    summary: "One season with its translations",
    method: "get",
    path: "/staff/seasons/:id",
    access: ["admin"],
    params: idParamsSchema,
    response: { status: 200, schema: staffSeasonSchema },
    handle: ({ context, params, locale }) => getStaffSeason(context, params.id, locale),
  }),
  defineRoute({
    operationId: "getSeasonRanking",
    summary: "Published shows by current score, or a closed season's stored ranking",
    method: "get",
    path: "/staff/seasons/:id/ranking",
    access: ["admin"],
    params: idParamsSchema,
    response: { status: 200, schema: createListSchema(rankedShowSchema) },
    handle: async ({ context, params, locale }) => ({
      items: await getSeasonRanking(context, params.id, locale),
    }),
  }),
  defineRoute({
    operationId: "createSeason",
    summary: "Add a season",
    method: "post",
    path: "/staff/seasons",
    access: ["admin"],
    body: seasonInputSchema,
    response: { status: 201, schema: staffSeasonSchema },
    async handle({ context, staff, body, locale }) {
      const author = { staffId: staff.id, now: context.clock.now() };
      const seasonId = await runTransaction(context.db, (tx) => createSeason(tx, author, body));
      return getStaffSeason(context, seasonId, locale);
    },
  }),
  defineRoute({
    operationId: "updateSeason",
    summary: "Change the title and dates of a season that is not closed",
    method: "put",
    path: "/staff/seasons/:id",
    access: ["admin"],
    params: idParamsSchema,
    body: seasonInputSchema,
    response: { status: 200, schema: staffSeasonSchema },
    async handle({ context, staff, params, body, locale }) {
      const author = { staffId: staff.id, now: context.clock.now() };
      await runTransaction(context.db, (tx) => updateSeason(tx, author, params.id, body));
      return getStaffSeason(context, params.id, locale);
    },
  }),
  defineRoute({
    operationId: "setSeasonFinalists",
    summary: "Replace a season's finalists; an empty list returns it to `open`",
    method: "put",
    path: "/staff/seasons/:id/finalists",
    access: ["admin"],
    params: idParamsSchema,
    body: finalistsInputSchema,
    response: { status: 200, schema: staffSeasonSchema },
    async handle({ context, staff, params, body, locale }) {
      const author = { staffId: staff.id, now: context.clock.now() };
      await runTransaction(context.db, (tx) => setFinalists(tx, author, params.id, body.showIds));
      return getStaffSeason(context, params.id, locale);
    },
  }),
  defineRoute({
    operationId: "closeSeason",
    summary: "Close a season now; the highest-ranked finalist wins",
    method: "post",
    path: "/staff/seasons/:id/close",
    access: ["admin"],
    params: idParamsSchema,
    response: { status: 200, schema: staffSeasonSchema },
    async handle({ context, staff, params, locale }) {
      const author = { staffId: staff.id, now: context.clock.now() };
      await runTransaction(context.db, (tx) => closeSeason(tx, author, params.id));
      return getStaffSeason(context, params.id, locale);
    },
  }),
  defineRoute({
    operationId: "deleteSeason",
    summary: "Delete a season that is not closed",
    method: "delete",
    path: "/staff/seasons/:id",
    access: ["admin"],
    params: idParamsSchema,
    response: { status: 204 },
    async handle({ context, staff, params }) {
      const author = { staffId: staff.id, now: context.clock.now() };
      await runTransaction(context.db, (tx) => deleteSeason(tx, author, params.id));
    },
  }),
];
