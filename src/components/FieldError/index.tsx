import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import LineIcon from "@/components/LineIcon";
import Text from "@/components/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";

type Props = { message: string };

export default function FieldError({ message }: Props): ReactElement {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.row}>
      <LineIcon name="alert-circle" size={16} color="danger" />
      <Text color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6, flexShrink: 1 },
  message: { flexShrink: 1 },
});
