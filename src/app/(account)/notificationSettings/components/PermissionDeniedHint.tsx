import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import Button from "@/components/Button";
import Card from "@/components/Card";
import IconRow from "@/components/IconRow";
import { usePushPermission } from "@/hooks/usePushPermission";
import { useTheme } from "@/hooks/useTheme";

export default function PermissionDeniedHint(): ReactElement | null {
  const { t } = useTranslation("notifications");
  const { colors } = useTheme();
  const { permission } = usePushPermission();
  if (permission !== "denied") return null;

  return (
    <Card style={{ backgroundColor: colors.brandTint }}>
      <IconRow
        icon="bell-off"
        iconColor="price"
        text={t("denied.title")}
        description={t("denied.message")}
      />
      <Button
        size="compact"
        label={t("denied.action")}
        onPress={() => void Linking.openSettings()}
      />
    </Card>
  );
}
