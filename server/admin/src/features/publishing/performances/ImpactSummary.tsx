import { Alert, Skeleton, Stack } from "@mui/material";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslate } from "react-admin";
import type { PerformanceImpact } from "../../../api/generated/types.gen.ts";
import { Money } from "../../../components/Money.tsx";
import { Statistic } from "../../../components/Statistic.tsx";
import { formatInteger } from "../../../lib/formatKzt.ts";

export function ImpactSummary({
  query,
}: {
  query: UseQueryResult<PerformanceImpact>;
}): ReactElement {
  const translate = useTranslate();
  if (query.isError) return <Alert severity="error">{query.error.message}</Alert>;
  if (query.isPending) return <Skeleton variant="rounded" height={82} />;
  const { viewerCount, ticketCount, amountKzt } = query.data;
  return (
    <Stack
      direction="row"
      flexWrap="wrap"
      columnGap={5}
      rowGap={1}
      sx={{ p: 2, borderRadius: 1.5, bgcolor: "background.default" }}
    >
      <Statistic label={translate("publishing.impact.viewers")}>
        {formatInteger(viewerCount)}
      </Statistic>
      <Statistic label={translate("publishing.impact.tickets")}>
        {formatInteger(ticketCount)}
      </Statistic>
      <Statistic label={translate("publishing.impact.amount")}>
        <Money amountKzt={amountKzt} isEmphasized />
      </Statistic>
    </Stack>
  );
}
