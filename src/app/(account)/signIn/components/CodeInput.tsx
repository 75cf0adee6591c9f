import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View, type ViewStyle } from "react-native";
import Text from "@/components/Text";
import { radii, spacing } from "@/constants/layout";
import { fonts } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";
import { CODE_LENGTH } from "../signInInput";

type Props = { value: string; hasError: boolean; onChangeText: (input: string) => void };

/** One invisible input over six boxes, so paste, autofill and screen readers see a single field. */
export default function CodeInput({ value, hasError, onChangeText }: Props): ReactElement {
  const { t } = useTranslation("signIn");
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function getBoxColors(index: number): ViewStyle {
    if (hasError) return { backgroundColor: colors.surface, borderColor: colors.danger };
    return isFocused && index === value.length
      ? { backgroundColor: colors.linkTint, borderColor: colors.link }
      : { backgroundColor: colors.surface, borderColor: colors.borderStrong };
  }

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View key={index} style={[styles.box, getBoxColors(index)]}>
            <Text variant="title" maxFontSizeMultiplier={1.3} style={styles.digit}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t("codeLabel")}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        selectionColor="transparent"
        caretHidden
        autoFocus
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: "row", gap: spacing.sm },
  box: {
    flex: 1,
    height: 60,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderRadius: radii.md,
  },
  digit: { fontFamily: fonts.bold, fontSize: 24 },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { position: "absolute", inset: 0, opacity: 0.02, color: "transparent", fontSize: 1 },
});
