import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import type { Region } from "@/lib/seats/geometry";

type Props = {
  region: Region;
  /** Points per hall unit: the layer is sharp when the camera has this scale. */
  resolution: number;
  backgroundColor?: string;
  children: ReactNode;
};

/**
 * An SVG of one region, placed in a parent that is laid out in hall units. react-native-svg
 * rasterises at the view's layout size, so `region` times `resolution` must stay near the screen's
 * size: Android refuses to draw a bitmap over 100 MB.
 */
export default function HallLayer({
  region,
  resolution,
  backgroundColor,
  children,
}: Props): ReactElement {
  const width = Math.ceil(region.width * resolution);
  const height = Math.ceil(region.height * resolution);
  const transform = [{ translateX: region.x }, { translateY: region.y }, { scale: 1 / resolution }];

  return (
    <View style={[styles.layer, { width, height, transform, backgroundColor }]}>
      <Svg
        width={width}
        height={height}
        viewBox={`${region.x} ${region.y} ${width / resolution} ${height / resolution}`}
      >
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", top: 0, left: 0, transformOrigin: "left top" },
});
