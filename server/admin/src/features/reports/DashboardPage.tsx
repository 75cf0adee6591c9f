import BarChartOutlined from "@mui/icons-material/BarChartOutlined";
import { Box, Card, Skeleton } from "@mui/material";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { lazy, type ReactElement, Suspense } from "react";
import { useTranslate } from "react-admin";
import { getSalesReportOptions } from "../../api/generated/@tanstack/react-query.gen.ts";
import type { SalesReport } from "../../api/generated/types.gen.ts";
import { EmptyState } from "../../components/EmptyState.tsx";
import { ErrorState } from "../../components/ErrorState.tsx";
import { Page } from "../../components/Page.tsx";
import { Section } from "../../components/Section.tsx";
import { PerformancesSection } from "./PerformancesSection.tsx";
import { usePeriod } from "./period.ts";
import { PeriodPicker } from "./PeriodPicker.tsx";
import { TotalsCards } from "./TotalsCards.tsx";

const SalesChart = lazy(() => import("./SalesChart.tsx"));

function SalesSection({ report }: { report: SalesReport | undefined }): ReactElement {
  const translate = useTranslate();
  const isEmpty = report?.totals.paymentCount === 0 && report.totals.refundCount === 0;
  const skeleton = <Skeleton variant="rounded" height="100%" />;
  return (
    <Section
      title={translate("reports.sales.title")}
      description={translate("reports.sales.description")}
    >
      {isEmpty ? (
        <EmptyState
          icon={BarChartOutlined}
          title={translate("reports.sales.emptyTitle")}
          description={translate("reports.sales.emptyDescription")}
        />
      ) : (
        <Box height={300}>
          <Suspense fallback={skeleton}>
            {report ? <SalesChart days={report.days} /> : skeleton}
          </Suspense>
        </Box>
      )}
    </Section>
  );
}

export function DashboardPage(): ReactElement {
  const translate = useTranslate();
  const [period, setPeriod] = usePeriod();
  const sales = useQuery({
    ...getSalesReportOptions({ query: period }),
    placeholderData: keepPreviousData,
  });

  return (
    <Page
      title={translate("reports.menu.dashboard")}
      subtitle={translate("reports.sales.subtitle")}
    >
      <PeriodPicker initialPeriod={period} onChange={setPeriod} />
      {sales.error ? (
        <Card>
          <ErrorState error={sales.error} onRetry={sales.refetch} />
        </Card>
      ) : (
        <>
          <TotalsCards totals={sales.data?.totals} previousTotals={sales.data?.previousTotals} />
          <SalesSection report={sales.data} />
        </>
      )}
      <PerformancesSection />
    </Page>
  );
}
