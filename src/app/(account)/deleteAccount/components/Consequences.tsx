import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Card from "@/components/Card";
import IconRow from "@/components/IconRow";
import Text from "@/components/Text";

const CONSEQUENCES = [
  { name: "profile", icon: "user-x" },
  { name: "posts", icon: "message-circle" },
  { name: "orders", icon: "file-text" },
] as const;

export default function Consequences(): ReactElement {
  const { t } = useTranslation("settings");
  return (
    <Card>
      <Text variant="section" role="heading">
        {t("deletion.title")}
      </Text>
      {CONSEQUENCES.map(({ name, icon }) => (
        <IconRow
          key={name}
          icon={icon}
          iconColor="danger"
          text={t(`deletion.consequences.${name}.title`)}
          description={t(`deletion.consequences.${name}.description`)}
        />
      ))}
    </Card>
  );
}
