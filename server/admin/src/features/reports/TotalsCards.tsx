import { Box, Card, Skeleton, Stack, Typography } from "@mui/material";
import type { ReactElement } from "react";
import { useTranslate } from "react-admin";
import type { LedgerTotals } from "../../api/generated/types.gen.ts";
import { Statistic } from "../../components/Statistic.tsx";
import { StatusChip } from "../../components/StatusChip.tsx";
import { formatInteger, formatKzt } from "../../lib/formatKzt.ts";

const metricNames = ["net", "payments", "refunds", "average"] as const;
type MetricName = (typeof metricNames)[number];

function getMetric(name: MetricName, totals: LedgerTotals): { amountKzt: number; count: number } {
  const { netKzt, paymentKzt, paymentCount, refundKzt, refundCount } = totals;
  return {
    net: { amountKzt: netKzt, count: paymentCount + refundCount },
    payments: { amountKzt: paymentKzt, count: paymentCount },
    refunds: { amountKzt: refundKzt, count: refundCount },
    average: { amountKzt: paymentCount && paymentKzt / paymentCount, count: paymentCount },
  }[name];
}

type CardProps = { name: MetricName; totals: LedgerTotals; previousTotals?: LedgerTotals };

function Change({ name, totals, previousTotals }: Required<CardProps>): ReactElement | null {
  const previousKzt = getMetric(name, previousTotals).amountKzt;
  if (previousKzt <= 0) return null;
  const percent = Math.round(
    (100 * (getMetric(name, totals).amountKzt - previousKzt)) / previousKzt,
  );
  if (percent === 0) return <StatusChip label="0%" />;
  const isImprovement = name === "refunds" ? percent < 0 : percent > 0;
  return (
    <StatusChip
      label={`${percent > 0 ? "↑" : "↓"} ${formatInteger(Math.abs(percent))}%`}
      tone={isImprovement ? "success" : "danger"}
    />
  );
}

function MetricCard({ name, totals, previousTotals }: CardProps): ReactElement {
  const translate = useTranslate();
  const { amountKzt, count } = getMetric(name, totals);
  return (
    <Card sx={{ p: 2 }}>
      <Statistic label={translate(`reports.totals.${name}`)}>{formatKzt(amountKzt)}</Statistic>
      <Stack
        direction="row"
        alignItems="center"
        justifyContent="space-between"
        gap={1}
        mt={0.5}
        minHeight={24}
      >
        <Typography variant="caption" color="textSecondary">
          {translate(`reports.totals.${name}Caption`, {
            smart_count: count,
            count: formatInteger(count),
          })}
        </Typography>
        {previousTotals && <Change name={name} totals={totals} previousTotals={previousTotals} />}
      </Stack>
    </Card>
  );
}

type Props = { totals: LedgerTotals | undefined; previousTotals?: LedgerTotals };

/** Shows skeletons until `totals` has loaded. */
export function TotalsCards({ totals, previousTotals }: Props): ReactElement {
  return (
    <Box
      display="grid"
      gap={2}
      gridTemplateColumns={{ xs: "1fr", sm: "1fr 1fr", lg: "repeat(4, 1fr)" }}
    >
      {metricNames.map((name) =>
        totals ? (
          <MetricCard key={name} name={name} totals={totals} previousTotals={previousTotals} />
        ) : (
          <Skeleton key={name} variant="rounded" height={112} />
        ),
      )}
    </Box>
  );
}
