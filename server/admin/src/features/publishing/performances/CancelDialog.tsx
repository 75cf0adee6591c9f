import { Checkbox, FormControlLabel, FormHelperText, Stack } from "@mui/material";
import { type ReactElement, useState } from "react";
import { useNotify, useRefresh, useTranslate } from "react-admin";
import { cancelPerformance } from "../../../api/generated/sdk.gen.ts";
import type { StaffPerformance } from "../../../api/generated/types.gen.ts";
import { ConfirmDialog } from "../../../components/ConfirmDialog.tsx";
import { ImpactSummary } from "./ImpactSummary.tsx";
import { usePerformanceImpact } from "./usePerformanceImpact.ts";

type Props = { performance: StaffPerformance; onClose: () => void };

export function CancelDialog({ performance, onClose }: Props): ReactElement {
  const translate = useTranslate();
  const notify = useNotify();
  const refresh = useRefresh();
  const impactQuery = usePerformanceImpact(performance.id);
  const [refundAllOrders, setRefundAllOrders] = useState(true);

  async function confirmCancellation(): Promise<void> {
    await cancelPerformance({ path: { id: performance.id }, body: { refundAllOrders } });
    notify("publishing.cancel.done");
    refresh();
  }

  return (
    <ConfirmDialog
      isDestructive
      title={translate("publishing.cancel.title")}
      confirmLabel={translate("publishing.cancel.action")}
      cancelLabel={translate("publishing.cancel.keep")}
      isConfirmDisabled={!impactQuery.isSuccess}
      onConfirm={confirmCancellation}
      onClose={onClose}
    >
      <Stack spacing={2}>
        <div>{translate("publishing.cancel.description")}</div>
        <ImpactSummary query={impactQuery} />
        <div>
          <FormControlLabel
            label={translate("publishing.refundAll.action")}
            control={
              <Checkbox
                checked={refundAllOrders}
                onChange={(_event, isChecked) => setRefundAllOrders(isChecked)}
              />
            }
          />
          <FormHelperText sx={{ mt: 0 }}>
            {translate(
              refundAllOrders
                ? "publishing.refundAll.description"
                : "publishing.refundAll.notStarted",
            )}
          </FormHelperText>
        </div>
      </Stack>
    </ConfirmDialog>
  );
}
