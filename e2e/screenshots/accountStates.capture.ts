import { expect, type Page } from "@playwright/test";
import type { StackParamList } from "@/app/navigation";
import { answeredThreadId } from "../../server/dev/seed/data/supportThreads";
import { openScreen } from "../support/browserSessions";
import { describeAppVariants, test } from "../support/scenarios";
import { editResponses, failResponses, holdResponses, lengthenText } from "../support/screenStates";

type ScreenName = keyof StackParamList;

const screensByCaptureName: Record<string, [ScreenName, StackParamList[ScreenName]?]> = {
  award: ["Tabs", { screen: "Award" }],
  cabinet: ["Tabs", { screen: "Cabinet" }],
  "wish-list": ["WishList"],
  discussion: ["Discussion", { showId: "kyz-zhibek" }],
  "points-history": ["PointsHistory"],
  "my-votes": ["MyVotes"],
  inbox: ["Notifications"],
  "notification-settings": ["NotificationSettings"],
  settings: ["Settings"],
  "blocked-authors": ["BlockedAuthors"],
  "delete-account": ["DeleteAccount"],
  "support-threads": ["SupportThreads"],
  "support-thread": ["SupportThread", { threadId: answeredThreadId }],
  "support-new": ["NewSupportThread"],
};

/** Opens each screen in turn and calls `onOpen` with its capture name. */
async function visitScreens(page: Page, onOpen: (name: string) => Promise<void>): Promise<void> {
  for (const [name, [screenName, params]] of Object.entries(screensByCaptureName)) {
    await openScreen(page, screenName, params);
    await onOpen(name);
  }
}

function waitUntilLoaded(page: Page): Promise<void> {
  return expect(page.getByRole("progressbar")).toHaveCount(0);
}

describeAppVariants(() => {
  test("loading", async ({ page, testViewer, openApp, capture }) => {
    // A pulsing skeleton never gives two equal frames.
    await page.emulateMedia({ reducedMotion: "reduce" });
    await holdResponses(page);
    await openApp({ city: "aktobe", viewer: testViewer });
    await visitScreens(page, (name) => capture(`loading-${name}`));
  });

  test("error", async ({ page, testViewer, openApp, capture }) => {
    await failResponses(page);
    await openApp({ city: "aktobe", viewer: testViewer });
    await visitScreens(page, async (name) => {
      await waitUntilLoaded(page);
      await capture(`error-${name}`);
    });
  });

  test("offline", async ({ page, testViewer, openApp, setOffline, capture }) => {
    await openApp({ city: "aktobe", viewer: testViewer });
    await visitScreens(page, async (name) => {
      await waitUntilLoaded(page);
      await setOffline(true);
      await capture(`offline-${name}`);
      await setOffline(false);
    });
  });

  test("signed out", async ({ page, openApp, capture }) => {
    await openApp({ city: "aktobe" });
    await visitScreens(page, async (name) => {
      await waitUntilLoaded(page);
      await capture(`signed-out-${name}`);
    });
  });

  test("long text", async ({ page, testViewer, openApp, capture }) => {
    await lengthenText(page);
    await openApp({ city: "aktobe", viewer: testViewer });
    await visitScreens(page, async (name) => {
      await waitUntilLoaded(page);
      await capture(`long-text-${name}`);
    });
  });

  test("no shows", async ({ page, t, openApp, capture }) => {
    await editResponses(page, /^\/(shows|votes\/totals)$/, (name, value) =>
      name === "items" ? [] : value,
    );
    await openApp({ city: "aktobe" });
    await openScreen(page, "Tabs", { screen: "Award" });
    await expect(page.getByText(t("award:rankings.empty"))).toBeVisible();
    await capture("empty-award");

    await openScreen(page, "WishList");
    await expect(page.getByText(t("votes:wishList.noShowsTitle"))).toBeVisible();
    await capture("empty-wish-list");
  });

  test("crash", async ({ page, t, openApp, capture }) => {
    await editResponses(page, /^\/award$/, (name, value) =>
      name === "finalistShowIds" ? null : value,
    );
    await openApp({ city: "almaty" });
    await page.getByRole("tab", { name: t("screens.Award") }).tap();
    await expect(page.getByText(t("crash.message"))).toBeVisible();
    await capture("crash");
  });
});
