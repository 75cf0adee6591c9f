import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Text from "@/components/Text";
import { spacing } from "@/constants/layout";

type Props = { title: string; action?: ReactNode; children: ReactNode };

export default function Section({ title, action, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text variant="section" role="heading" style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  header: { flexDirection: "row", alignItems: "center", paddingLeft: spacing.xs },
  title: { flex: 1, minWidth: 0 },
});
