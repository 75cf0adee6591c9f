import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Icon from "@/components/Icon";
import Text from "@/components/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";

type Props = { message: string };

export default function FieldError({ message }: Props): ReactElement {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.row}>
      <View style={styles.icon}>
        <Icon name="alert-circle" size={16} color="danger" />
      </View>
      <Text color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6, flexShrink: 1 },
  icon: { paddingTop: 2 },
  message: { flexShrink: 1 },
});
