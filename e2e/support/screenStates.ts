import type { Page } from "@playwright/test";

/** Restores the real responses. */
export type RestoreResponses = () => Promise<void>;

/** The response fields that staff or viewers type. */
const TEXT_FIELD_NAMES = new Set([
  "authorLabel",
  "castLine",
  "cityName",
  "description",
  "displayName",
  "hallName",
  "name",
  "section",
  "showTitle",
  "text",
  "title",
  "venueAddress",
  "venueName",
]);
const LONG_TEXT_SUFFIX = " Қанағаттандырылмағандықтарыңыздан и другие приключения";
const LARGE_FONT_SCALE = 2;

/** Applies `handler` to the app's API requests whose path matches, and to no page or image. */
async function routeRequests(
  page: Page,
  pathPattern: RegExp,
  handler: Parameters<Page["route"]>[1],
): Promise<RestoreResponses> {
  const matchesPath = (url: URL): boolean => pathPattern.test(url.pathname);
  await page.route(matchesPath, (route, request) =>
    request.resourceType() === "xhr" ? handler(route, request) : route.fallback(),
  );
  return () => page.unroute(matchesPath);
}

/** Leaves matching requests pending, so the screen keeps its loading state for the 15 s timeout. */
export function holdResponses(page: Page, pathPattern = /./): Promise<RestoreResponses> {
  return routeRequests(page, pathPattern, () => undefined);
}

/** Answers matching requests with status 500 and no body. */
export function failResponses(page: Page, pathPattern = /./): Promise<RestoreResponses> {
  return routeRequests(page, pathPattern, (route) =>
    route.fulfill({ status: 500, headers: { "Access-Control-Allow-Origin": "*" } }),
  );
}

/** Replaces each field of matching JSON responses with the result of `editField`. */
export function editResponses(
  page: Page,
  pathPattern: RegExp,
  editField: (fieldName: string, value: unknown) => unknown,
): Promise<RestoreResponses> {
  return routeRequests(page, pathPattern, async (route) => {
    // The app polls, so a request may still be in flight when the page closes.
    const response = await route.fetch().catch(() => undefined);
    const body = await response?.text().catch(() => undefined);
    if (body === undefined) return;
    await route.fulfill({ response, body: body && JSON.stringify(JSON.parse(body, editField)) });
  });
}

/** Lengthens every title, name and text in the API's responses. */
export function lengthenText(page: Page, pathPattern = /./): Promise<RestoreResponses> {
  return editResponses(page, pathPattern, (fieldName, value) =>
    TEXT_FIELD_NAMES.has(fieldName) && typeof value === "string" ? value + LONG_TEXT_SUFFIX : value,
  );
}

/** Makes layouts that read `fontScale` adapt to 200% text. react-native-web hard-codes it as 1. */
export async function emulateFontScale(page: Page): Promise<void> {
  await page.route("**/_expo/static/js/**", async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(
      "fontScale:1,",
      `fontScale:${LARGE_FONT_SCALE},`,
    );
    await route.fulfill({ response, body });
  });
}

/** Scales the text now on screen to 200%, as the phone's accessibility setting does. */
export function enlargeText(page: Page): Promise<void> {
  return page.evaluate((fontScale) => {
    type Fiber = {
      return: Fiber | null;
      memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
    };

    // react-native-web drops both props, so they are read from the element's React ancestors.
    function getScale(element: HTMLElement): number {
      const fiberEntry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"));
      for (let fiber = fiberEntry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(maxFontSizeMultiplier, fontScale);
      }
      return fontScale;
    }

    // Nested text inherits its size, so every size is read before any is changed.
    const selector = ":is([dir=auto], [dir=auto] span, input, textarea):not([data-enlarged])";
    const texts = [...document.querySelectorAll<HTMLElement>(selector)].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
    for (const { element, fontSize, lineHeight } of texts) {
      const scale = getScale(element);
      element.dataset.enlarged = "";
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      if (lineHeight !== "normal") element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }, LARGE_FONT_SCALE);
}
