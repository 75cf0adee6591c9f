import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import Animated, { SlideInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import IconButton from "@/components/IconButton";
import KeyboardAvoider from "@/components/KeyboardAvoider";
import Text from "@/components/Text";
import { radii, spacing } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

type Props = { isVisible: boolean; title: string; onClose: () => void; children: ReactNode };

/** Closes on the Android back button, the VoiceOver escape gesture and a backdrop tap. */
export default function BottomSheet({ isVisible, title, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoider style={[styles.container, { backgroundColor: colors.backdrop }]}>
        <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          entering={SlideInDown.duration(220)}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <Text variant="heading" role="heading" maxFontSizeMultiplier={1.6} style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="x"
              color="textSecondary"
              accessibilityLabel={t("close")}
              onPress={onClose}
            />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: "flex-end" },
  sheet: { maxHeight: "88%", borderTopLeftRadius: radii.xl, borderTopRightRadius: radii.xl },
  header: {
    flexDirection: "row",
    alignItems: "flex-start",
    paddingTop: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  title: { flex: 1, paddingVertical: 9 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
