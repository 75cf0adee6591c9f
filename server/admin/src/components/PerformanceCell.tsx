import type { ReactElement } from "react";
import { Caption } from "./Caption.tsx";
import { ShowTitle } from "./ShowTitle.tsx";
import { VenueTime } from "./VenueTime.tsx";

type Props = { showTitle: string; cityName: string; startsAt: string };

export function PerformanceCell({ showTitle, cityName, startsAt }: Props): ReactElement {
  return (
    <div>
      <ShowTitle>{showTitle}</ShowTitle>
      <Caption>
        {cityName} · <VenueTime value={startsAt} />
      </Caption>
    </div>
  );
}
