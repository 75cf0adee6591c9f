import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Icon, { type IconName } from "@/components/Icon";
import { radii } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

type Props = { icon: IconName; size: number; isMuted?: boolean };

/** An icon on a gold disc, or on a grey one when `isMuted`. */
export default function Medallion({ icon, size, isMuted = false }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={
        isMuted ? [colors.surfaceMuted, colors.surfaceMuted] : [colors.brandLight, colors.brand]
      }
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.disc, { width: size, height: size }]}
    >
      <Icon name={icon} size={size * 0.44} color={isMuted ? "textSecondary" : "onBrand"} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radii.pill, alignItems: "center", justifyContent: "center" },
});
