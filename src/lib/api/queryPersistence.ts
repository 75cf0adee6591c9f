import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
  type Persister,
} from "@tanstack/react-query-persist-client";
import { storageKeys } from "@/lib/storage/storage";

const MAX_AGE_MS = 180 * 24 * 60 * 60 * 1000;

function createPersister(): Persister {
  return createAsyncStoragePersister({
    storage: AsyncStorage,
    key: storageKeys.queryCache,
    throttleTime: 100,
    serialize: serializeWithoutErrors,
  });
}

/** Loads the stored queries and marks them stale, so each refetches when a screen shows it. */
export async function restoreQueries(queryClient: QueryClient): Promise<void> {
  await persistQueryClientRestore({
    queryClient,
    persister: createPersister(),
    maxAge: MAX_AGE_MS,
    // Otherwise a restored query that no screen shows is collected after five minutes.
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  });
  await queryClient.invalidateQueries({ refetchType: "none" });
}

/** Saves the persistent queries after each change, until the returned function is called. */
export function startPersistingQueries(queryClient: QueryClient): () => void {
  return persistQueryClientSubscribe({
    queryClient,
    persister: createPersister(),
    dehydrateOptions: {
      // The default skips a query whose refetch failed, which would lose its cached data.
      shouldDehydrateQuery: (query) =>
        query.meta?.persistence !== undefined && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  });
}

/** A serialized axios error contains the request's bearer token. */
function serializeWithoutErrors(persistedClient: PersistedClient): string {
  const queries = persistedClient.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: "success", error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...persistedClient, clientState: { mutations: [], queries } });
}
