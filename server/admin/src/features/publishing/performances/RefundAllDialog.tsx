import { Stack } from "@mui/material";
import type { ReactElement } from "react";
import { useRefresh, useTranslate } from "react-admin";
import { requestRefundAll } from "../../../api/generated/sdk.gen.ts";
import { ConfirmDialog } from "../../../components/ConfirmDialog.tsx";
import { ImpactSummary } from "./ImpactSummary.tsx";
import { usePerformanceImpact } from "./usePerformanceImpact.ts";

type Props = { performanceId: string; onClose: () => void };

export function RefundAllDialog({ performanceId, onClose }: Props): ReactElement {
  const translate = useTranslate();
  const refresh = useRefresh();
  const impactQuery = usePerformanceImpact(performanceId);

  return (
    <ConfirmDialog
      isDestructive
      title={translate("publishing.refundAll.confirmTitle")}
      confirmLabel={translate("publishing.refundAll.action")}
      isConfirmDisabled={!impactQuery.isSuccess}
      onConfirm={() => requestRefundAll({ path: { id: performanceId } }).then(refresh)}
      onClose={onClose}
    >
      <Stack spacing={2}>
        <div>{translate("publishing.refundAll.description")}</div>
        <ImpactSummary query={impactQuery} />
      </Stack>
    </ConfirmDialog>
  );
}
