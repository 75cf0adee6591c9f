import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import BottomSheet from "@/components/BottomSheet";
import LegalLinks from "@/components/LegalLinks";
import LineIcon from "@/components/LineIcon";
import Text from "@/components/Text";
import { spacing } from "@/constants/layout";

const RULES = [
  { name: "topic", icon: "message-circle" },
  { name: "respect", icon: "heart" },
  { name: "noLinks", icon: "slash" },
  { name: "moderation", icon: "shield" },
  { name: "privacy", icon: "eye-off" },
] as const;

type Props = {
  isVisible: boolean;
  onClose: () => void;
  /** The action under the rules. */
  children?: ReactNode;
};

export default function RulesSheet({ isVisible, onClose, children }: Props): ReactElement {
  const { t } = useTranslation("discussion");
  return (
    <BottomSheet isVisible={isVisible} title={t("rules.title")} onClose={onClose}>
      {RULES.map(({ name, icon }) => (
        <View key={name} style={styles.rule}>
          <LineIcon name={icon} size={20} color="link" />
          <Text style={styles.text}>{t(`rules.${name}`)}</Text>
        </View>
      ))}
      <LegalLinks />
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  rule: { flexDirection: "row", gap: spacing.md },
  text: { flex: 1 },
});
