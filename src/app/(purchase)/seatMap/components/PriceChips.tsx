import type { ReactElement } from "react";
import Chip from "@/components/Chip";
import { formatKzt } from "@/lib/formatNumber";
import type { SeatOffer } from "@/lib/seats/seatOffer";
import { getPriceColor, useSeatColors } from "../useSeatColors";

type Props = {
  offer: SeatOffer;
  value: number | null;
  onChange: (priceKzt: number | null) => void;
};

/** Pressing the selected chip clears the filter. */
export default function PriceChips({ offer, value, onChange }: Props): ReactElement {
  const seatColors = useSeatColors();
  return (
    <>
      {offer.prices.map((priceKzt) => (
        <Chip
          key={priceKzt}
          size="compact"
          label={formatKzt(priceKzt)}
          dotColor={getPriceColor(seatColors, offer, priceKzt)}
          isSelected={priceKzt === value}
          onPress={() => onChange(priceKzt === value ? null : priceKzt)}
        />
      ))}
    </>
  );
}
