import TheaterComedyOutlined from "@mui/icons-material/TheaterComedyOutlined";
import { Box, Stack, ToggleButton, ToggleButtonGroup, Typography } from "@mui/material";
import { type ReactElement, useState } from "react";
import { DataTable, useTranslate } from "react-admin";
import type { PerformanceReport } from "../../api/generated/types.gen.ts";
import { EmptyState } from "../../components/EmptyState.tsx";
import { Section } from "../../components/Section.tsx";
import { StatusChip } from "../../components/StatusChip.tsx";
import { formatInteger, formatKzt } from "../../lib/formatKzt.ts";
import { useColors } from "../../theme/useColors.ts";
import { BarCell } from "./BarCell.tsx";
import { formatPercent } from "./formatPercent.ts";
import { PerformanceCell } from "../../components/PerformanceCell.tsx";
import { ReportTable } from "./ReportTable.tsx";

const Column = DataTable.Col<PerformanceReport>;
const periods = ["upcoming", "past"] as const;

function ShareCell({
  part,
  whole,
  color,
}: {
  part: number;
  whole: number;
  color: string;
}): ReactElement {
  return (
    <BarCell
      value={part}
      maxValue={whole}
      label={formatPercent(part, whole)}
      caption={`${formatInteger(part)} / ${formatInteger(whole)}`}
      color={color}
    />
  );
}

function Columns({ rows }: { rows: PerformanceReport[] }): ReactElement {
  const translate = useTranslate();
  const colors = useColors();
  const maxRevenueKzt = Math.max(...rows.map((row) => row.revenueKzt));
  return (
    <>
      <Column
        label="reports.performance"
        render={(row) => (
          <Stack direction="row" alignItems="center" gap={1} minWidth={200}>
            <PerformanceCell {...row} />
            {row.status === "cancelled" && (
              <StatusChip label={translate("reports.performances.cancelled")} tone="danger" />
            )}
          </Stack>
        )}
      />
      <Column
        label="reports.performances.occupancy"
        render={(row) => (
          <ShareCell part={row.ticketCount} whole={row.seatCount} color={colors.action} />
        )}
      />
      <Column
        label="reports.performances.revenue"
        render={(row) => (
          <BarCell
            value={row.revenueKzt}
            maxValue={maxRevenueKzt}
            label={formatKzt(row.revenueKzt)}
            color={colors.brand}
          />
        )}
      />
      <Column
        label="reports.performances.attendance"
        render={(row) => (
          <ShareCell part={row.attendedCount} whole={row.ticketCount} color={colors.success} />
        )}
      />
      <Column
        label="reports.performances.invitations"
        align="right"
        render={(row) => (
          <Typography variant="body2" color="textSecondary">
            {formatInteger(row.invitationCount)}
          </Typography>
        )}
      />
    </>
  );
}

export function PerformancesSection(): ReactElement {
  const translate = useTranslate();
  const [period, setPeriod] = useState<(typeof periods)[number]>("upcoming");
  return (
    <Section
      title={translate("reports.performances.title")}
      description={translate("reports.performances.description")}
      actions={
        <ToggleButtonGroup size="small" value={period} exclusive>
          {periods.map((name) => (
            <ToggleButton key={name} value={name} onClick={() => setPeriod(name)} sx={{ px: 1.75 }}>
              {translate(`reports.performances.${name}`)}
            </ToggleButton>
          ))}
        </ToggleButtonGroup>
      }
    >
      <Box mx={-2} mb={-2}>
        <ReportTable<PerformanceReport>
          reportName="performances"
          filter={{ period }}
          perPage={10}
          renderColumns={(rows) => <Columns rows={rows} />}
          empty={
            <EmptyState
              icon={TheaterComedyOutlined}
              title={translate(`reports.performances.${period}Empty`)}
              description={translate("reports.performances.emptyDescription")}
            />
          }
        />
      </Box>
    </Section>
  );
}
