import { readFile } from "node:fs/promises";
import path from "node:path";
import type {
  Hall,
  ListCitiesResponse,
  ListCountriesResponse,
  ListPerformancesResponse,
  ListShowsResponse,
  Performance,
  Show,
} from "@/lib/api/generated/types.gen";
import { definePublicRoute, respondWithItem, type ApiRequest } from "../route";

const POSTER_DIRECTORY = path.join(__dirname, "../../../server/dev/seed/posters");

/** Fixtures hold poster paths, because a phone and a browser reach this server under different hosts. */
export function getAbsoluteUrl(request: ApiRequest, url: string): string {
  return url.startsWith("/") ? `http://${request.headers.host}${url}` : url;
}

function serializeShow(request: ApiRequest, show: Show): Show {
  return {
    ...show,
    posterUrl: getAbsoluteUrl(request, show.posterUrl),
    posterThumbnailUrl: getAbsoluteUrl(request, show.posterThumbnailUrl),
  };
}

export const catalogRoutes = [
  definePublicRoute<ListCountriesResponse>("GET /countries", (_request, state) => ({
    body: { items: state.countries },
  })),

  definePublicRoute<ListCitiesResponse>("GET /cities", (_request, state) => ({
    body: { items: state.cities },
  })),

  definePublicRoute<ListShowsResponse>("GET /shows", (request, state) => ({
    body: { items: state.shows.map((show) => serializeShow(request, show)) },
  })),

  definePublicRoute<Show>("GET /shows/:id", (request, state) => {
    const show = state.shows.find(({ id }) => id === request.params.id);
    return respondWithItem(show && serializeShow(request, show));
  }),

  definePublicRoute<ListPerformancesResponse>("GET /performances", (_request, state) => ({
    body: { items: state.performances },
  })),

  definePublicRoute<Performance>("GET /performances/:id", ({ params }, state) =>
    respondWithItem(state.performances.find(({ id }) => id === params.id)),
  ),

  definePublicRoute<Hall>("GET /halls/:id", ({ params }, state) =>
    respondWithItem(state.halls.find(({ id }) => id === params.id)),
  ),

  definePublicRoute<Buffer>("GET /posters/:showId", async ({ params }) => ({
    headers: { "content-type": "image/svg+xml" },
    body: await readFile(path.join(POSTER_DIRECTORY, path.basename(`${params.showId}.svg`))),
  })),
];
