import type { ReactElement } from "react";
import { useNotify, useRefresh, useTranslate } from "react-admin";
import { reschedulePerformance } from "../../../api/generated/sdk.gen.ts";
import type { StaffPerformance } from "../../../api/generated/types.gen.ts";
import { ImpactSummary } from "./ImpactSummary.tsx";
import { StartTimeDialog } from "./StartTimeDialog.tsx";
import { usePerformanceImpact } from "./usePerformanceImpact.ts";

type Props = { performance: StaffPerformance; onClose: () => void };

export function RescheduleDialog({ performance, onClose }: Props): ReactElement {
  const translate = useTranslate();
  const notify = useNotify();
  const refresh = useRefresh();
  const impactQuery = usePerformanceImpact(performance.id);

  async function confirmReschedule(localStartsAt: string): Promise<void> {
    await reschedulePerformance({ path: { id: performance.id }, body: { localStartsAt } });
    notify("publishing.reschedule.done");
    refresh();
  }

  return (
    <StartTimeDialog
      performance={performance}
      title={translate("publishing.reschedule.title")}
      confirmLabel={translate("publishing.reschedule.confirm")}
      isConfirmDisabled={!impactQuery.isSuccess}
      onConfirm={confirmReschedule}
      onClose={onClose}
    >
      <div>{translate("publishing.reschedule.description")}</div>
      <ImpactSummary query={impactQuery} />
    </StartTimeDialog>
  );
}
