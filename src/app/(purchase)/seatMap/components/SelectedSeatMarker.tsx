import { memo, type ReactElement } from "react";
import { Path, Rect } from "react-native-svg";
import { useTheme } from "@/hooks/useTheme";
import type { HallSeat } from "@/lib/api/generated/types.gen";
import HallLayer from "./HallLayer";

const RADIUS = 15.5;
const MIN_RADIUS_PT = 6;

type Props = { seat: HallSeat; scale: number };

/** Has a layer of its own, so a selection change repaints a few pixels and not the hall. */
function SelectedSeatMarker({ seat, scale }: Props): ReactElement {
  const { colors } = useTheme();
  const { x, y, isWheelchairSpace } = seat;
  const radius = Math.max(RADIUS, MIN_RADIUS_PT / scale);
  const unit = radius / 8;

  return (
    <HallLayer
      region={{ x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius }}
      resolution={scale}
    >
      <Rect
        x={x - 7.5 * unit}
        y={y - 7.5 * unit}
        width={15 * unit}
        height={15 * unit}
        rx={(isWheelchairSpace ? 2 : 7.5) * unit}
        fill={colors.text}
        stroke={colors.surface}
        strokeWidth={0.8 * unit}
      />
      <Path
        d={`M${x - 3.2 * unit} ${y}l${2.2 * unit} ${2.4 * unit} ${4.2 * unit} ${-4.6 * unit}`}
        fill="none"
        stroke={colors.surface}
        strokeWidth={1.5 * unit}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </HallLayer>
  );
}

export default memo(SelectedSeatMarker);
