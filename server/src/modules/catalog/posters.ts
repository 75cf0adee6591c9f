import { and, eq } from "drizzle-orm";
import sharp from "sharp";
import type { Queryable } from "../../db/client.ts";
import { posters, posterSizes } from "../../db/schema/catalog.ts";
import { createId } from "../../lib/ids.ts";

export type PosterSize = (typeof posterSizes)[number];
export type PosterImages = Record<PosterSize, Buffer>;

const maxWidthBySize: Record<PosterSize, number> = { thumbnail: 480, full: 1280 };

/** Turns the image upright, drops its metadata and encodes each size. Slow: call it before a transaction. */
export async function resizePoster(image: Buffer): Promise<PosterImages> {
  const encodeJpeg = (size: PosterSize): Promise<Buffer> =>
    sharp(image)
      .autoOrient()
      .resize({
        width: maxWidthBySize[size],
        height: 2 * maxWidthBySize[size],
        fit: "inside",
        withoutEnlargement: true,
      })
      .flatten({ background: "#ffffff" })
      .jpeg({ quality: 86, chromaSubsampling: "4:4:4" })
      .toBuffer();
  const [thumbnail, full] = await Promise.all([encodeJpeg("thumbnail"), encodeJpeg("full")]);
  return { thumbnail, full };
}

/** Returns the poster's id. A stored poster never changes, so its URLs can be cached for good. */
export async function storePoster(db: Queryable, images: PosterImages, now: Date): Promise<string> {
  const id = createId();
  await db
    .insert(posters)
    .values(posterSizes.map((size) => ({ id, size, jpeg: images[size], createdAt: now })));
  return id;
}

export async function findPosterJpeg(
  db: Queryable,
  id: string,
  size: PosterSize,
): Promise<Buffer | undefined> {
  const [poster] = await db
    .select({ jpeg: posters.jpeg })
    .from(posters)
    .where(and(eq(posters.id, id), eq(posters.size, size)));
  return poster?.jpeg;
}

/** Empty for a show without a poster. */
export function getPosterUrl(publicUrl: string, posterId: string | null, size: PosterSize): string {
  return posterId ? `${publicUrl}/posters/${posterId}/${size}.jpg` : "";
}
