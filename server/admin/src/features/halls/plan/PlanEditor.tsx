import UndoOutlined from "@mui/icons-material/UndoOutlined";
import { Box, Button, Divider, Stack } from "@mui/material";
import { type ReactElement, useMemo, useState } from "react";
import { useNotify, useTranslate } from "react-admin";
import type { Point } from "../../../../../src/modules/halls/plan/geometry.ts";
import { getSeatKey } from "../../../../../src/modules/halls/plan/plannedSeat.ts";
import type { PlannedSeat } from "../../../api/generated/types.gen.ts";
import { SeatMap } from "../../../components/SeatMap/SeatMap.tsx";
import { getZoneColor } from "../../../components/SeatMap/zoneColors.ts";
import { Section } from "../../../components/Section.tsx";
import { formatInteger } from "../../../lib/formatKzt.ts";
import { moveSection } from "./moveSection.ts";
import { PlanLegend } from "./PlanLegend.tsx";
import { SelectionPanel } from "./SelectionPanel.tsx";
import type { PlanHistory } from "./usePlanHistory.ts";

export function PlanEditor({ history }: { history: PlanHistory }): ReactElement {
  const translate = useTranslate();
  const notify = useNotify();
  const [selectedSeatIds, setSelectedSeatIds] = useState(new Set<string>());
  const seats = useMemo(
    () => history.seats.map((seat) => ({ ...seat, seatId: getSeatKey(seat) })),
    [history.seats],
  );
  const zones = useMemo(
    () => [
      ...new Set(
        seats
          .toSorted((a, b) => a.y - b.y || a.zone.localeCompare(b.zone))
          .map((seat) => seat.zone),
      ),
    ],
    [seats],
  );
  const selectedSeats = seats.filter((seat) => selectedSeatIds.has(seat.seatId));
  const sectionCount = new Set(seats.map((seat) => seat.section)).size;
  const summary = Object.entries({
    seats: seats.length,
    sections: sectionCount,
    zones: zones.length,
  })
    .map(([unit, count]) =>
      translate(`halls.counts.${unit}`, {
        smart_count: count,
        count: formatInteger(count),
      }),
    )
    .join(" · ");

  function getColor(zone: string): string {
    return getZoneColor(zones.indexOf(zone));
  }

  function replaceSelectedSeats(getReplacement: (seat: PlannedSeat) => PlannedSeat[]): void {
    history.setSeats(
      history.seats.flatMap((seat) =>
        selectedSeatIds.has(getSeatKey(seat)) ? getReplacement(seat) : seat,
      ),
    );
    setSelectedSeatIds(new Set());
  }

  function handleSectionMove(section: string, offset: Point): void {
    const movedPlan = moveSection(history.seats, section, offset);
    if (movedPlan) history.setSeats(movedPlan);
    else notify("halls.plan.overlap", { type: "warning" });
  }

  return (
    <Section
      title={translate("halls.plan.title")}
      description={summary}
      actions={
        <Button startIcon={<UndoOutlined />} disabled={!history.canUndo} onClick={history.undo}>
          {translate("halls.plan.undo")}
        </Button>
      }
    >
      <Box
        sx={{
          display: "grid",
          gap: 2.5,
          gridTemplateColumns: { xs: "minmax(0, 1fr)", md: "minmax(0, 1fr) 240px" },
        }}
      >
        <SeatMap
          seats={seats}
          getSeatColor={(seat) => getColor(seat.zone)}
          getSeatText={(seat) => translate("halls.plan.seatZone", { zone: seat.zone })}
          selectedSeatIds={selectedSeatIds}
          onSelectionChange={setSelectedSeatIds}
          onSectionMove={handleSectionMove}
        />
        <Stack spacing={2} divider={<Divider />}>
          <PlanLegend
            seats={seats}
            zones={zones}
            getColor={getColor}
            onSelect={(lineSeats) =>
              setSelectedSeatIds(new Set(lineSeats.map((seat) => seat.seatId)))
            }
          />
          <SelectionPanel
            selectedSeats={selectedSeats}
            zones={zones}
            onUpdate={(changes) => replaceSelectedSeats((seat) => [{ ...seat, ...changes }])}
            onRemove={
              selectedSeats.length < seats.length ? () => replaceSelectedSeats(() => []) : undefined
            }
          />
        </Stack>
      </Box>
    </Section>
  );
}
