import type { ReactElement } from "react";
import { useTranslate } from "react-admin";
import type { StaffPerformance } from "../../../api/generated/types.gen.ts";
import { StatusChip, type StatusTone } from "../../../components/StatusChip.tsx";

const tonesBySalesState: Record<StaffPerformance["salesState"], StatusTone> = {
  draft: "neutral",
  not_open: "info",
  on_sale: "success",
  ended: "neutral",
  cancelled: "danger",
};

export function PerformanceStatusChip({
  performance,
}: {
  performance: StaffPerformance;
}): ReactElement {
  const translate = useTranslate();
  const { salesState } = performance;
  return (
    <StatusChip
      tone={tonesBySalesState[salesState]}
      label={translate(`publishing.performances.salesStates.${salesState}`)}
    />
  );
}
