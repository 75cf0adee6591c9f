import { Alert, Button, Chip, Stack } from "@mui/material";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useListContext, useTranslate } from "react-admin";
import {
  getStaffPerformanceOptions,
  listStaffOrdersOptions,
} from "../../../api/generated/@tanstack/react-query.gen.ts";
import { formatVenueTime } from "../../../lib/formatTime.ts";

const overdueFilter = { status: "refund_overdue" } as const;

/** The count of overdue refunds, and the performance filter that a link from a seat map sets. */
export function OrderNotices(): ReactElement {
  const translate = useTranslate();
  const { filterValues, setFilters } = useListContext();
  const { performanceId, ...otherFilters } = filterValues;
  const overdueQuery = useQuery(
    listStaffOrdersOptions({ query: { ...overdueFilter, perPage: 1 } }),
  );
  const { data: performance } = useQuery({
    ...getStaffPerformanceOptions({ path: { id: performanceId } }),
    enabled: Boolean(performanceId),
  });
  const overdueCount = overdueQuery.data?.total ?? 0;

  return (
    <Stack spacing={1.5} p={1.5} sx={{ "&:empty": { display: "none" } }}>
      {overdueCount > 0 && filterValues.status !== overdueFilter.status && (
        <Alert
          severity="error"
          sx={{ alignItems: "center" }}
          action={
            <Button color="inherit" size="small" onClick={() => setFilters(overdueFilter)}>
              {translate("boxOffice.orders.showOverdue")}
            </Button>
          }
        >
          {translate("boxOffice.orders.overdueCount", { smart_count: overdueCount })}
        </Alert>
      )}
      {performance && (
        <Chip
          label={`${performance.showTitle} · ${formatVenueTime(performance.startsAt)}`}
          onDelete={() => setFilters(otherFilters)}
          sx={{ alignSelf: "start" }}
        />
      )}
    </Stack>
  );
}
