import path from "node:path";
import type { Page } from "@playwright/test";
import { recordCapture } from "./contactSheets";
import { test as baseTest } from "./fixtures";
import { SCREENSHOTS_DIRECTORY } from "./paths";
import { emulateFontScale, enlargeText } from "./screenStates";

type Variant = {
  name: string;
  locale: string;
  colorScheme: "light" | "dark";
  viewport: { width: number; height: number };
  hasTouch: boolean;
};

const MAX_FRAME_COUNT = 8;
const LARGE_TEXT_VARIANT_NAME = "ru-390-large-text";

const regularPhone = { viewport: { width: 390, height: 844 }, hasTouch: true };
const smallPhone = { viewport: { width: 320, height: 640 }, hasTouch: true };
const desktop = { viewport: { width: 1280, height: 800 }, hasTouch: false };

const appVariants: Variant[] = [
  { name: "en-390-light", locale: "en", colorScheme: "light", ...regularPhone },
  { name: "en-320-dark", locale: "en", colorScheme: "dark", ...smallPhone },
  { name: "ru-390-dark", locale: "ru", colorScheme: "dark", ...regularPhone },
  { name: "ru-320-light", locale: "ru", colorScheme: "light", ...smallPhone },
  { name: "kk-390-light", locale: "kk", colorScheme: "light", ...regularPhone },
  { name: "kk-320-dark", locale: "kk", colorScheme: "dark", ...smallPhone },
  { name: LARGE_TEXT_VARIANT_NAME, locale: "ru", colorScheme: "light", ...regularPhone },
];

const adminVariants: Variant[] = [
  { name: "admin-ru", locale: "ru", colorScheme: "light", ...desktop },
  { name: "admin-en", locale: "en", colorScheme: "light", ...desktop },
];

function selectVariants(variants: Variant[]): Variant[] {
  const selectedNames = process.env.SCREENSHOT_VARIANTS?.split(",").map((name) => name.trim());
  if (!selectedNames) return variants;
  const knownNames = [...appVariants, ...adminVariants].map((variant) => variant.name);
  const unknownName = selectedNames.find((name) => !knownNames.includes(name));
  if (unknownName !== undefined) {
    throw new Error(
      `Unknown name in SCREENSHOT_VARIANTS: "${unknownName}". Use ${knownNames.join(", ")}.`,
    );
  }
  return variants.filter((variant) => selectedNames.includes(variant.name));
}

/** Waits for fonts and images, then for two equal frames, since JavaScript drives the app's animations. */
async function waitForStableFrame(page: Page): Promise<void> {
  await page.waitForFunction(
    () =>
      document.fonts.status === "loaded" &&
      [...document.images].every((image) => image.complete || image.loading === "lazy"),
  );
  let previousFrame = await page.screenshot({ scale: "css" });
  // A spinner never settles, so the number of frames is bounded.
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount += 1) {
    const frame = await page.screenshot({ scale: "css" });
    if (frame.equals(previousFrame)) return;
    previousFrame = frame;
  }
}

type ScenarioFixtures = {
  variantName: string;
  /** Writes screenshots/<variant>/<name>.png. */
  capture(name: string, options?: { fullPage?: boolean }): Promise<void>;
};

export const test = baseTest.extend<ScenarioFixtures>({
  variantName: ["", { option: true }],
  async capture({ page, variantName }, provide, testInfo) {
    if (variantName === LARGE_TEXT_VARIANT_NAME) await emulateFontScale(page);
    await provide(async (name, options) => {
      const filePath = path.join(SCREENSHOTS_DIRECTORY, variantName, `${name}.png`);
      if (variantName === LARGE_TEXT_VARIANT_NAME) await enlargeText(page);
      await waitForStableFrame(page);
      await page.screenshot({ ...options, path: filePath, animations: "disabled" });
      // The first title is the scenario's file.
      const fileName = path.basename(testInfo.titlePath[0] ?? "", ".capture.ts");
      const group = variantName.startsWith("admin") ? `${fileName}-admin` : fileName;
      const width = page.viewportSize()?.width ?? 0;
      await recordCapture({ group, name, variant: variantName, width, filePath });
    });
  },
});

function describeVariants(variants: Variant[], defineScenarios: () => void): void {
  for (const { name, ...contextOptions } of selectVariants(variants)) {
    test.describe(name, () => {
      test.use({
        ...contextOptions,
        variantName: name,
        deviceScaleFactor: contextOptions.hasTouch ? 2 : 1,
      });
      defineScenarios();
    });
  }
}

/** Repeats the tests that `defineScenarios` declares for each selected phone variant. */
export function describeAppVariants(defineScenarios: () => void): void {
  describeVariants(appVariants, defineScenarios);
}

export function describeAdminVariants(defineScenarios: () => void): void {
  describeVariants(adminVariants, defineScenarios);
}
