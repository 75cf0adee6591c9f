import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useSession } from "@/hooks/useSession";
import {
  listMyBadgesOptions,
  listMyPointsEntriesOptions,
} from "./generated/@tanstack/react-query.gen";
import type { BadgeProgress, PointsEntry } from "./generated/types.gen";
import { PERSIST_PRIVATE } from "./queryClient";
import { selectItems } from "./selectItems";

export function useBadges(): UseQueryResult<BadgeProgress[]> {
  const { isSignedIn } = useSession();
  return useQuery({
    ...listMyBadgesOptions(),
    ...PERSIST_PRIVATE,
    enabled: isSignedIn,
    select: selectItems,
  });
}

/** The latest first. */
export function usePointsEntries(): UseQueryResult<PointsEntry[]> {
  const { isSignedIn } = useSession();
  return useQuery({
    ...listMyPointsEntriesOptions(),
    ...PERSIST_PRIVATE,
    enabled: isSignedIn,
    select: selectItems,
  });
}
