/** The part of a react-query result that `QueryContent` and `OfflineBanner` read. */
export type QueryState<Data> = {
  data: Data | undefined;
  error: unknown;
  isError: boolean;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
};

/** Joins named queries into one whose `data` exists once every one of them has data. */
export function combineQueries<Data extends Record<string, unknown>>(queries: {
  [Name in keyof Data]: QueryState<Data[Name]>;
}): QueryState<Data> {
  const entries = Object.entries<QueryState<unknown>>(queries);
  const states = entries.map(([, state]) => state);
  const hasAllData = states.every((state) => state.data !== undefined);
  const failedState = states.find((state) => state.isError);

  return {
    data: hasAllData
      ? (Object.fromEntries(entries.map(([name, state]) => [name, state.data])) as Data)
      : undefined,
    error: failedState?.error ?? null,
    isError: failedState !== undefined,
    dataUpdatedAt: Math.min(...states.map((state) => state.dataUpdatedAt)),
    refetch: () => Promise.all(states.map((state) => state.refetch())),
  };
}
