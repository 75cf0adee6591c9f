import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useSession } from "@/hooks/useSession";
import { getAwardOptions, listMyAwardsOptions } from "./generated/@tanstack/react-query.gen";
import type { AwardSeason, ViewerAward } from "./generated/types.gen";
import { PERSIST_PRIVATE, PERSIST_PUBLIC } from "./queryClient";
import { selectItems } from "./selectItems";

/** The data is null until the first season starts. */
export function useCurrentSeason(): UseQueryResult<AwardSeason | null> {
  return useQuery({ ...getAwardOptions(), ...PERSIST_PUBLIC, select: (award) => award.season });
}

export function useMyAwards(): UseQueryResult<ViewerAward[]> {
  const { isSignedIn } = useSession();
  return useQuery({
    ...listMyAwardsOptions(),
    ...PERSIST_PRIVATE,
    enabled: isSignedIn,
    select: selectItems,
  });
}
