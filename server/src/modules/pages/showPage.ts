import { and, eq, gt, ne } from "drizzle-orm";
import Handlebars from "handlebars";
import type { AppContext } from "../../context.ts";
import { cities, type PerformanceRow, performances, shows } from "../../db/schema/catalog.ts";
import { formatInZone, formatKzt, formatVenueIso } from "../../lib/format.ts";
import { type Locale, translateText } from "../../lib/locale.ts";
import { isSoldOutSql } from "../catalog/performances.ts";
import { getShowUrl, serializeShow } from "../catalog/shows.ts";
import { renderAppLinks } from "./appLinks.ts";
import type { Page } from "./layout.ts";
import { showTexts } from "./showTexts.ts";

const MAX_DATE_COUNT = 60;

type ShowDate = Record<
  "startsAt" | "day" | "month" | "time" | "cityName" | "venueName" | "availability",
  string
>;

const renderShow = Handlebars.compile(`
{{#if show.posterUrl}}<a href="{{show.posterUrl}}"><img class="poster" src="{{show.posterUrl}}" alt="{{show.title}}"></a>{{/if}}
<section class="card stack">
  <h1 class="show-title">{{show.title}}</h1>
  <ul class="chips"><li>{{show.ageRating}}</li><li>{{duration}}</li><li>{{language}}</li></ul>
  {{appLinks}}
  {{#if show.description}}<p class="multiline">{{show.description}}</p>{{/if}}
  {{#if show.castLine}}<p class="caption">{{show.castLine}}</p>{{/if}}
</section>
<section class="card stack">
  <div>
    <h2>{{texts.datesTitle}}</h2>
    <p class="caption">{{#if dates}}{{texts.localTimeNote}}{{else}}{{texts.noDates}}{{/if}}</p>
  </div>
  {{#if dates}}
  <ul class="dates">
    {{#each dates}}
    <li>
      <time datetime="{{startsAt}}"><b>{{day}}</b> {{month}}</time>
      <div>
        <p class="city"><b>{{cityName}}</b> <span>{{time}}</span></p>
        <p class="caption">{{venueName}}</p>
        <p class="price">{{availability}}</p>
      </div>
    </li>
    {{/each}}
  </ul>
  {{/if}}
</section>`);

function formatDuration(durationMin: number, locale: Locale): string {
  const { hourUnit, minuteUnit } = showTexts[locale];
  const parts = [
    { count: Math.floor(durationMin / 60), unit: hourUnit },
    { count: durationMin % 60, unit: minuteUnit },
  ];
  return parts
    .filter(({ count }) => count > 0)
    .map(({ count, unit }) => `${count} ${unit}`)
    .join(" ");
}

function describeSales(performance: PerformanceRow, now: Date, locale: Locale): string {
  const texts = showTexts[locale];
  if (performance.salesOpenAt > now) return texts.salesNotOpen;
  return texts.formatLowestPrice(formatKzt(Math.min(...Object.values(performance.priceByZone))));
}

async function listShowDates(
  { db, clock }: AppContext,
  showId: string,
  locale: Locale,
): Promise<ShowDate[]> {
  const now = clock.now();
  const rows = await db
    .select({ performance: performances, city: cities, isSoldOut: isSoldOutSql })
    .from(performances)
    .innerJoin(cities, eq(cities.id, performances.cityId))
    .where(
      and(
        eq(performances.showId, showId),
        gt(performances.startsAt, now),
        ne(performances.status, "cancelled"),
      ),
    )
    .orderBy(performances.startsAt, performances.id)
    .limit(MAX_DATE_COUNT);

  return rows.map(({ performance, city, isSoldOut }) => {
    const formatStart = (pattern: string): string =>
      formatInZone(performance.startsAt, city.timeZone, pattern, locale);
    return {
      startsAt: formatVenueIso(performance.startsAt, city.timeZone),
      day: formatStart("d"),
      month: formatStart("MMM").replace(".", ""),
      time: formatStart("EEEE, HH:mm"),
      cityName: translateText(city.name, locale),
      venueName: translateText(performance.venueName, locale),
      availability: isSoldOut ? showTexts[locale].soldOut : describeSales(performance, now, locale),
    };
  });
}

/** Undefined for an unknown or unpublished show. */
export async function findShowPage(
  context: AppContext,
  showId: string,
  locale: Locale,
): Promise<Page | undefined> {
  const { db, config } = context;
  const [row] = await db.select().from(shows).where(eq(shows.id, showId));
  if (!row?.published) return undefined;

  const show = serializeShow(row, locale, config.PUBLIC_URL);
  const texts = showTexts[locale];
  return {
    title: show.title,
    description: show.description,
    canonicalUrl: getShowUrl(config.PUBLIC_URL, show.id),
    imageUrl: show.posterUrl,
    contentHtml: renderShow({
      show,
      texts,
      duration: formatDuration(show.durationMin, locale),
      language: texts.languages[show.language],
      dates: await listShowDates(context, show.id, locale),
      appLinks: renderAppLinks(`playbill/${show.id}`, locale, config),
    }),
  };
}
