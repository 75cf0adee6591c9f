import { Alert, Box, Button } from "@mui/material";
import { type ReactElement, useState } from "react";
import { useShowController, useTranslate } from "react-admin";
import { Link } from "react-router-dom";
import type { StaffPerformance } from "../../../api/generated/types.gen.ts";
import { ErrorState, silentQueryOptions } from "../../../components/ErrorState.tsx";
import { LoadingState } from "../../../components/LoadingState.tsx";
import { Page } from "../../../components/Page.tsx";
import { ShowTitle } from "../../../components/ShowTitle.tsx";
import { CancelDialog } from "./CancelDialog.tsx";
import { DuplicateDialog } from "./DuplicateDialog.tsx";
import { PerformanceDetails } from "./PerformanceDetails.tsx";
import { PerformancePrices } from "./PerformancePrices.tsx";
import { PerformanceSales } from "./PerformanceSales.tsx";
import { PerformanceStatusChip } from "./PerformanceStatusChip.tsx";
import { RefundProgressSection } from "./RefundProgressSection.tsx";
import { RescheduleDialog } from "./RescheduleDialog.tsx";

const dialogs = { duplicate: DuplicateDialog, reschedule: RescheduleDialog, cancel: CancelDialog };

type Props = { performance: StaffPerformance };

function PerformanceActions({ performance }: Props): ReactElement {
  const translate = useTranslate();
  const [dialogName, setDialogName] = useState<keyof typeof dialogs | null>(null);
  const OpenDialog = dialogName && dialogs[dialogName];

  return (
    <>
      <Button variant="outlined" onClick={() => setDialogName("duplicate")}>
        {translate("publishing.duplicate.action")}
      </Button>
      {performance.status !== "cancelled" && (
        <>
          <Button variant="outlined" component={Link} to={`/performances/${performance.id}`}>
            {translate("publishing.performances.edit")}
          </Button>
          <Button variant="outlined" onClick={() => setDialogName("reschedule")}>
            {translate("publishing.reschedule.action")}
          </Button>
          <Button variant="outlined" color="error" onClick={() => setDialogName("cancel")}>
            {translate("publishing.cancel.action")}
          </Button>
        </>
      )}
      {OpenDialog && <OpenDialog performance={performance} onClose={() => setDialogName(null)} />}
    </>
  );
}

function DraftNotice({ performance }: Props): ReactElement {
  const translate = useTranslate();
  return (
    <Alert
      severity="info"
      sx={{ alignItems: "center" }}
      action={
        <Button size="small" component={Link} to={`/shows/${performance.showId}`}>
          {translate("publishing.performances.openShow")}
        </Button>
      }
    >
      {translate("publishing.performances.draftHint")}
    </Alert>
  );
}

export function PerformancePage(): ReactElement {
  const {
    record: performance,
    error,
    refetch,
  } = useShowController<StaffPerformance>({ queryOptions: silentQueryOptions });
  if (!performance)
    return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;

  return (
    <Page
      title={<ShowTitle>{performance.showTitle}</ShowTitle>}
      subtitle={<PerformanceStatusChip performance={performance} />}
      backPath="/performances"
      actions={<PerformanceActions performance={performance} />}
    >
      {performance.salesState === "draft" && <DraftNotice performance={performance} />}
      <PerformanceDetails performance={performance} />
      <Box sx={{ display: "grid", gap: 2, gridTemplateColumns: { md: "2fr 1fr" } }}>
        {performance.status === "cancelled" ? (
          <RefundProgressSection performance={performance} />
        ) : (
          <PerformanceSales performance={performance} />
        )}
        <PerformancePrices performance={performance} />
      </Box>
    </Page>
  );
}
