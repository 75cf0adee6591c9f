import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Button from "@/components/Button";
import StickyAction from "@/components/StickyAction";
import Text from "@/components/Text";
import { useFontScale } from "@/hooks/useFontScale";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useLanguage } from "@/hooks/useLanguage";
import type { Performance } from "@/lib/api/generated/types.gen";
import { capitalize } from "@/lib/capitalize";
import { formatVenueDate } from "@/lib/formatDate";
import { formatKzt } from "@/lib/formatNumber";
import { getLowestPrice } from "@/lib/performances";

type Props = { performance: Performance; cityName: string | undefined };

/** Names its performance, because a show has several and this one may be in another city. */
export default function BuyBar({ performance, cityName }: Props): ReactElement {
  const { t } = useTranslation(["show", "common"]);
  const language = useLanguage();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { isLargeText } = useFontScale();
  const label = t("chooseSeats", { price: formatKzt(getLowestPrice([performance]) ?? 0) });
  const date = capitalize(formatVenueDate(performance.startsAt, language));

  return (
    <StickyAction>
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
      >
        {isOnline ? [date, cityName].filter(Boolean).join(" · ") : t("common:offline")}
      </Text>
      <Button
        label={isLargeText ? label.replace(" · ", "\n") : label}
        accessibilityLabel={label}
        isDisabled={!isOnline}
        onPress={() => navigation.navigate("SeatMap", { performanceId: performance.id })}
      />
    </StickyAction>
  );
}
