import { Box } from "@mui/material";
import type { ReactElement } from "react";
import { formatUtcOffset, formatVenueTime } from "../lib/formatTime.ts";

type Props = { value: string; pattern?: string; showOffset?: boolean };

export function VenueTime({ value, pattern, showOffset = false }: Props): ReactElement {
  return (
    <Box component="time" dateTime={value} whiteSpace="nowrap">
      {formatVenueTime(value, pattern)}
      {showOffset && ` (${formatUtcOffset(value)})`}
    </Box>
  );
}
