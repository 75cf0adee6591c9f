import type { Queryable } from "../../db/client.ts";
import { cities, countryCodes } from "../../db/schema/catalog.ts";
import { type Locale, translateText, type Translations } from "../../lib/locale.ts";
import type { City, Country } from "./schemas.ts";

const countryNames: Record<Country["code"], Translations> = {
  KZ: { kk: "Қазақстан", ru: "Казахстан", en: "Kazakhstan" },
  RU: { kk: "Ресей", ru: "Россия", en: "Russia" },
  KG: { kk: "Қырғызстан", ru: "Кыргызстан", en: "Kyrgyzstan" },
};

export function listCountries(locale: Locale): Country[] {
  return countryCodes.map((code) => ({
    code,
    name: countryNames[code][locale],
    isPrimary: code === "KZ",
  }));
}

/** Sorted by name in the alphabet of `locale`. */
export async function listCities(db: Queryable, locale: Locale): Promise<City[]> {
  const rows = await db.select().from(cities);
  const collator = new Intl.Collator(locale);
  return rows
    .map((city) => ({ ...city, name: translateText(city.name, locale) }))
    .sort((left, right) => collator.compare(left.name, right.name));
}
