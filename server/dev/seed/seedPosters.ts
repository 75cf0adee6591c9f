import { readFile } from "node:fs/promises";
import { eq } from "drizzle-orm";
import { shows } from "../../src/db/schema/catalog.ts";
import { resizePoster, storePoster } from "../../src/modules/catalog/posters.ts";
import { showData } from "./data/shows.ts";
import type { SeedContext } from "./seedContext.ts";

export type SeededPoster = { showId: string; posterId: string };

/** Renders and stores each show's poster. It needs no other table, so it can run during the rest of the seed. */
export function seedPosters({ db, now }: SeedContext): Promise<SeededPoster[]> {
  return Promise.all(
    Object.keys(showData).map(async (showId) => {
      const svg = await readFile(new URL(`posters/${showId}.svg`, import.meta.url));
      return { showId, posterId: await storePoster(db, await resizePoster(svg), now) };
    }),
  );
}

export async function assignPosters({ db }: SeedContext, posters: SeededPoster[]): Promise<void> {
  for (const { showId, posterId } of posters) {
    await db.update(shows).set({ posterId }).where(eq(shows.id, showId));
  }
}
