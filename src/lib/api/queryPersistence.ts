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
/** Android cannot read an AsyncStorage value over 2 MB, and a failed read discards the whole cache. */
const MAX_CACHE_BYTES = 1_800_000;
const MAX_BYTES_PER_CODE_UNIT = 3;

type StoredQuery = PersistedClient["clientState"]["queries"][number];

function createPersister(): Persister {
  return createAsyncStoragePersister({
    storage: AsyncStorage,
    key: storageKeys.queryCache,
    throttleTime: 100,
    serialize: serializeClient,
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

function serializeClient(persistedClient: PersistedClient): string {
  const stringifyWith = (queries: StoredQuery[]): string =>
    JSON.stringify({ ...persistedClient, clientState: { mutations: [], queries } });
  const queries = persistedClient.clientState.queries.map(omitErrors);
  const json = stringifyWith(queries);
  // This runs on every cache change, so the usual small cache is not measured query by query.
  const isWithinLimit = json.length * MAX_BYTES_PER_CODE_UNIT <= MAX_CACHE_BYTES;
  return isWithinLimit ? json : stringifyWith(selectWithinSizeLimit(queries));
}

/** A serialized axios error contains the request's bearer token. */
function omitErrors(query: StoredQuery): StoredQuery {
  return {
    ...query,
    state: { ...query.state, status: "success", error: null, fetchFailureReason: null },
  };
}

/** The catalog has priority, then the most recently updated queries. */
function selectWithinSizeLimit(queries: StoredQuery[]): StoredQuery[] {
  const getRank = (query: StoredQuery): number => (query.meta?.persistence === "public" ? 0 : 1);
  const queriesByPriority = [...queries].sort(
    (left, right) =>
      getRank(left) - getRank(right) || right.state.dataUpdatedAt - left.state.dataUpdatedAt,
  );

  const selectedQueries = new Set<StoredQuery>();
  let remainingBytes = MAX_CACHE_BYTES;
  for (const query of queriesByPriority) {
    const byteCount = new TextEncoder().encode(JSON.stringify(query)).length;
    if (byteCount > remainingBytes) continue;
    remainingBytes -= byteCount;
    selectedQueries.add(query);
  }
  return queries.filter((query) => selectedQueries.has(query));
}
