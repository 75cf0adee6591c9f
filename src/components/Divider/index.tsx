import type { ReactElement } from "react";
import { View } from "react-native";
import { useTheme } from "@/hooks/useTheme";

export default function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}
