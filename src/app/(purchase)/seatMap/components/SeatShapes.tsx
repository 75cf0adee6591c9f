import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";
import type { HallSeat } from "@/lib/api/generated/types.gen";
import type { SeatOffer } from "@/lib/seats/seatOffer";
import { buildSeatPaths, SEAT_DIAMETER } from "../seatPaths";
import { getPriceColor, useSeatColors } from "../useSeatColors";

const FILTERED_OUT_OPACITY = 0.18;

type Props = { seats: HallSeat[]; offer: SeatOffer; priceFilter: number | null };

/** Free seats are discs, wheelchair spaces squares, held seats dashed rings and sold seats dots. */
export default function SeatShapes({ seats, offer, priceFilter }: Props): ReactElement {
  const seatColors = useSeatColors();
  const paths = buildSeatPaths(seats, offer);

  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={paths.sold} stroke={seatColors.sold} strokeWidth={10} />
      <Path
        d={paths.held}
        fill={seatColors.heldTint}
        stroke={seatColors.held}
        strokeWidth={2.4}
        strokeLinecap="butt"
        strokeDasharray="4.7 3.55"
      />
      {paths.free.map((group) => (
        <G
          key={group.priceKzt}
          testID={`seats-at-${group.priceKzt}`}
          stroke={getPriceColor(seatColors, offer, group.priceKzt)}
          strokeOpacity={
            (priceFilter ?? group.priceKzt) === group.priceKzt ? 1 : FILTERED_OUT_OPACITY
          }
        >
          <Path d={group.seats} strokeWidth={SEAT_DIAMETER} />
          <Path d={group.wheelchairSpaces} strokeWidth={SEAT_DIAMETER - 1} strokeLinecap="square" />
        </G>
      ))}
      <Path d={paths.wheelchairIcons} stroke={seatColors.onSeat} strokeWidth={1.7} />
    </G>
  );
}
