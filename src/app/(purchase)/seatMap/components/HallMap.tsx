import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Size } from "@/lib/seats/geometry";
import HallCanvas, { type HallCanvasProps } from "./HallCanvas";

/** Measures the viewport first, so the hall is drawn once, already fitted. */
export default function HallMap(props: HallCanvasProps): ReactElement {
  const [viewport, setViewport] = useState<Size | null>(null);

  function updateViewport({ width, height }: Size): void {
    // A screen under another one can be laid out with no size.
    if (width === 0 || height === 0) return;
    if (width !== viewport?.width || height !== viewport.height) setViewport({ width, height });
  }

  return (
    <View
      testID="hall-viewport"
      style={styles.viewport}
      onLayout={(event) => updateViewport(event.nativeEvent.layout)}
    >
      {viewport && <HallCanvas {...props} viewport={viewport} />}
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: "hidden" } });
