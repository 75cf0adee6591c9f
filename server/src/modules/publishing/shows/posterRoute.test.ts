import sharp from "sharp";
import { expect, it } from "vitest";
import { createAdminClient } from "../../../../test/publishing.ts";

const MAX_POSTER_BYTES = 15 * 1024 * 1024;

function createImage() {
  return sharp({ create: { width: 300, height: 200, channels: 3, background: "#F59E0B" } });
}

async function uploadPoster(content, fileName = "poster.jpg") {
  const { admin } = await createAdminClient();
  return admin.post("/staff/posters").attach("file", content, fileName);
}

async function downloadMetadata(url) {
  return sharp(await (await fetch(url)).arrayBuffer()).metadata();
}

it.each(["jpeg", "png", "webp"])("stores a %s image", async (format) => {
  const response = await uploadPoster(await createImage().toFormat(format).toBuffer());

  expect(await downloadMetadata(response.body.url)).toMatchObject({ width: 300, height: 200 });
});

it("turns a phone photo upright", async () => {
  const response = await uploadPoster(
    await createImage().jpeg().withMetadata({ orientation: 6 }).toBuffer(),
  );

  expect(await downloadMetadata(response.body.url)).toMatchObject({ width: 200, height: 300 });
});

it.each([
  [
    "an SVG named as a PNG",
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ["a GIF", () => createImage().gif().toBuffer()],
  ["a truncated JPEG", async () => (await createImage().jpeg().toBuffer()).subarray(0, 400)],
  ["an empty file", async () => Buffer.alloc(0)],
])("rejects %s", async (_description, createContent) => {
  const response = await uploadPoster(await createContent(), "poster.png");

  expect(response).toMatchObject({ status: 400, body: { code: "unsupported_poster" } });
});

it.each([
  [MAX_POSTER_BYTES, 201],
  [MAX_POSTER_BYTES + 1, 413],
])("answers a file of %i bytes with %i", async (byteCount, expectedStatus) => {
  const paddedImage = Buffer.concat([await createImage().jpeg().toBuffer()], byteCount);

  expect((await uploadPoster(paddedImage)).status).toBe(expectedStatus);
});
