import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import {
  listMyBadgesOptions,
  listMyPointsEntriesOptions,
} from "./generated/@tanstack/react-query.gen";
import type { BadgeProgress, PointsEntry } from "./generated/types.gen";
import { selectItems } from "./selectItems";
import { useViewerQueryOptions } from "./useViewerQueryOptions";

export function useBadges(): UseQueryResult<BadgeProgress[]> {
  return useQuery({ ...listMyBadgesOptions(), ...useViewerQueryOptions(), select: selectItems });
}

/** The latest first. */
export function usePointsEntries(): UseQueryResult<PointsEntry[]> {
  return useQuery({
    ...listMyPointsEntriesOptions(),
    ...useViewerQueryOptions(),
    select: selectItems,
  });
}
