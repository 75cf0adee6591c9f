import { Typography } from "@mui/material";
import type { ReactElement } from "react";
import { useTranslate } from "react-admin";
import type { LiveSeat } from "./liveSeat.ts";

const MAX_LISTED_SEAT_COUNT = 6;

const collator = new Intl.Collator(undefined, { numeric: true });

function compareSeats(left: LiveSeat, right: LiveSeat): number {
  return (
    collator.compare(left.section, right.section) ||
    collator.compare(left.row, right.row) ||
    collator.compare(left.label, right.label)
  );
}

export function SeatList({ seats }: { seats: LiveSeat[] }): ReactElement {
  const translate = useTranslate();
  const listedSeats = seats.toSorted(compareSeats).slice(0, MAX_LISTED_SEAT_COUNT);
  const hiddenSeatCount = seats.length - MAX_LISTED_SEAT_COUNT;
  return (
    <div>
      {listedSeats.map(({ seatId, section, row, label }) => (
        <Typography key={seatId} fontWeight={500} sx={{ overflowWrap: "anywhere" }}>
          {translate("seatMap.seat", { section, row, label })}
        </Typography>
      ))}
      {hiddenSeatCount > 0 && (
        <Typography color="textSecondary">
          {translate("boxOffice.seats.moreSeats", { count: hiddenSeatCount })}
        </Typography>
      )}
    </div>
  );
}
