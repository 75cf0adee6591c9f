import { Stack } from "@mui/material";
import { type ReactElement, useState } from "react";
import { useNotify, useRefresh, useTranslate } from "react-admin";
import { reschedulePerformance } from "../../../api/generated/sdk.gen.ts";
import type { StaffPerformance } from "../../../api/generated/types.gen.ts";
import { ConfirmDialog } from "../../../components/ConfirmDialog.tsx";
import { ImpactSummary } from "./ImpactSummary.tsx";
import { StartTimeField } from "./StartTimeField.tsx";
import { usePerformanceImpact } from "./usePerformanceImpact.ts";

type Props = { performance: StaffPerformance; onClose: () => void };

export function RescheduleDialog({ performance, onClose }: Props): ReactElement {
  const translate = useTranslate();
  const notify = useNotify();
  const refresh = useRefresh();
  const impactQuery = usePerformanceImpact(performance.id);
  const [localStartsAt, setLocalStartsAt] = useState(performance.localStartsAt);

  async function confirmReschedule(): Promise<void> {
    await reschedulePerformance({ path: { id: performance.id }, body: { localStartsAt } });
    notify("publishing.reschedule.done");
    refresh();
  }

  return (
    <ConfirmDialog
      title={translate("publishing.reschedule.title")}
      confirmLabel={translate("publishing.reschedule.confirm")}
      isConfirmDisabled={!impactQuery.isSuccess || localStartsAt === performance.localStartsAt}
      onConfirm={confirmReschedule}
      onClose={onClose}
    >
      <Stack spacing={2.5}>
        <div>{translate("publishing.reschedule.description")}</div>
        <ImpactSummary query={impactQuery} />
        <StartTimeField
          timeZone={performance.timeZone}
          value={localStartsAt}
          onChange={setLocalStartsAt}
        />
      </Stack>
    </ConfirmDialog>
  );
}
