import { alpha, Box } from "@mui/material";
import type { ReactElement } from "react";
import type { Bounds, Point } from "../../../../src/modules/halls/plan/geometry.ts";
import { useColors } from "../../theme/useColors.ts";
import type { Size } from "./viewport.ts";

const MAX_TOOLTIP_HEIGHT = 80;

type Props = {
  size: Size;
  dragBounds?: Bounds;
  activeSeat?: Point & { radius: number; text: string };
};

/** Elements that follow the pointer. They are outside the canvas, so hovering never redraws it. */
export function MapOverlay({ size, dragBounds, activeSeat }: Props): ReactElement {
  const colors = useColors();
  return (
    <Box aria-live="polite" sx={{ pointerEvents: "none", "& > *": { position: "absolute" } }}>
      {dragBounds && (
        <Box
          sx={{
            border: `1.5px dashed ${colors.link}`,
            bgcolor: alpha(colors.link, 0.1),
            borderRadius: "4px",
          }}
          style={{
            left: dragBounds.minX,
            top: dragBounds.minY,
            width: dragBounds.maxX - dragBounds.minX,
            height: dragBounds.maxY - dragBounds.minY,
          }}
        />
      )}
      {activeSeat && (
        <>
          <Box
            sx={{
              outline: `2px solid ${colors.text}`,
              borderRadius: "50%",
              translate: "-50% -50%",
            }}
            style={{ left: activeSeat.x, top: activeSeat.y, padding: activeSeat.radius + 2 }}
          />
          <Box
            role="tooltip"
            sx={{
              width: "max-content",
              maxWidth: 300,
              px: 1.25,
              py: 0.75,
              borderRadius: "8px",
              typography: "body2",
              whiteSpace: "pre-line",
              bgcolor: colors.text,
              color: colors.surface,
            }}
            style={{
              left: activeSeat.x,
              top: activeSeat.y,
              // Shifting by the seat's share of the width keeps the tooltip inside the map.
              translate: `${(-100 * activeSeat.x) / size.width}% ${
                activeSeat.y > MAX_TOOLTIP_HEIGHT
                  ? `calc(-100% - ${activeSeat.radius + 8}px)`
                  : `${activeSeat.radius + 8}px`
              }`,
            }}
          >
            {activeSeat.text}
          </Box>
        </>
      )}
    </Box>
  );
}
