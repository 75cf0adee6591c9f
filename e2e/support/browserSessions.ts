import type { BrowserContext, Page } from "@playwright/test";
import type { StackParamList } from "@/app/navigation";
import type { StaffSession, Viewer } from "./accounts";

export type OpenAppOptions = {
  /** A city's id or `"all"`. Without one, the app starts as on first launch. */
  city?: string;
  viewer?: Viewer;
  /** A link that the app handles, such as `/playbill/abai`. */
  path?: string;
};

/** Replaces an origin's storage once, so that a later reload keeps what the page has stored. */
async function replaceStorage(
  page: Page,
  origin: string,
  entries: Record<string, string>,
): Promise<void> {
  const blankUrl = `${origin}/__blank`;
  await page.route(blankUrl, (route) => route.fulfill({ contentType: "text/html" }), { times: 1 });
  await page.goto(blankUrl);
  await page.evaluate((values) => {
    localStorage.clear();
    Object.entries(values).forEach(([key, value]) => localStorage.setItem(key, value));
  }, entries);
}

// The keys are those of src/lib/storage/storage.ts and dev/fakes/fakeTokenStorage.ts, which
// import native modules and cannot be loaded here.
export async function openApp(
  page: Page,
  appUrl: string,
  { city, viewer, path = "/" }: OpenAppOptions,
): Promise<void> {
  await replaceStorage(page, appUrl, {
    ...(city && { "sahna.settings.v1": JSON.stringify({ cityId: city }) }),
    ...(viewer && {
      "sahna.private.userId.v1": JSON.stringify(viewer.userId),
      "fakeKeychain.sessionToken": viewer.token,
    }),
  });
  await page.goto(appUrl + path);
}

export async function openScreen<Name extends keyof StackParamList>(
  page: Page,
  name: Name,
  params?: StackParamList[Name],
): Promise<void> {
  await page.waitForFunction("window.sahnaNavigation?.isReady()");
  await page.evaluate(`window.sahnaNavigation.navigate("${name}", ${JSON.stringify(params)})`);
}

/** A phone has the bundle installed, so the preview's own files stay available while offline. */
export async function setOffline(
  context: BrowserContext,
  appUrl: string,
  isOffline: boolean,
): Promise<void> {
  const appFiles = `${appUrl}/**`;
  if (isOffline)
    await context.route(appFiles, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
  await context.setOffline(isOffline);
  if (!isOffline) await context.unroute(appFiles);
}

/** `path` is a route of the admin, such as `/shows`, or a page, such as `/admin/scanner/`. */
export async function openAdmin(
  page: Page,
  apiUrl: string,
  { session, path }: { session: StaffSession | null; path: string },
): Promise<void> {
  await replaceStorage(
    page,
    apiUrl,
    session ? { "sahna.staff.session": JSON.stringify(session) } : {},
  );
  await page.goto(path.startsWith("/admin/") ? apiUrl + path : `${apiUrl}/admin/#${path}`);
}
