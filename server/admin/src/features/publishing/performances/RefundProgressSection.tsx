import {
  Alert,
  AlertTitle,
  Button,
  LinearProgress,
  Link as TextLink,
  Skeleton,
  Stack,
} from "@mui/material";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslate } from "react-admin";
import { Link } from "react-router-dom";
import { getRefundProgressOptions } from "../../../api/generated/@tanstack/react-query.gen.ts";
import type { RefundProgress, StaffPerformance } from "../../../api/generated/types.gen.ts";
import { Section } from "../../../components/Section.tsx";
import { Statistic } from "../../../components/Statistic.tsx";
import { formatInteger, formatKzt } from "../../../lib/formatKzt.ts";
import { RefundAllDialog } from "./RefundAllDialog.tsx";

const POLL_INTERVAL_MS = 2000;

function isComplete(progress: RefundProgress): boolean {
  return progress.refundedOrderCount === progress.orderCount;
}

function FailureList({ failures }: Pick<RefundProgress, "failures">): ReactElement {
  const translate = useTranslate();
  return (
    <Alert severity="warning">
      <AlertTitle>
        {translate("publishing.refundAll.failures", { smart_count: failures.length })}
      </AlertTitle>
      {translate("publishing.refundAll.failuresHint")}
      <Stack
        component="ul"
        spacing={0.5}
        sx={{ maxHeight: 240, overflowY: "auto", pl: 2.5, mb: 0 }}
      >
        {failures.map(({ orderId, orderNumber, amountKzt, errorCode }) => (
          <li key={orderId}>
            <TextLink component={Link} to={`/orders/${orderId}`} fontWeight={600}>
              {orderNumber}
            </TextLink>
            {` · ${formatKzt(amountKzt)} · `}
            {translate(
              errorCode === "unavailable"
                ? "publishing.refundAll.unavailable"
                : "publishing.refundAll.declined",
              { errorCode },
            )}
          </li>
        ))}
      </Stack>
    </Alert>
  );
}

function ProgressSummary({
  progress,
  isStarted,
}: {
  progress: RefundProgress;
  isStarted: boolean;
}): ReactElement {
  const translate = useTranslate();
  const { orderCount, refundedOrderCount, amountKzt, refundedKzt, failures } = progress;
  if (orderCount === 0)
    return <Alert severity="success">{translate("publishing.refundAll.noOrders")}</Alert>;
  return (
    <Stack spacing={2}>
      <Stack direction="row" flexWrap="wrap" columnGap={5} rowGap={1}>
        <Statistic label={translate("publishing.refundAll.refundedOrders")}>
          {translate("publishing.countOfTotal", {
            count: formatInteger(refundedOrderCount),
            total: formatInteger(orderCount),
          })}
        </Statistic>
        <Statistic label={translate("publishing.refundAll.refundedAmount")}>
          {translate("publishing.countOfTotal", {
            count: formatKzt(refundedKzt),
            total: formatKzt(amountKzt),
          })}
        </Statistic>
      </Stack>
      <LinearProgress
        variant="determinate"
        color="success"
        value={(100 * refundedOrderCount) / orderCount}
        aria-label={translate("publishing.refundAll.refundedOrders")}
      />
      {isComplete(progress) ? (
        <Alert severity="success">{translate("publishing.refundAll.complete")}</Alert>
      ) : (
        <Alert severity="info">
          {translate(
            isStarted ? "publishing.refundAll.inProgress" : "publishing.refundAll.notStarted",
          )}
        </Alert>
      )}
      {failures.length > 0 && <FailureList failures={failures} />}
    </Stack>
  );
}

export function RefundProgressSection({
  performance,
}: {
  performance: StaffPerformance;
}): ReactElement {
  const translate = useTranslate();
  const [isConfirming, setIsConfirming] = useState(false);
  const {
    data: progress,
    error,
    isPending,
  } = useQuery({
    ...getRefundProgressOptions({ path: { id: performance.id } }),
    refetchInterval: ({ state }) =>
      state.data && isComplete(state.data) ? false : POLL_INTERVAL_MS,
  });
  const isStarted = performance.refundAllRequestedAt !== null;
  const canStart = !isStarted && progress && !isComplete(progress);

  return (
    <Section
      title={translate("publishing.refundAll.title")}
      actions={
        canStart && (
          <Button variant="contained" onClick={() => setIsConfirming(true)}>
            {translate("publishing.refundAll.action")}
          </Button>
        )
      }
    >
      {isPending && <Skeleton variant="rounded" height={120} />}
      {error && <Alert severity="error">{error.message}</Alert>}
      {progress && <ProgressSummary progress={progress} isStarted={isStarted} />}
      {isConfirming && (
        <RefundAllDialog performanceId={performance.id} onClose={() => setIsConfirming(false)} />
      )}
    </Section>
  );
}
