import AccessibleOutlined from "@mui/icons-material/AccessibleOutlined";
import { Button, Stack, Typography } from "@mui/material";
import type { ReactElement, ReactNode } from "react";
import { useTranslate } from "react-admin";
import type { PlannedSeat } from "../../../api/generated/types.gen.ts";
import { formatInteger } from "../../../lib/formatKzt.ts";
import { ZoneLabel } from "./ZoneLabel.tsx";

type Props<Seat> = {
  seats: Seat[];
  zones: string[];
  getColor: (zone: string) => string;
  onSelect: (seats: Seat[]) => void;
};

/** Seat counts per zone. A click on a line selects its seats. */
export function PlanLegend<Seat extends PlannedSeat>({
  seats,
  zones,
  getColor,
  onSelect,
}: Props<Seat>): ReactElement {
  const translate = useTranslate();

  function renderLine(key: string, label: ReactNode, lineSeats: Seat[]): ReactElement {
    return (
      <Button
        key={key}
        color="inherit"
        onClick={() => onSelect(lineSeats)}
        sx={{
          justifyContent: "space-between",
          gap: 1,
          px: 1,
          mx: -1,
          textAlign: "left",
          fontWeight: 500,
        }}
      >
        {label} <b>{formatInteger(lineSeats.length)}</b>
      </Button>
    );
  }

  return (
    <Stack role="group" aria-label={translate("halls.plan.zones")}>
      <Typography variant="h3" mb={0.5}>
        {translate("halls.plan.zones")}
      </Typography>
      {zones.map((zone) =>
        renderLine(
          `zone:${zone}`,
          <ZoneLabel zone={zone} color={getColor(zone)} />,
          seats.filter((seat) => seat.zone === zone),
        ),
      )}
      {renderLine(
        "wheelchair",
        <Stack component="span" direction="row" alignItems="center" gap={0.5} ml={-0.5}>
          <AccessibleOutlined fontSize="small" />
          {translate("halls.plan.wheelchairSpaces")}
        </Stack>,
        seats.filter((seat) => seat.isWheelchairSpace),
      )}
    </Stack>
  );
}
