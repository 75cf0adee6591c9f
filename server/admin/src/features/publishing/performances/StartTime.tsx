import { Typography } from "@mui/material";
import type { ReactElement } from "react";
import { useTranslate } from "react-admin";
import type { StaffPerformance } from "../../../api/generated/types.gen.ts";
import { VenueTime } from "../../../components/VenueTime.tsx";
import { formatVenueTime } from "../../../lib/formatTime.ts";

type Props = { performance: StaffPerformance; showOffset?: boolean };

export function StartTime({ performance, showOffset }: Props): ReactElement {
  const translate = useTranslate();
  const { startsAt, previousStartsAt } = performance;
  return (
    <div>
      <b>
        <VenueTime value={startsAt} showOffset={showOffset} />
      </b>
      {previousStartsAt && (
        <Typography variant="caption" color="warning" component="p">
          {translate("publishing.performances.movedFrom", {
            time: formatVenueTime(previousStartsAt),
          })}
        </Typography>
      )}
    </div>
  );
}
