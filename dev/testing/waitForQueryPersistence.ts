import type { QueryClient } from "@tanstack/react-query";
import type { PersistedClient } from "@tanstack/react-query-persist-client";
import { waitFor } from "@testing-library/react-native";
import { readJson, storageKeys } from "@/lib/storage/storage";

/** The persister throttles its writes, so the stored cache lags behind the one in memory. */
export async function waitForQueryPersistence(queryClient: QueryClient): Promise<void> {
  await waitFor(async () => {
    const storedClient = await readJson<PersistedClient>(storageKeys.queryCache);
    const persistentQueries = queryClient
      .getQueryCache()
      .findAll({ predicate: (query) => Boolean(query.meta?.persistence && query.state.data) });

    expect(
      (storedClient?.clientState.queries ?? []).map((query) => query.state.dataUpdatedAt),
    ).toEqual(persistentQueries.map((query) => query.state.dataUpdatedAt));
  });
}
