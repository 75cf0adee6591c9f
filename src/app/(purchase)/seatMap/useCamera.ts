import { useCallback, useState } from "react";
import { useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Camera } from "./camera";

const MOVE_TIMING = { duration: 260 };

export type CameraControl = {
  x: SharedValue<number>;
  y: SharedValue<number>;
  scale: SharedValue<number>;
  /** Where the camera last came to rest, or is animating to. React renders from this one. */
  restingCamera: Camera;
  getCamera: () => Camera;
  setCamera: (camera: Camera) => void;
  animateCamera: (camera: Camera) => void;
  reportRest: () => void;
};

/** The live camera is in shared values, and every returned function is a worklet. */
export function useCamera(initialCamera: Camera): CameraControl {
  const x = useSharedValue(initialCamera.x);
  const y = useSharedValue(initialCamera.y);
  const scale = useSharedValue(initialCamera.scale);
  const [restingCamera, setRestingCamera] = useState(initialCamera);

  function getCamera(): Camera {
    "worklet";
    return { x: x.get(), y: y.get(), scale: scale.get() };
  }

  function setCamera(camera: Camera): void {
    "worklet";
    x.set(camera.x);
    y.set(camera.y);
    scale.set(camera.scale);
  }

  function reportRest(): void {
    "worklet";
    scheduleOnRN(setRestingCamera, getCamera());
  }

  const animateCamera = useCallback(
    (camera: Camera) => {
      "worklet";
      x.set(withTiming(camera.x, MOVE_TIMING));
      y.set(withTiming(camera.y, MOVE_TIMING));
      scale.set(withTiming(camera.scale, MOVE_TIMING));
      scheduleOnRN(setRestingCamera, camera);
    },
    [x, y, scale],
  );

  return { x, y, scale, restingCamera, getCamera, setCamera, animateCamera, reportRest };
}
