import type { ReactElement, ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

type Props = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** Shrinks above the keyboard. An edge-to-edge Android window does not resize by itself. */
export default function KeyboardAvoider({ children, style }: Props): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={[styles.container, style]}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
