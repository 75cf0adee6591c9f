import { cities } from "../../src/db/schema/catalog.ts";
import { cityData } from "./data/cities.ts";
import type { SeedContext } from "./seedContext.ts";

export async function seedCities({ db }: SeedContext): Promise<void> {
  await db.insert(cities).values(
    Object.entries(cityData).map(([id, { name, countryCode, timeZone }]) => ({
      id,
      name,
      countryCode,
      timeZone,
    })),
  );
}
