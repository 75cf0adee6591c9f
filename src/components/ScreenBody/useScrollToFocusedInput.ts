import { useRef, type RefObject } from "react";
import {
  Platform,
  TextInput,
  type LayoutChangeEvent,
  type ScrollView,
  type View,
} from "react-native";

/** Leaves room for the field's hint or error. */
const INPUT_MARGIN = 32;

type ScrollProps = {
  ref: RefObject<ScrollView | null>;
  innerViewRef: RefObject<View>;
  onLayout: (event: LayoutChangeEvent) => void;
};

/** When the keyboard shrinks a scroll view, Android scrolls to its focused input and iOS does not. */
export function useScrollToFocusedInput(): ScrollProps | undefined {
  const ref = useRef<ScrollView>(null);
  // React Native's type for `innerViewRef` omits null.
  const innerViewRef = useRef<View>(null) as RefObject<View>;

  function scrollToFocusedInput(event: LayoutChangeEvent): void {
    const visibleHeight = event.nativeEvent.layout.height;
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(innerViewRef.current, (_left, top, _width, height) => {
      const offset = top + height + INPUT_MARGIN - visibleHeight;
      if (offset > 0) ref.current?.scrollTo({ y: Math.min(offset, top), animated: false });
    });
  }

  return Platform.OS === "ios" ? { ref, innerViewRef, onLayout: scrollToFocusedInput } : undefined;
}
