import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import TabScreen from "@/components/TabScreen";

export default function TicketsPage(): ReactElement {
  const { t } = useTranslation();
  return <TabScreen title={t("screens.Tickets")}>{null}</TabScreen>;
}
