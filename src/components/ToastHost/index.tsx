import { useEffect, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeInUp, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Icon from "@/components/Icon";
import Text from "@/components/Text";
import { radii, spacing } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTheme } from "@/hooks/useTheme";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { hideToast } from "@/store/toastSlice";

const TOAST_DURATION_MS = 4000;
const HEADER_HEIGHT = 56;

/** Shows the message of `useToast` under the header, clear of the keyboard and sticky actions. */
export default function ToastHost(): ReactElement | null {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const toast = useAppSelector((state) => state.toast.current);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => dispatch(hideToast()), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, dispatch]);

  if (!toast) return null;

  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOut}
      style={[styles.toast, { top: insets.top + HEADER_HEIGHT, backgroundColor: colors.text }]}
    >
      <Icon
        name={toast.tone === "error" ? "alert-circle" : "check-circle"}
        size={18}
        color="background"
      />
      <Text role="alert" variant="bodyStrong" color="background" style={styles.message}>
        {toast.message}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.lg,
    pointerEvents: "none",
  },
  message: { flex: 1 },
});
