import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { getPerformanceImpact } from "../../../api/generated/sdk.gen.ts";
import type { PerformanceImpact } from "../../../api/generated/types.gen.ts";

export function usePerformanceImpact(id: string): UseQueryResult<PerformanceImpact> {
  return useQuery({
    queryKey: ["performanceImpact", id],
    queryFn: async () => (await getPerformanceImpact({ path: { id } })).data,
  });
}
