import { Box, LinearProgress } from "@mui/material";
import type { ReactElement } from "react";
import { useTranslate } from "react-admin";
import type { StaffPerformance } from "../../../api/generated/types.gen.ts";
import { formatInteger } from "../../../lib/formatKzt.ts";

export function Occupancy({ performance }: { performance: StaffPerformance }): ReactElement {
  const translate = useTranslate();
  const { soldSeatCount, seatCount } = performance;
  return (
    <Box minWidth={110}>
      {translate("publishing.countOfTotal", {
        count: formatInteger(soldSeatCount),
        total: formatInteger(seatCount),
      })}
      <LinearProgress
        variant="determinate"
        color="secondary"
        value={(100 * soldSeatCount) / Math.max(seatCount, 1)}
        aria-label={translate("publishing.performances.sold")}
        sx={{ mt: 0.5 }}
      />
    </Box>
  );
}
