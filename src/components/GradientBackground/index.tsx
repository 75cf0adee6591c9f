import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "@/hooks/useTheme";

export default function GradientBackground(): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient colors={[colors.gradientStart, colors.background]} style={styles.gradient} />
  );
}

const styles = StyleSheet.create({
  gradient: { position: "absolute", top: 0, left: 0, right: 0, height: 340, pointerEvents: "none" },
});
