import { Typography } from "@mui/material";
import type { ReactElement } from "react";
import { ShowTitle } from "./ShowTitle.tsx";
import { VenueTime } from "./VenueTime.tsx";

type Props = { showTitle: string; cityName: string; startsAt: string };

export function PerformanceCell({ showTitle, cityName, startsAt }: Props): ReactElement {
  return (
    <div>
      <ShowTitle>{showTitle}</ShowTitle>
      <Typography variant="caption" color="textSecondary" component="p">
        {cityName} · <VenueTime value={startsAt} />
      </Typography>
    </div>
  );
}
