import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Banner from "@/components/Banner";
import Button from "@/components/Button";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { HallSeat } from "@/lib/api/generated/types.gen";
import type { SeatOffer } from "@/lib/seats/seatOffer";
import SeatPrices from "../../components/SeatPrices";

type Props = { seats: HallSeat[]; offer: SeatOffer; onAccept: () => void; onReject: () => void };

/** The closest seats when none are adjacent. It replaces the form, so that it fits a small phone. */
export default function SplitSuggestion({ seats, offer, onAccept, onReject }: Props): ReactElement {
  const { t } = useTranslation(["seatMap", "checkout"]);
  const message = t("best.split");
  useAnnouncement(message);
  const pricedSeats = seats.map((seat) => ({ ...seat, priceKzt: offer.getPrice(seat) }));
  const totalKzt = pricedSeats.reduce((sum, seat) => sum + seat.priceKzt, 0);

  return (
    <>
      <Banner tone="warning" icon="users" message={message} />
      <SeatPrices seats={pricedSeats} totalLabel={t("checkout:total")} totalKzt={totalKzt} />
      <Button label={t("best.chooseSplit")} onPress={onAccept} />
      <Button variant="secondary" label={t("best.changeSearch")} onPress={onReject} />
    </>
  );
}
