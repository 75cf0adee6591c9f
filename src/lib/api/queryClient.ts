import { QueryClient, type Query } from "@tanstack/react-query";
import { getErrorKind } from "./errors";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { persistence?: "public" | "private" };
  }
}

/** Spread into a query to keep it on disk, across sign-outs. Only for data that every viewer may see. */
export const PERSIST_PUBLIC = { meta: { persistence: "public" }, gcTime: Infinity } as const;

/** Spread into a query to keep it on disk until sign-out. */
export const PERSIST_PRIVATE = { meta: { persistence: "private" }, gcTime: Infinity } as const;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30_000,
        // Only a dropped connection is retried unasked: a timeout has already taken 15 s.
        retry: (failureCount, error) => failureCount === 0 && getErrorKind(error) === "unreachable",
      },
      // The default would queue an offline write and send it later, without the viewer's knowledge.
      mutations: { networkMode: "always" },
    },
  });
}

/** Drops the data of every query that is not marked public, and refetches those on screen. */
export function resetPrivateQueries(queryClient: QueryClient): void {
  queryClient.getMutationCache().clear();
  void queryClient.resetQueries({ predicate: isPrivateQuery });
  // A reset restores a query's `initialData`, which came from the previous viewer's lists.
  for (const query of queryClient.getQueryCache().findAll({ predicate: isPrivateQuery })) {
    if (query.state.data === undefined) continue;
    query.setState({ data: undefined, dataUpdatedAt: 0, status: "pending" });
  }
}

export function isPrivateQuery(query: Query): boolean {
  return query.meta?.persistence !== "public";
}
