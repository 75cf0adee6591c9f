import { z } from "zod";
import { paymentPaths } from "../../adapters/paymentGateway.ts";
import type { AppContext } from "../../context.ts";
import { defineRoute, type RawResponse, type Route } from "../../http/defineRoute.ts";
import { type Locale, locales } from "../../lib/locale.ts";
import { associationRoutes } from "./associationRoutes.ts";
import { fontRoutes } from "./fontRoutes.ts";
import { type Page, renderPage } from "./layout.ts";
import { createLegalPage } from "./legal/legalPage.ts";
import { legalDocumentNames } from "./legal/legalDocuments.ts";
import { createNoticePage } from "./noticePage.ts";
import { findShowPage } from "./showPage.ts";

const pageRouteOptions = {
  method: "get",
  access: "public",
  query: z.object({
    lang: z.string().optional().describe("kk, ru or en. Otherwise Accept-Language decides."),
  }),
  response: { status: 200, contentType: "text/html" },
} as const;

function getPageLocale(request: { query: { lang?: string }; locale: Locale }): Locale {
  return locales.find((locale) => locale === request.query.lang?.toLowerCase()) ?? request.locale;
}

function createPageResponse(page: Page, locale: Locale, { config }: AppContext): RawResponse {
  return {
    body: renderPage(page, locale, config),
    headers: { "Content-Language": locale, Vary: "Accept-Language" },
  };
}

/** The app closes its web view at this URL, so the page shows only in another browser. */
function defineReturnRoute(operationId: string, path: string): Route {
  return defineRoute({
    ...pageRouteOptions,
    operationId,
    summary: "Where the payment page sends the payer; it never changes an order",
    path,
    async handle({ context, ...request }) {
      const locale = getPageLocale(request);
      const page = createNoticePage("paymentReturn", locale, context.config);
      return createPageResponse(page, locale, context);
    },
  });
}

export const pageRoutes: Route[] = [
  defineRoute({
    ...pageRouteOptions,
    operationId: "getShowPage",
    summary: "What a festival link shows where the app is not installed",
    path: "/playbill/:showId",
    // Any string, so that a mangled link gets the 404 page instead of a JSON error.
    params: z.object({ showId: z.string() }),
    async handle({ context, params, ...request }) {
      const locale = getPageLocale(request);
      const showPage = await findShowPage(context, params.showId, locale);
      const page = showPage ?? createNoticePage("showNotFound", locale, context.config);
      return { ...createPageResponse(page, locale, context), status: showPage ? 200 : 404 };
    },
  }),
  defineRoute({
    ...pageRouteOptions,
    operationId: "getLegalPage",
    summary: "The privacy policy, the terms or the account deletion page",
    path: "/legal/:name",
    params: z.object({ name: z.enum(legalDocumentNames) }),
    async handle({ context, params, ...request }) {
      const locale = getPageLocale(request);
      const page = createLegalPage(params.name, locale, context.config);
      return createPageResponse(page, locale, context);
    },
  }),
  defineReturnRoute("getPaymentSuccessPage", paymentPaths.success),
  defineReturnRoute("getPaymentFailurePage", paymentPaths.failure),
  ...associationRoutes,
  ...fontRoutes,
];
