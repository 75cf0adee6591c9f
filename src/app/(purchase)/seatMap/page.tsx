import { useLayoutEffect, type ReactElement } from "react";
import type { StackPageProps } from "@/app/navigation";
import QueryContent from "@/components/QueryContent";
import { usePerformance } from "@/lib/api/catalog";
import PerformanceSale from "./components/PerformanceSale";
import SeatMapSkeleton from "./components/SeatMapSkeleton";

export default function SeatMapPage({
  route,
  navigation,
}: StackPageProps<"SeatMap">): ReactElement {
  const query = usePerformance(route.params.performanceId);

  // iOS 26 swipes back from anywhere on the screen, which would take over a pan to the right.
  useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  return (
    <QueryContent query={query} skeleton={<SeatMapSkeleton />}>
      {(performance) => <PerformanceSale performance={performance} />}
    </QueryContent>
  );
}
