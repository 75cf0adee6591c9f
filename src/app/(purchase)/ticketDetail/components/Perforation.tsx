import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { radii, spacing } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

const NOTCH_SIZE = 22;

type Props = {
  /** Shown in the middle of the line. */
  children?: ReactNode;
};

/** The dashed line across a ticket. It is SVG because iOS draws no dashed border on one side. */
export default function Perforation({ children }: Props): ReactElement {
  const { colors } = useTheme();
  const notch = (
    <View
      style={[styles.notch, { backgroundColor: colors.background, borderColor: colors.border }]}
    />
  );
  const line = (
    <View aria-hidden style={styles.line}>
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
  );

  return (
    <View style={styles.row}>
      {notch}
      {line}
      {children ? (
        <>
          {children}
          {line}
        </>
      ) : null}
      {notch}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    marginHorizontal: -NOTCH_SIZE / 2,
  },
  notch: { width: NOTCH_SIZE, height: NOTCH_SIZE, borderWidth: 1, borderRadius: radii.pill },
  line: { flex: 1 },
});
