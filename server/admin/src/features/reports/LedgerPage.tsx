import AccountBalanceOutlined from "@mui/icons-material/AccountBalanceOutlined";
import { Card, Stack, Tab, Tabs } from "@mui/material";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslate } from "react-admin";
import { getLedgerTotalsOptions } from "../../api/generated/@tanstack/react-query.gen.ts";
import type { LedgerEntry } from "../../api/generated/types.gen.ts";
import { EmptyState } from "../../components/EmptyState.tsx";
import { ErrorState } from "../../components/ErrorState.tsx";
import { Page } from "../../components/Page.tsx";
import { ExportButton } from "./ExportButton.tsx";
import { LedgerColumns } from "./LedgerColumns.tsx";
import { PerformanceFilter } from "./PerformanceFilter.tsx";
import { usePeriod } from "./period.ts";
import { PeriodPicker } from "./PeriodPicker.tsx";
import { ReportTable } from "./ReportTable.tsx";
import { TotalsCards } from "./TotalsCards.tsx";

const tabs = ["all", "payment", "refund"] as const;

export function LedgerPage(): ReactElement {
  const translate = useTranslate();
  const [period, setPeriod] = usePeriod();
  const [performanceId, setPerformanceId] = useState<string>();
  const [tab, setTab] = useState<(typeof tabs)[number]>("all");
  const totals = useQuery(getLedgerTotalsOptions({ query: { ...period, performanceId } }));
  const filter = { ...period, performanceId, type: tab === "all" ? undefined : tab };

  return (
    <Page
      title={translate("reports.menu.ledger")}
      subtitle={translate("reports.ledger.subtitle")}
      actions={<ExportButton filter={filter} />}
    >
      <Stack direction="row" alignItems="center" flexWrap="wrap" gap={1.5}>
        <PeriodPicker initialPeriod={period} onChange={setPeriod} />
        <PerformanceFilter onChange={setPerformanceId} />
      </Stack>
      {!totals.error && <TotalsCards totals={totals.data} />}
      <Card>
        <Tabs
          value={tab}
          onChange={(_event, value) => setTab(value)}
          sx={{ px: 1, borderBottom: 1, borderColor: "divider" }}
        >
          {tabs.map((name) => (
            <Tab key={name} value={name} label={translate(`reports.ledger.tabs.${name}`)} />
          ))}
        </Tabs>
        {totals.error ? (
          <ErrorState error={totals.error} onRetry={totals.refetch} />
        ) : (
          <ReportTable<LedgerEntry>
            reportName="ledger"
            filter={filter}
            sort={{ field: "occurredAt", order: "DESC" }}
            perPage={25}
            renderColumns={() => <LedgerColumns />}
            empty={
              <EmptyState
                icon={AccountBalanceOutlined}
                title={translate("reports.ledger.emptyTitle")}
                description={translate("reports.ledger.emptyDescription")}
              />
            }
          />
        )}
      </Card>
    </Page>
  );
}
