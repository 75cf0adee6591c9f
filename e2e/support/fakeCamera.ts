import { writeFile } from "node:fs/promises";
import { chromium, type Page, test } from "@playwright/test";
import { PNG } from "pngjs";
import { getLaunchOptions } from "./chromium";

const WHITE_LUMA = 255;
const NEUTRAL_CHROMA = 128;

/** Encodes the image as a one-frame greyscale Y4M video, which Chromium plays in a loop. */
function encodeY4m(png: Buffer): Buffer {
  const image = PNG.sync.read(png);
  // 4:2:0 sampling needs even dimensions.
  const width = image.width + (image.width % 2);
  const height = image.height + (image.height % 2);
  const luma = Buffer.alloc(width * height, WHITE_LUMA);
  for (let y = 0; y < image.height; y += 1) {
    for (let x = 0; x < image.width; x += 1) {
      const greenOffset = 4 * (y * image.width + x) + 1;
      luma[y * width + x] = image.data.readUInt8(greenOffset);
    }
  }
  const header = `YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), luma, Buffer.alloc(luma.length / 2, NEUTRAL_CHROMA)]);
}

/** Runs `action` in a separate Chromium whose camera shows `png`, such as a screenshot of the app. */
export async function runWithFakeCamera(
  png: Buffer,
  action: (page: Page) => Promise<void>,
): Promise<void> {
  const videoPath = test.info().outputPath("camera.y4m");
  await writeFile(videoPath, encodeY4m(png));
  const launchOptions = getLaunchOptions();
  const browser = await chromium.launch({
    ...launchOptions,
    args: [
      ...(launchOptions.args ?? []),
      "--use-fake-device-for-media-stream",
      `--use-file-for-fake-video-capture=${videoPath}`,
    ],
  });
  try {
    await action(await browser.newPage({ permissions: ["camera"] }));
  } finally {
    await browser.close();
  }
}
