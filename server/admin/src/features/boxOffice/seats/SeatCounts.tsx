import { Box, Card, CardActionArea, Stack } from "@mui/material";
import type { ReactElement } from "react";
import { useTranslate } from "react-admin";
import { Statistic } from "../../../components/Statistic.tsx";
import { formatInteger } from "../../../lib/formatKzt.ts";
import { colorBySeatState, type LiveSeat, seatStates } from "./liveSeat.ts";

type Props = { seats: LiveSeat[]; onSelect: (seats: LiveSeat[]) => void };

/** The map's legend, with a count for each state. A click selects the state's seats. */
export function SeatCounts({ seats, onSelect }: Props): ReactElement {
  const translate = useTranslate();
  return (
    <Box display="grid" gap={1.5} gridTemplateColumns="repeat(auto-fit, minmax(140px, 1fr))">
      {seatStates.map((state) => {
        const stateSeats = seats.filter((seat) => seat.state === state);
        const label = translate(`boxOffice.seats.states.${state}`);
        const countText = formatInteger(stateSeats.length);
        return (
          <Card key={state}>
            <CardActionArea
              aria-label={`${label} ${countText}`}
              onClick={() => onSelect(stateSeats)}
            >
              <Stack direction="row" alignItems="center" spacing={1.5} px={2} py={1}>
                <Box flex="none" p={1} borderRadius="50%" bgcolor={colorBySeatState[state]} />
                <Statistic label={label}>{countText}</Statistic>
              </Stack>
            </CardActionArea>
          </Card>
        );
      })}
    </Box>
  );
}
