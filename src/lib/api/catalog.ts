import {
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from "@tanstack/react-query";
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

/** Lets a detail screen open at once, and offline, from the stored list. */
function useListItemAsInitialData<Item extends { id: string }>(
  listKey: QueryKey,
  id: string,
): { initialData: Item | undefined; initialDataUpdatedAt: number | undefined } {
  const listState = useQueryClient().getQueryState<{ items: Item[] }>(listKey);
  return {
    initialData: listState?.data?.items.find((item) => item.id === id),
    initialDataUpdatedAt: listState?.dataUpdatedAt,
  };
}
