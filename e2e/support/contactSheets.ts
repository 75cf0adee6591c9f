import { existsSync } from "node:fs";
import { appendFile, readFile } from "node:fs/promises";
import path from "node:path";
import { chromium } from "@playwright/test";
import { getLaunchOptions } from "./chromium";
import { getRunPath, SCREENSHOTS_DIRECTORY } from "./paths";

export type Capture = {
  /** Captures of one group share contact sheets. */
  group: string;
  name: string;
  variant: string;
  width: number;
  filePath: string;
};

const CAPTURE_LOG_FILE = "captures.jsonl";
const SHEET_CONTENT_WIDTH = 2560;
const MAX_COLUMN_COUNT = 6;
const ROW_COUNT = 2;

/** Called in a worker. The run's teardown reads the log. */
export function recordCapture(capture: Capture): Promise<void> {
  return appendFile(getRunPath(CAPTURE_LOG_FILE), `${JSON.stringify(capture)}\n`);
}

async function readCaptures(): Promise<Capture[]> {
  if (!existsSync(getRunPath(CAPTURE_LOG_FILE))) return [];
  const lines = (await readFile(getRunPath(CAPTURE_LOG_FILE), "utf8")).trim().split("\n");
  return lines
    .map((line) => JSON.parse(line) as Capture)
    .sort(
      (left, right) =>
        left.name.localeCompare(right.name) || left.variant.localeCompare(right.variant),
    );
}

async function renderSheet(captures: Capture[], columnCount: number): Promise<string> {
  const figures = await Promise.all(
    captures.map(async ({ name, variant, width, filePath }) => {
      const source = `data:image/png;base64,${await readFile(filePath, "base64")}`;
      return `<div><p><b>${name}</b> ${variant}</p><img width="${width}" src="${source}"></div>`;
    }),
  );
  return `<!doctype html><style>
    body { display: inline-grid; grid-template-columns: repeat(${Math.min(columnCount, captures.length)}, max-content);
      gap: 16px; margin: 0; padding: 16px; background: #dde2ea; font: 16px sans-serif; }
    p { margin: 0 0 8px; }
    img { display: block; border-radius: 12px; }
  </style>${figures.join("")}`;
}

/** Writes this run's captures to screenshots/sheets/<group>-<number>.png. */
export async function composeContactSheets(): Promise<void> {
  const captures = await readCaptures();
  if (captures.length === 0) return;
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();

  for (const group of new Set(captures.map((capture) => capture.group))) {
    const groupCaptures = captures.filter((capture) => capture.group === group);
    const maxWidth = Math.max(...groupCaptures.map((capture) => capture.width));
    const columnCount = Math.min(MAX_COLUMN_COUNT, Math.floor(SHEET_CONTENT_WIDTH / maxWidth));
    for (let sheetNumber = 1; groupCaptures.length > 0; sheetNumber += 1) {
      const sheetPath = path.join(SCREENSHOTS_DIRECTORY, "sheets", `${group}-${sheetNumber}.png`);
      await page.setContent(
        await renderSheet(groupCaptures.splice(0, columnCount * ROW_COUNT), columnCount),
      );
      await page.locator("body").screenshot({ path: sheetPath });
      console.log(`Contact sheet: ${sheetPath}`);
    }
  }
  await browser.close();
}
