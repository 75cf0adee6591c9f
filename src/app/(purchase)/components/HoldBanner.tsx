import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Banner from "@/components/Banner";
import { formatCountdown } from "@/lib/formatDate";

type Props = { secondsLeft: number };

export default function HoldBanner({ secondsLeft }: Props): ReactElement {
  const { t } = useTranslation("checkout");
  if (secondsLeft === 0) return <Banner tone="error" icon="clock" message={t("holdEnded")} />;
  return (
    <Banner
      tone="warning"
      icon="clock"
      message={t("heldFor")}
      value={formatCountdown(secondsLeft)}
    />
  );
}
