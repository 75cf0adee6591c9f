import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import {
  getPerformanceOptions,
  getShowOptions,
  listCitiesOptions,
  listCountriesOptions,
  listPerformancesOptions,
  listShowsOptions,
} from "./generated/@tanstack/react-query.gen";
import type { City, Country, Performance, Show } from "./generated/types.gen";
import { PERSIST_PUBLIC } from "./queryClient";
import { selectItems } from "./selectItems";
import { useListItemAsInitialData } from "./useListItemAsInitialData";

export function useCountries(): UseQueryResult<Country[]> {
  return useQuery({ ...listCountriesOptions(), ...PERSIST_PUBLIC, select: selectItems });
}

export function useCities(): UseQueryResult<City[]> {
  return useQuery({ ...listCitiesOptions(), ...PERSIST_PUBLIC, select: selectItems });
}

export function useShows(): UseQueryResult<Show[]> {
  return useQuery({ ...listShowsOptions(), ...PERSIST_PUBLIC, select: selectItems });
}

/** Future performances, soonest first, cancelled ones included. A cached list may hold past ones. */
export function usePerformances(): UseQueryResult<Performance[]> {
  return useQuery({ ...listPerformancesOptions(), ...PERSIST_PUBLIC, select: selectItems });
}

export function useShow(id: string): UseQueryResult<Show> {
  const initialOptions = useListItemAsInitialData<Show>(listShowsOptions().queryKey, id);
  return useQuery({ ...getShowOptions({ path: { id } }), ...initialOptions });
}

export function usePerformance(id: string): UseQueryResult<Performance> {
  const initialOptions = useListItemAsInitialData<Performance>(
    listPerformancesOptions().queryKey,
    id,
  );
  return useQuery({ ...getPerformanceOptions({ path: { id } }), ...initialOptions });
}
