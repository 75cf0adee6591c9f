import { useQueryClient, type QueryKey } from "@tanstack/react-query";

/** Lets a detail screen open at once, and offline, from the stored list. */
export function useListItemAsInitialData<Item extends { id: string }>(
  listKey: QueryKey,
  id: string,
): { initialData: Item | undefined; initialDataUpdatedAt: number | undefined } {
  const listState = useQueryClient().getQueryState<{ items: Item[] }>(listKey);
  return {
    initialData: listState?.data?.items.find((item) => item.id === id),
    initialDataUpdatedAt: listState?.dataUpdatedAt,
  };
}
