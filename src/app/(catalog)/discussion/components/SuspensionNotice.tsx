import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Banner from "@/components/Banner";
import Button from "@/components/Button";
import StickyAction from "@/components/StickyAction";

/** Replaces the composer for a viewer whose posting is suspended. */
export default function SuspensionNotice(): ReactElement {
  const { t } = useTranslation("discussion");
  const navigation = useNavigation();

  return (
    <StickyAction>
      <Banner tone="warning" icon="slash" message={t("suspended")} />
      <Button
        variant="link"
        label={t("contactSupport")}
        onPress={() => navigation.navigate("NewSupportThread")}
      />
    </StickyAction>
  );
}
