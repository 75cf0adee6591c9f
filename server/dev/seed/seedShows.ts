import { subDays } from "date-fns";
import { shows } from "../../src/db/schema/catalog.ts";
import { showData } from "./data/shows.ts";
import type { SeedContext } from "./seedContext.ts";

export async function seedShows({ db, now }: SeedContext): Promise<void> {
  const createdAt = subDays(now, 500);
  await db
    .insert(shows)
    .values(Object.entries(showData).map(([id, show]) => ({ ...show, id, createdAt })));
}
