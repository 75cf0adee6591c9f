import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "@/components/EmptyState";
import type { IconName } from "@/components/Icon";

type Props = { title: string; message: string; icon?: IconName };

export default function SignedOutState({ title, message, icon = "user" }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={icon}
      title={title}
      message={message}
      action={{ label: t("signIn"), onPress: () => navigation.navigate("SignIn") }}
    />
  );
}
