import { Alert, Box, Button, Stack } from "@mui/material";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslate } from "react-admin";
import { Link, useParams } from "react-router-dom";
import {
  getBoxOfficeHallOptions,
  getStaffPerformanceOptions,
  listBoxOfficeSeatsOptions,
} from "../../../api/generated/@tanstack/react-query.gen.ts";
import { ErrorState } from "../../../components/ErrorState.tsx";
import { LoadingState } from "../../../components/LoadingState.tsx";
import { Page } from "../../../components/Page.tsx";
import { SeatMap } from "../../../components/SeatMap/SeatMap.tsx";
import { Section } from "../../../components/Section.tsx";
import { ShowTitle } from "../../../components/ShowTitle.tsx";
import { formatKzt } from "../../../lib/formatKzt.ts";
import { formatVenueTime } from "../../../lib/formatTime.ts";
import { PerformanceStatusChip } from "../../publishing/performances/PerformanceStatusChip.tsx";
import { colorBySeatState, createLiveSeats, getSeatIds, type LiveSeat } from "./liveSeat.ts";
import { SeatCounts } from "./SeatCounts.tsx";
import { SeatOrder } from "./SeatOrder.tsx";
import { SelectionPanel } from "./SelectionPanel.tsx";

const REFRESH_INTERVAL_MS = 3000;

function getSeatColor(seat: LiveSeat): string {
  return colorBySeatState[seat.state];
}

export function BoxOfficePage(): ReactElement {
  const translate = useTranslate();
  const path = { id: useParams().id ?? "" };
  const performanceQuery = useQuery(getStaffPerformanceOptions({ path }));
  const hallQuery = useQuery(getBoxOfficeHallOptions({ path }));
  const seatsQuery = useQuery({
    ...listBoxOfficeSeatsOptions({ path }),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  const [selectedSeatIds, setSelectedSeatIds] = useState<ReadonlySet<string>>(new Set());
  const performance = performanceQuery.data;
  const hall = hallQuery.data;
  const takenSeats = seatsQuery.data;
  const seats = useMemo(
    () => hall && takenSeats && createLiveSeats(hall.seats, takenSeats.items),
    [hall, takenSeats],
  );

  if (!performance || !seats) {
    const failedQuery = [performanceQuery, hallQuery, seatsQuery].find((query) => query.isError);
    if (!failedQuery) return <LoadingState />;
    return <ErrorState error={failedQuery.error} onRetry={failedQuery.refetch} />;
  }

  const selectedSeats = seats.filter((seat) => selectedSeatIds.has(seat.seatId));
  const [orderId, ...otherOrderIds] = new Set(selectedSeats.flatMap((seat) => seat.orderId ?? []));
  const ordersFilter = encodeURIComponent(JSON.stringify({ performanceId: performance.id }));
  const { startsAt, cityName, hallName, priceByZone } = performance;

  function describeSeatState({ state, zone }: LiveSeat): string {
    const stateText = translate(`boxOffice.seats.states.${state}`);
    const priceKzt = priceByZone[zone];
    return priceKzt === undefined ? stateText : `${stateText} · ${formatKzt(priceKzt)}`;
  }

  return (
    <Page
      title={<ShowTitle>{performance.showTitle}</ShowTitle>}
      subtitle={[formatVenueTime(startsAt), cityName, hallName].join(" · ")}
      backPath="/box-office"
      actions={
        <>
          <PerformanceStatusChip performance={performance} />
          <Button variant="outlined" component={Link} to={`/orders?filter=${ordersFilter}`}>
            {translate("boxOffice.menu.orders")}
          </Button>
        </>
      }
    >
      {(seatsQuery.isError || seatsQuery.isPaused) && (
        <Alert severity="warning">{translate("boxOffice.seats.stale")}</Alert>
      )}
      <SeatCounts
        seats={seats}
        onSelect={(stateSeats) => setSelectedSeatIds(new Set(getSeatIds(stateSeats)))}
      />
      <Box
        display="grid"
        gap={2}
        alignItems="start"
        gridTemplateColumns={{ xs: "minmax(0, 1fr)", md: "minmax(0, 1fr) 300px" }}
      >
        <Section>
          <SeatMap
            seats={seats}
            getSeatColor={getSeatColor}
            getSeatText={describeSeatState}
            selectedSeatIds={selectedSeatIds}
            onSelectionChange={setSelectedSeatIds}
            height="clamp(380px, 100vh - 360px, 860px)"
          />
        </Section>
        <Stack spacing={2}>
          <SelectionPanel
            performanceId={performance.id}
            seats={selectedSeats}
            onClear={() => setSelectedSeatIds(new Set())}
          />
          {orderId && otherOrderIds.length === 0 && <SeatOrder orderId={orderId} />}
        </Stack>
      </Box>
    </Page>
  );
}
