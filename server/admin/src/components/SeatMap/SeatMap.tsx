import { Box, Stack, Typography } from "@mui/material";
import { type ReactElement, useEffect, useMemo, useRef, useState } from "react";
import { useTranslate } from "react-admin";
import type { Point } from "../../../../src/modules/halls/plan/geometry.ts";
import { radii } from "../../theme/tokens.ts";
import { useColors } from "../../theme/useColors.ts";
import { drawMap } from "./drawMap.ts";
import { createMapModel, type MapSeat, SEAT_RADIUS } from "./mapModel.ts";
import { MapOverlay } from "./MapOverlay.tsx";
import { MapToolbar } from "./MapToolbar.tsx";
import { updateSelection } from "./updateSelection.ts";
import { type MapTool, useMapInput } from "./useMapInput.ts";
import { useViewport } from "./useViewport.ts";
import { toPixel } from "./viewport.ts";

const CURSORS: Record<MapTool, string> = { select: "crosshair", pan: "grab", moveSection: "move" };

type Props<Seat> = {
  /** At least one seat. */
  seats: Seat[];
  /** Returns a hex or rgb() colour. */
  getSeatColor: (seat: Seat) => string;
  /** Returns the hover text that follows the seat's section, row and label. */
  getSeatText?: (seat: Seat) => string;
  getSectionName?: (section: string) => string;
  selectedSeatIds: ReadonlySet<string>;
  onSelectionChange: (seatIds: Set<string>) => void;
  /** Enables the tool that moves a whole section. */
  onSectionMove?: (section: string, offset: Point) => void;
  height?: number | string;
};

function getOriginalName(section: string): string {
  return section;
}

/** A hall on a canvas, with zoom, pan, and selection by pointer or keyboard. */
export function SeatMap<Seat extends MapSeat>({
  seats,
  getSeatColor,
  getSeatText,
  getSectionName = getOriginalName,
  selectedSeatIds,
  onSelectionChange,
  onSectionMove,
  height = "clamp(420px, 68vh, 860px)",
}: Props<Seat>): ReactElement {
  const translate = useTranslate();
  const colors = useColors();
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [tool, setTool] = useState<MapTool>("select");
  const model = useMemo(() => createMapModel(seats), [seats]);
  const controls = useViewport(canvasRef, model.bounds);
  const { viewport, size } = controls;
  const { handlers, activeSeat, dragBounds } = useMapInput({
    model,
    controls,
    tool,
    onSectionMove,
    selectSeats: (targetSeats, mode) => {
      const seatIds = targetSeats.map((seat) => seat.seatId);
      onSelectionChange(updateSelection(selectedSeatIds, seatIds, mode));
    },
  });

  const stageLabel = translate("seatMap.stage");
  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    const scene = { model, viewport, size, colors, stageLabel, selectedSeatIds };
    const frameId = requestAnimationFrame(() =>
      drawMap(canvas, { ...scene, getSeatColor, getSectionName }),
    );
    return () => cancelAnimationFrame(frameId);
  }, [model, viewport, size, colors, stageLabel, selectedSeatIds, getSeatColor, getSectionName]);

  function describeSeat(seat: Seat): string {
    const { row, label } = seat;
    const address = translate("seatMap.seat", {
      section: getSectionName(seat.section),
      row,
      label,
    });
    const wheelchairText = seat.isWheelchairSpace && translate("seatMap.wheelchairSpace");
    return [address, getSeatText?.(seat), wheelchairText].filter(Boolean).join("\n");
  }

  return (
    <Stack spacing={1}>
      <MapToolbar
        tools={onSectionMove ? ["select", "pan", "moveSection"] : ["select", "pan"]}
        tool={tool}
        onToolChange={setTool}
        controls={controls}
      />
      <Box
        sx={{
          position: "relative",
          overflow: "hidden",
          height,
          bgcolor: colors.background,
          border: `1px solid ${colors.border}`,
          borderRadius: `${radii.medium}px`,
          "&:has(:focus-visible)": { outline: `2px solid ${colors.link}` },
        }}
      >
        <canvas
          ref={canvasRef}
          role="application"
          tabIndex={0}
          aria-label={translate("seatMap.label")}
          aria-description={translate("seatMap.keyboardHint")}
          style={{
            position: "absolute",
            width: "100%",
            height: "100%",
            outline: "none",
            touchAction: "none",
            cursor: CURSORS[tool],
          }}
          {...handlers}
        />
        <MapOverlay
          size={size}
          dragBounds={dragBounds}
          activeSeat={
            activeSeat && {
              ...toPixel(viewport, activeSeat),
              radius: SEAT_RADIUS * viewport.scale,
              text: describeSeat(activeSeat),
            }
          }
        />
      </Box>
      <Typography variant="caption" color="textSecondary">
        {translate(`seatMap.hints.${tool}`)}
      </Typography>
    </Stack>
  );
}
