import type { ReactElement } from "react";
import type { StackPageProps } from "@/app/navigation";
import { usePerformance } from "@/lib/api/catalog";
import PerformanceSale from "./components/PerformanceSale";
import SeatMapQueryContent from "./components/SeatMapQueryContent";

export default function SeatMapPage({ route }: StackPageProps<"SeatMap">): ReactElement {
  const query = usePerformance(route.params.performanceId);

  return (
    <SeatMapQueryContent query={query}>
      {(performance) => <PerformanceSale performance={performance} />}
    </SeatMapQueryContent>
  );
}
