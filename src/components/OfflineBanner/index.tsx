import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Banner from "@/components/Banner";
import { useFontScale } from "@/hooks/useFontScale";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useLanguage } from "@/hooks/useLanguage";
import { formatRecentTime } from "@/lib/formatDate";

type Props = {
  /** The query whose cached data is on screen. Without it the banner only reports being offline. */
  query?: { dataUpdatedAt: number; isError: boolean; refetch: () => unknown };
};

/** Replaces the last space with a no-break space, so that the last word never wraps alone. */
function joinLastTwoWords(text: string): string {
  return text.replace(/ (\S+)$/, "\u00A0$1");
}

/** Renders nothing while the device is online and the data is current. */
export default function OfflineBanner({ query }: Props): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const { isLargeText } = useFontScale();

  const lastUpdated = query?.dataUpdatedAt
    ? joinLastTwoWords(t("lastUpdated", { time: formatRecentTime(query.dataUpdatedAt, language) }))
    : null;

  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon="wifi-off"
        message={[t("offline"), lastUpdated].filter(Boolean).join(isLargeText ? "\n" : " · ")}
      />
    );
  }
  if (query?.isError && lastUpdated) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off"
        message={`${t("refreshFailed")}\n${lastUpdated}`}
        action={{ label: t("retry"), onPress: () => query.refetch() }}
      />
    );
  }
  return null;
}
