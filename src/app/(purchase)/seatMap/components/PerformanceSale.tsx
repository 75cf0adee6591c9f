import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useLayoutEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Button from "@/components/Button";
import EmptyState from "@/components/EmptyState";
import HeaderTitle from "@/components/HeaderTitle";
import type { IconName } from "@/components/Icon";
import OfflineBanner from "@/components/OfflineBanner";
import Screen from "@/components/Screen";
import SeatAlertButton from "@/components/SeatAlertButton";
import StickyAction from "@/components/StickyAction";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import { useLanguage } from "@/hooks/useLanguage";
import { useNow } from "@/hooks/useNow";
import { useShow } from "@/lib/api/catalog";
import { combineQueries } from "@/lib/api/combineQueries";
import type { Performance } from "@/lib/api/generated/types.gen";
import { useHall, useSeatStates } from "@/lib/api/seats";
import { capitalize } from "@/lib/capitalize";
import { formatVenueDate } from "@/lib/formatDate";
import { getSalesState, type SalesState } from "@/lib/performances";
import SeatMapQueryContent from "./SeatMapQueryContent";
import SeatPicker from "./SeatPicker";

const SALES_STATE_INTERVAL_MS = 5000;

const stateIcons: Record<Exclude<SalesState, "onSale"> | "closed", IconName> = {
  notOpen: "clock",
  closed: "lock",
  cancelled: "slash",
  soldOut: "users",
};

type Props = { performance: Performance };

/** The seat picker while tickets are on sale, else the reason why they are not. */
export default function PerformanceSale({ performance }: Props): ReactElement {
  const { t } = useTranslation("seatMap");
  const language = useLanguage();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const now = useNow(SALES_STATE_INTERVAL_MS);
  const hasStarted = performance.status !== "cancelled" && now >= Date.parse(performance.startsAt);
  const salesState = hasStarted ? "closed" : getSalesState(performance, now);
  const title = useShow(performance.showId).data?.title;
  const startTime = capitalize(formatVenueDate(performance.startsAt, language));
  const subtitle = useIsNarrowScreen() ? startTime : `${startTime} · ${performance.hallName}`;
  const hall = useHall(performance.hallId);
  const seatStates = useSeatStates(performance.id, isFocused && salesState === "onSale");

  useLayoutEffect(() => {
    if (title)
      navigation.setOptions({
        headerTitle: () => <HeaderTitle title={title} subtitle={subtitle} />,
      });
  }, [navigation, title, subtitle]);

  if (salesState !== "onSale") {
    const date = formatVenueDate(performance.salesOpenAt, language);
    const footer = (
      <StickyAction>
        {salesState === "soldOut" && (
          <SeatAlertButton performanceId={performance.id} size="regular" />
        )}
        <Button
          label={t("sale.otherDates")}
          onPress={() => navigation.navigate("Show", { showId: performance.showId }, { pop: true })}
        />
      </StickyAction>
    );
    return (
      <Screen footer={footer}>
        <EmptyState
          icon={stateIcons[salesState]}
          title={t(`sale.${salesState}.title`)}
          message={t(`sale.${salesState}.message`, { date })}
        />
      </Screen>
    );
  }

  return (
    <SeatMapQueryContent query={combineQueries({ hall, seatStates })}>
      {(data) => (
        <SeatPicker
          {...data}
          performance={performance}
          banner={<OfflineBanner query={seatStates} />}
        />
      )}
    </SeatMapQueryContent>
  );
}
