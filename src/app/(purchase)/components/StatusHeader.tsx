import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import Icon, { type IconName } from "@/components/Icon";
import Text from "@/components/Text";
import { toneColors, type Tone } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

type Props = {
  tone: Tone;
  /** Without an icon, a spinner shows. */
  icon?: IconName;
  title: string;
  message?: string;
};

/** The status of a payment or a ticket, in the colours of its tone. */
export default function StatusHeader({ tone, icon, title, message }: Props): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];

  return (
    <View style={styles.header}>
      <View style={[styles.halo, { backgroundColor: colors[background] }]}>
        {icon ? (
          <View style={[styles.disc, { backgroundColor: colors[foreground] }]}>
            <Icon name={icon} size={32} color="surface" />
          </View>
        ) : (
          <ActivityIndicator size="large" color={colors[foreground]} aria-hidden />
        )}
      </View>
      <Text variant="heading" role="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const circle = {
  borderRadius: radii.pill,
  alignItems: "center",
  justifyContent: "center",
} as const;

const styles = StyleSheet.create({
  header: { alignItems: "center", gap: spacing.sm, padding: spacing.sm },
  halo: { ...circle, width: 88, height: 88, marginBottom: spacing.xs },
  disc: { ...circle, width: 62, height: 62 },
});
