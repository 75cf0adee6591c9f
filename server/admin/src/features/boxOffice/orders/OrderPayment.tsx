import { Box, Typography } from "@mui/material";
import { Fragment, type ReactElement } from "react";
import { useTranslate } from "react-admin";
import type { StaffOrder } from "../../../api/generated/types.gen.ts";
import { Section } from "../../../components/Section.tsx";
import { formatKzt } from "../../../lib/formatKzt.ts";
import { formatLocalTime } from "../../../lib/formatTime.ts";

/** `valueByLabel` is keyed by translation key. A row without a value is omitted. */
function Details({ valueByLabel }: { valueByLabel: Record<string, string | null> }): ReactElement {
  const translate = useTranslate();
  return (
    <Box
      component="dl"
      display="grid"
      gridTemplateColumns="2fr 3fr"
      columnGap={2}
      rowGap={0.75}
      m={0}
    >
      {Object.entries(valueByLabel)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <Fragment key={label}>
            <Typography component="dt" color="textSecondary">
              {translate(label)}
            </Typography>
            <Typography component="dd" sx={{ overflowWrap: "anywhere" }}>
              {value}
            </Typography>
          </Fragment>
        ))}
    </Box>
  );
}

export function OrderPayment({ order: { payment, refund } }: { order: StaffOrder }): ReactElement {
  const translate = useTranslate();

  function describeProviderError(code: string): string {
    return code === "unavailable"
      ? translate("boxOffice.order.providerUnavailable")
      : translate("boxOffice.order.providerDeclined", { code });
  }

  return (
    <>
      {payment && (
        <Section title={translate("boxOffice.order.payment")}>
          <Details
            valueByLabel={{
              "boxOffice.order.amount": formatKzt(payment.amountKzt),
              "boxOffice.order.capturedAt": payment.capturedAt
                ? formatLocalTime(payment.capturedAt)
                : translate("boxOffice.order.notCaptured"),
              "boxOffice.order.providerId": payment.providerPaymentId,
            }}
          />
        </Section>
      )}
      {refund && (
        <Section
          title={translate(`boxOffice.${payment ? "order.refund" : "history.events.withdrawn"}`)}
        >
          <Details
            valueByLabel={{
              "boxOffice.order.amount": payment && formatKzt(refund.amountKzt),
              "boxOffice.order.cause": translate(`boxOffice.order.causes.${refund.cause}`),
              "common.reason": refund.reason,
              "boxOffice.order.requestedAt": formatLocalTime(refund.requestedAt),
              "boxOffice.order.completedAt": refund.completedAt
                ? formatLocalTime(refund.completedAt)
                : translate("boxOffice.order.inProgress"),
              "boxOffice.order.lastError":
                refund.lastErrorCode && describeProviderError(refund.lastErrorCode),
              "boxOffice.order.providerId": refund.providerRefundId,
            }}
          />
        </Section>
      )}
    </>
  );
}
