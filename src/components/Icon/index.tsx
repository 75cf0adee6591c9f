import Feather from "@expo/vector-icons/Feather";
import type { ReactElement } from "react";
import type { ColorName } from "@/constants/colors";
import { useTheme } from "@/hooks/useTheme";

export type IconName = keyof typeof Feather.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorName };

/** Decorative: hidden from screen readers, so the parent supplies the label. */
export default function Icon({ name, size = 20, color = "text" }: Props): ReactElement {
  const { colors } = useTheme();
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}
