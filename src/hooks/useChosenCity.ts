import { useCities } from "@/lib/api/catalog";
import type { City } from "@/lib/api/generated/types.gen";
import { useAppSelector } from "@/store/hooks";

/** Undefined under "All cities", and until the cities have loaded. */
export function useChosenCity(): City | undefined {
  const cityId = useAppSelector((state) => state.settings.cityId);
  return useCities().data?.find((city) => city.id === cityId);
}
