import { useEffect, useEffectEvent, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import IconButton from "@/components/IconButton";
import { radii, spacing } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import type { HallSeat } from "@/lib/api/generated/types.gen";
import {
  expandRegion,
  getBoundingRegion,
  getCenter,
  type Point,
  type Size,
} from "@/lib/seats/geometry";
import { findSeatAt, SEAT_PITCH, type HallLayout } from "@/lib/seats/hallLayout";
import type { SeatOffer } from "@/lib/seats/seatOffer";
import {
  createCenteredCamera,
  createFitCamera,
  getFitScale,
  MIN_SELECTABLE_SCALE,
} from "../camera";
import { useCamera } from "../useCamera";
import { useMapGesture } from "../useMapGesture";
import HallDrawing from "./HallDrawing";
import SelectedSeatMarker from "./SelectedSeatMarker";

const MIN_ZOOM_RATIO = 1.05;

export type HallCanvasProps = {
  layout: HallLayout;
  offer: SeatOffer;
  priceFilter: number | null;
  selectedSeats: HallSeat[];
  /** The camera moves to these seats whenever the array changes. */
  focusedSeats: HallSeat[] | null;
  onPressSeat: (seat: HallSeat) => void;
  onOpenList: () => void;
};

/**
 * Gestures only transform what is already drawn. The whole hall is always there, at low resolution;
 * when the camera rests, the visible part is drawn over it, sharp.
 */
export default function HallCanvas({
  layout,
  offer,
  priceFilter,
  selectedSeats,
  focusedSeats,
  onPressSeat,
  onOpenList,
  viewport,
}: HallCanvasProps & { viewport: Size }): ReactElement {
  const { t } = useTranslation("seatMap");
  const { colors } = useTheme();
  // Worklets copy what they capture to the UI thread, so they get the size without the seats.
  const hall = useMemo(() => ({ width: layout.width, height: layout.height }), [layout]);
  const fitCamera = useMemo(() => createFitCamera(hall, viewport), [hall, viewport]);
  const control = useCamera(fitCamera);
  const { x, y, scale, restingCamera, animateCamera } = control;
  const isZoomed = restingCamera.scale > fitCamera.scale * MIN_ZOOM_RATIO;

  function handleTapHall(point: Point): void {
    const seat = findSeatAt(layout, point);
    if (seat) onPressSeat(seat);
  }

  const gesture = useMapGesture({ hall, viewport, control, onTapHall: handleTapHall });
  const cameraStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  // A banner resizes the viewport; a viewer who is choosing seats keeps their position.
  const refitHall = useEffectEvent(() => {
    if (restingCamera !== fitCamera && restingCamera.scale < MIN_SELECTABLE_SCALE)
      animateCamera(fitCamera);
  });
  useEffect(() => refitHall(), [fitCamera]);

  const focusSeats = useEffectEvent((seats: HallSeat[]) => {
    const region = expandRegion(getBoundingRegion(seats), 2 * SEAT_PITCH);
    animateCamera(
      createCenteredCamera(hall, viewport, getCenter(region), getFitScale(region, viewport)),
    );
  });
  useEffect(() => {
    if (focusedSeats) focusSeats(focusedSeats);
  }, [focusedSeats]);

  const drawingProps = { layout, offer, priceFilter, viewport };

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          role="img"
          aria-label={t("mapLabel")}
          accessibilityActions={[{ name: "activate" }]}
          onAccessibilityAction={onOpenList}
          style={StyleSheet.absoluteFill}
        >
          <Animated.View aria-hidden testID="hall" style={[styles.hall, hall, cameraStyle]}>
            <HallDrawing {...drawingProps} camera={fitCamera} />
            {isZoomed && <HallDrawing {...drawingProps} camera={restingCamera} />}
            {selectedSeats.map((seat) => (
              <SelectedSeatMarker key={seat.seatId} seat={seat} scale={restingCamera.scale} />
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      {isZoomed && (
        <View style={[styles.fitButton, { borderColor: colors.borderStrong }]}>
          <IconButton
            icon="minimize-2"
            variant="surface"
            accessibilityLabel={t("showWholeHall")}
            onPress={() => animateCamera(fitCamera)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hall: {
    position: "absolute",
    top: 0,
    left: 0,
    transformOrigin: "left top",
    pointerEvents: "none",
  },
  fitButton: {
    position: "absolute",
    top: spacing.sm,
    right: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.pill,
    boxShadow: "0 2px 12px rgba(15, 23, 42, 0.25)",
  },
});
