import { Gesture, type SimultaneousGesture } from "react-native-gesture-handler";
import { useSharedValue, withDecay } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Point, Size } from "@/lib/seats/geometry";
import {
  createCamera,
  createCenteredCamera,
  createFitCamera,
  DOUBLE_TAP_INTERVAL_MS,
  getOffsetRange,
  MIN_SELECTABLE_SCALE,
  TAP_ZOOM_SCALE,
  toHallPoint,
} from "./camera";
import type { CameraControl } from "./useCamera";

const MAX_TAP_MOVEMENT = 12;
const PAN_DECELERATION = 0.992;

type Options = {
  hall: Size;
  viewport: Size;
  control: CameraControl;
  /** Called on the JavaScript thread, in hall units. */
  onTapHall: (point: Point) => void;
};

type Tap = Point & { time: number; zoomsIn: boolean };

function createTap({ x, y }: Point, scale: number): Tap {
  "worklet";
  return { x, y, time: Date.now(), zoomsIn: scale < MIN_SELECTABLE_SCALE };
}

function isSecondTap(previous: Tap, tap: Tap): boolean {
  "worklet";
  return (
    tap.time - previous.time < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(tap.x - previous.x, tap.y - previous.y) < MAX_TAP_MOVEMENT
  );
}

/** Pinch, pan, tap and double tap, all handled on the UI thread. */
export function useMapGesture({
  hall,
  viewport,
  control,
  onTapHall,
}: Options): SimultaneousGesture {
  const { x, y, scale, getCamera, setCamera, animateCamera, reportRest } = control;
  const previousTap = useSharedValue<Tap>({ x: 0, y: 0, time: 0, zoomsIn: false });

  function moveCamera(from: Point, to: Point, nextScale: number): void {
    "worklet";
    const hallPoint = toHallPoint(getCamera(), from);
    setCamera(createCamera(hall, viewport, { hallPoint, viewportPoint: to, scale: nextScale }));
  }

  // A separate double-tap recognizer would delay every selection by its interval.
  function handleTap(point: Point): void {
    "worklet";
    const previous = previousTap.get();
    const tap = createTap(point, scale.get());
    const isDoubleTap = isSecondTap(previous, tap);
    if (isDoubleTap && previous.zoomsIn) return;

    const hallPoint = toHallPoint(getCamera(), point);
    previousTap.set(tap);
    if (tap.zoomsIn)
      return animateCamera(createCenteredCamera(hall, viewport, hallPoint, TAP_ZOOM_SCALE));

    // The second tap of a double tap toggles the seat back.
    scheduleOnRN(onTapHall, hallPoint);
    if (isDoubleTap) animateCamera(createFitCamera(hall, viewport));
  }

  const pinch = Gesture.Pinch()
    .withTestId("seat-map-pinch")
    .onChange(({ focalX, focalY, scaleChange }) => {
      const focalPoint = { x: focalX, y: focalY };
      moveCamera(focalPoint, focalPoint, scale.get() * scaleChange);
    })
    .onEnd(() => reportRest());

  const pan = Gesture.Pan()
    .averageTouches(true)
    .minDistance(MAX_TAP_MOVEMENT)
    .onChange(({ changeX, changeY }) =>
      moveCamera({ x: 0, y: 0 }, { x: changeX, y: changeY }, scale.get()),
    )
    .onEnd(({ velocityX, velocityY }) => {
      const clampX = getOffsetRange(hall.width * scale.get(), viewport.width);
      const clampY = getOffsetRange(hall.height * scale.get(), viewport.height);
      const handleDecayEnd = (isFinished?: boolean): void => {
        "worklet";
        if (isFinished) reportRest();
      };
      x.set(
        withDecay(
          { velocity: velocityX, clamp: clampX, deceleration: PAN_DECELERATION },
          handleDecayEnd,
        ),
      );
      y.set(
        withDecay(
          { velocity: velocityY, clamp: clampY, deceleration: PAN_DECELERATION },
          handleDecayEnd,
        ),
      );
    });

  const tapGesture = Gesture.Tap()
    .withTestId("seat-map-tap")
    .maxDistance(MAX_TAP_MOVEMENT)
    .onEnd((event, isSuccessful) => {
      if (isSuccessful) handleTap({ x: event.x, y: event.y });
    });

  return Gesture.Simultaneous(pinch, pan, tapGesture);
}
