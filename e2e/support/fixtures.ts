import { createInstance, type TFunction } from "i18next";
import type { StackParamList } from "@/app/navigation";
import en from "@/locales/en";
import kk from "@/locales/kk";
import ru from "@/locales/ru";
import type { StaffRole, StaffSession } from "./accounts";
import { openAdmin, openApp, openScreen, setOffline, type OpenAppOptions } from "./browserSessions";
import { waitForBuild } from "./builds";
import { test as baseTest } from "./serverFixtures";

const BUILD_TIMEOUT_MS = 600_000;

export type Translate = TFunction<["common", ...(keyof typeof en)[]]>;

type WorkerFixtures = { appUrl: string; adminUrl: string };

type TestFixtures = {
  /** The app's own translations, in the test's language: `t("signIn:sendCode")`. */
  t: Translate;
  openApp(options?: OpenAppOptions): Promise<void>;
  openScreen<Name extends keyof StackParamList>(
    name: Name,
    params?: StackParamList[Name],
  ): Promise<void>;
  setOffline(isOffline: boolean): Promise<void>;
  /** Signs in as a new staff member; with null, opens the page signed out. */
  openAdmin(role: StaffRole | null, path?: string): Promise<StaffSession | null>;
};

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  appUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern
    async ({}, provide) =>
      provide(process.env.E2E_APP_URL?.replace(/\/$/, "") ?? (await waitForBuild("app"))),
    { scope: "worker", timeout: BUILD_TIMEOUT_MS },
  ],
  adminUrl: [
    async ({ server }, provide) => {
      await waitForBuild("admin");
      await provide(`${server.apiUrl}/admin/`);
    },
    { scope: "worker", timeout: BUILD_TIMEOUT_MS },
  ],

  async t({ locale }, provide) {
    const i18n = createInstance();
    await i18n.init({
      resources: { kk, ru, en },
      lng: locale,
      defaultNS: "common",
      interpolation: { escapeValue: false },
    });
    await provide(i18n.t);
  },
  async openApp({ context, page, appUrl, server }, provide) {
    await context.addInitScript(`window.SAHNA_API_URL = ${JSON.stringify(server.apiUrl)}`);
    await provide((options = {}) => openApp(page, appUrl, options));
  },
  openScreen: ({ page }, provide) => provide((name, params) => openScreen(page, name, params)),
  setOffline: ({ context, appUrl }, provide) =>
    provide((isOffline) => setOffline(context, appUrl, isOffline)),
  async openAdmin({ page, adminUrl, signInStaff }, provide) {
    await provide(async (role, path = "/") => {
      const session = role && (await signInStaff(role));
      await openAdmin(page, new URL(adminUrl).origin, { session, path });
      return session;
    });
  },
});
