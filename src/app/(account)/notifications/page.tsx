import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Screen from "@/components/Screen";
import Text from "@/components/Text";

export default function NotificationsPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <Text variant="title">{t("screens.Notifications")}</Text>
    </Screen>
  );
}
