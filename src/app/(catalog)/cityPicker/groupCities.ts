import type { City, Country } from "@/lib/api/generated/types.gen";
import type { Language } from "@/lib/language";

type CityGroup = { country: Country; cities: City[] };

/** The primary country first, then by name; cities by name. Countries without cities are omitted. */
export function groupCities(cities: City[], countries: Country[], language: Language): CityGroup[] {
  const collator = new Intl.Collator(language);
  const sortedCities = [...cities].sort((left, right) => collator.compare(left.name, right.name));

  return [...countries]
    .sort(
      (left, right) =>
        Number(right.isPrimary) - Number(left.isPrimary) || collator.compare(left.name, right.name),
    )
    .map((country) => ({
      country,
      cities: sortedCities.filter((city) => city.countryCode === country.code),
    }))
    .filter((group) => group.cities.length > 0);
}
