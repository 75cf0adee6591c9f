import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Button from "@/components/Button";
import Card from "@/components/Card";
import IconRow from "@/components/IconRow";
import { usePushPermission } from "@/hooks/usePushPermission";

/** Renders only while the viewer has neither allowed nor denied notifications. */
export default function NotificationPermissionPrompt(): ReactElement | null {
  const { t } = useTranslation("notifications");
  const { permission, requestPermission } = usePushPermission();
  if (permission !== "undetermined") return null;

  return (
    <Card>
      <IconRow
        icon="bell"
        iconColor="link"
        text={t("prompt.title")}
        description={t("prompt.message")}
      />
      <Button
        variant="secondary"
        size="compact"
        label={t("prompt.action")}
        onPress={requestPermission}
      />
    </Card>
  );
}
