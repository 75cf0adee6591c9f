import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Button from "@/components/Button";
import Icon, { type IconName } from "@/components/Icon";
import Text from "@/components/Text";
import { radii, spacing } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

type Action = { label: string; onPress: () => void; isBusy?: boolean };

type Props = {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
  secondaryAction?: Action;
};

export default function EmptyState({
  icon,
  title,
  message,
  action,
  secondaryAction,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <LinearGradient
        colors={[colors.brandLight, colors.brand]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.circle}
      >
        <Icon name={icon} size={40} color="onBrand" />
      </LinearGradient>
      <Text variant="heading" role="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} variant="link" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  circle: {
    width: 96,
    height: 96,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.md,
  },
  action: { minWidth: 160, maxWidth: "100%", marginTop: spacing.md },
});
