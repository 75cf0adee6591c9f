import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Path } from "react-native-svg";
import { useTheme } from "@/hooks/useTheme";
import { containsPoint, expandRegion, type Size } from "@/lib/seats/geometry";
import { SEAT_PITCH, type HallLayout } from "@/lib/seats/hallLayout";
import type { SeatOffer } from "@/lib/seats/seatOffer";
import { getVisibleRegion, MIN_SELECTABLE_SCALE, type Camera } from "../camera";
import { createHallLabels } from "../hallLabels";
import { drawStage } from "../seatPaths";
import { useSeatColors } from "../useSeatColors";
import HallLayer from "./HallLayer";
import MapLabel from "./MapLabel";
import SeatShapes from "./SeatShapes";

/** The share of the viewport drawn beyond each edge, so that a short pan stays sharp. */
const OVERSCAN_SHARE = 0.25;
const SEAT_FONT_SIZE = 12;
const LONG_SEAT_FONT_SIZE = 9.5;

type Props = {
  layout: HallLayout;
  offer: SeatOffer;
  priceFilter: number | null;
  camera: Camera;
  viewport: Size;
};

/** What `camera` shows, drawn at its scale. It takes no selection, so selecting never redraws it. */
function HallDrawing({ layout, offer, priceFilter, camera, viewport }: Props): ReactElement {
  const { t } = useTranslation("seatMap");
  const { colors } = useTheme();
  const seatColors = useSeatColors();

  const visibleRegion = getVisibleRegion(camera, viewport);
  const region = expandRegion(
    visibleRegion,
    visibleRegion.width * OVERSCAN_SHARE,
    visibleRegion.height * OVERSCAN_SHARE,
  );
  const paddedRegion = expandRegion(region, SEAT_PITCH);
  const numberedRegion = expandRegion(visibleRegion, SEAT_PITCH);
  const seats = layout.seats.filter((seat) => containsPoint(paddedRegion, seat));
  const numberedSeats =
    camera.scale < MIN_SELECTABLE_SCALE
      ? []
      : seats.filter(
          (seat) =>
            containsPoint(numberedRegion, seat) &&
            !seat.isWheelchairSpace &&
            offer.getStatus(seat) === "free",
        );
  const labels = createHallLabels(layout, { scale: camera.scale, region, stageText: t("stage") });

  return (
    <HallLayer region={region} resolution={camera.scale} backgroundColor={colors.surface}>
      <Path d={drawStage(layout)} fill={colors.surfaceMuted} />
      {labels.map((label) => (
        <MapLabel
          key={`${label.x}:${label.y}:${label.text}`}
          {...label}
          color={colors.textSecondary}
        />
      ))}
      <SeatShapes seats={seats} offer={offer} priceFilter={priceFilter} />
      {numberedSeats.map(({ seatId, label, x, y }) => (
        <MapLabel
          key={seatId}
          testID={`seat-number-${seatId}`}
          x={x}
          y={y}
          text={label}
          fontSize={label.length > 2 ? LONG_SEAT_FONT_SIZE : SEAT_FONT_SIZE}
          color={seatColors.onSeat}
        />
      ))}
    </HallLayer>
  );
}

export default memo(HallDrawing);
