import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Button from "@/components/Button";
import type { IconName } from "@/components/Icon";
import Medallion from "@/components/Medallion";
import Text from "@/components/Text";
import { spacing } from "@/constants/layout";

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
  return (
    <View style={styles.container}>
      <View style={styles.medallion}>
        <Medallion icon={icon} size={96} />
      </View>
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
  medallion: { marginBottom: spacing.md },
  action: { minWidth: 160, maxWidth: "100%", marginTop: spacing.md },
});
