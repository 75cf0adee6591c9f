import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import {
  getProfileOptions,
  listMyVotesOptions,
  listVoteTotalsOptions,
} from "./generated/@tanstack/react-query.gen";
import { castVote, withdrawVote } from "./generated/sdk.gen";
import type { Vote, VoteTotal } from "./generated/types.gen";
import { PERSIST_PUBLIC } from "./queryClient";
import { selectItems } from "./selectItems";
import { useViewerQueryOptions } from "./useViewerQueryOptions";

export function useVoteTotals(): UseQueryResult<VoteTotal[]> {
  return useQuery({ ...listVoteTotalsOptions(), ...PERSIST_PUBLIC, select: selectItems });
}

/** The latest first. */
export function useMyVotes(): UseQueryResult<Vote[]> {
  return useQuery({ ...listMyVotesOptions(), ...useViewerQueryOptions(), select: selectItems });
}

export function useCastVote(): UseMutationResult<Vote, Error, { showId: string; cityId: string }> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => (await castVote({ body })).data,
    onSuccess: (vote) => replaceCachedVote(queryClient, vote.showId, vote),
  });
}

export function useWithdrawVote(): UseMutationResult<unknown, Error, { showId: string }> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (path) => withdrawVote({ path }),
    onSuccess: (_response, { showId }) => replaceCachedVote(queryClient, showId, null),
  });
}

async function replaceCachedVote(
  queryClient: QueryClient,
  showId: string,
  vote: Vote | null,
): Promise<void> {
  const { queryKey } = listMyVotesOptions();
  // A request sent before the write, as after sign-in, would otherwise restore the old list.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (cached) => {
    if (!cached) return cached;
    const otherVotes = cached.items.filter((item) => item.showId !== showId);
    return { items: vote ? [vote, ...otherVotes] : otherVotes };
  });
  for (const query of [listMyVotesOptions(), listVoteTotalsOptions(), getProfileOptions()]) {
    void queryClient.invalidateQueries({ queryKey: query.queryKey });
  }
}
