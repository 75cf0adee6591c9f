import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { getAwardOptions, listMyAwardsOptions } from "./generated/@tanstack/react-query.gen";
import type { AwardSeason, ViewerAward } from "./generated/types.gen";
import { PERSIST_PUBLIC } from "./queryClient";
import { selectItems } from "./selectItems";
import { useViewerQueryOptions } from "./useViewerQueryOptions";

/** The data is null until the first season starts. */
export function useCurrentSeason(): UseQueryResult<AwardSeason | null> {
  return useQuery({ ...getAwardOptions(), ...PERSIST_PUBLIC, select: (award) => award.season });
}

export function useMyAwards(): UseQueryResult<ViewerAward[]> {
  return useQuery({ ...listMyAwardsOptions(), ...useViewerQueryOptions(), select: selectItems });
}
