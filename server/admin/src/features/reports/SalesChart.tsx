import { Box } from "@mui/material";
import type { ReactElement } from "react";
import { useLocale, useTranslate } from "react-admin";
import {
  Bar,
  BarChart,
  CartesianGrid,
  Legend,
  ReferenceLine,
  Tooltip,
  XAxis,
  YAxis,
} from "recharts";
import type { SalesReport } from "../../api/generated/types.gen.ts";
import { formatKzt } from "../../lib/formatKzt.ts";
import { floatingShadow, radii } from "../../theme/tokens.ts";
import { useColors } from "../../theme/useColors.ts";
import { formatCompactNumber } from "./formatCompactNumber.ts";
import { formatDate } from "./period.ts";

export default function SalesChart({ days }: Pick<SalesReport, "days">): ReactElement {
  const translate = useTranslate();
  const colors = useColors();
  const locale = useLocale();
  const axisProps = {
    axisLine: false,
    tickLine: false,
    tick: { fill: colors.secondaryText, fontSize: 12 },
  };
  const barProps = { stackId: "day", maxBarSize: 44, isAnimationActive: false };
  const points = days.map(({ date, totals }) => ({
    date,
    paymentKzt: totals.paymentKzt,
    refundKzt: -totals.refundKzt,
  }));

  return (
    <BarChart
      data={points}
      stackOffset="sign"
      barCategoryGap="18%"
      width="100%"
      height="100%"
      responsive
    >
      <CartesianGrid stroke={colors.border} vertical={false} />
      <XAxis
        {...axisProps}
        dataKey="date"
        minTickGap={32}
        tickFormatter={(date: string) => formatDate(date, "d MMM")}
      />
      <YAxis
        {...axisProps}
        width={72}
        tickCount={7}
        niceTicks="snap125"
        tickFormatter={(amountKzt: number) => formatCompactNumber(amountKzt, locale)}
      />
      <ReferenceLine y={0} stroke={colors.inputBorder} />
      <Tooltip
        cursor={{ fill: colors.mutedSurface, stroke: "none" }}
        itemSorter="dataKey"
        labelFormatter={(date) => formatDate(String(date), "EEEE, d MMMM yyyy")}
        formatter={(amountKzt) => formatKzt(Math.abs(Number(amountKzt)))}
        separator=": "
        labelStyle={{ fontWeight: 700 }}
        itemStyle={{ color: colors.text }}
        contentStyle={{
          background: colors.surface,
          borderColor: colors.border,
          borderRadius: radii.medium,
          boxShadow: floatingShadow,
          fontSize: 14,
        }}
      />
      <Legend
        iconType="circle"
        iconSize={10}
        itemSorter={null}
        formatter={(name) => (
          <Box component="span" sx={{ color: "text.secondary", fontSize: 13, mr: 1 }}>
            {name}
          </Box>
        )}
      />
      <Bar
        {...barProps}
        dataKey="paymentKzt"
        name={translate("reports.totals.payments")}
        fill={colors.action}
        radius={[4, 4, 0, 0]}
      />
      <Bar
        {...barProps}
        dataKey="refundKzt"
        name={translate("reports.totals.refunds")}
        fill={colors.brand}
        radius={[4, 4, 0, 0]}
      />
    </BarChart>
  );
}
