import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { radii } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

const NOTCH_SIZE = 22;

/** The dashed line across a ticket. It is SVG because iOS draws no dashed border on one side. */
export default function Perforation(): ReactElement {
  const { colors } = useTheme();
  const notchStyle = [
    styles.notch,
    { backgroundColor: colors.background, borderColor: colors.border },
  ];

  return (
    <View aria-hidden style={styles.row}>
      <View style={notchStyle} />
      <View style={styles.line}>
        <Svg width="100%" height={2}>
          <Line
            x2="100%"
            y1={1}
            y2={1}
            stroke={colors.border}
            strokeWidth={2}
            strokeDasharray="6 5"
          />
        </Svg>
      </View>
      <View style={notchStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 4, marginHorizontal: -NOTCH_SIZE / 2 },
  notch: { width: NOTCH_SIZE, height: NOTCH_SIZE, borderWidth: 1, borderRadius: radii.pill },
  line: { flex: 1 },
});
