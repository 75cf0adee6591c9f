import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, TextInput, View } from "react-native";
import DraftGuard from "@/components/DraftGuard";
import FieldFooter from "@/components/FieldFooter";
import Icon from "@/components/Icon";
import StickyAction from "@/components/StickyAction";
import Touchable from "@/components/Touchable";
import { MIN_TOUCH_SIZE, radii, spacing } from "@/constants/layout";
import { fonts, MAX_FONT_SCALE } from "@/constants/typography";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useTheme } from "@/hooks/useTheme";
import { getMessageLength } from "@/lib/messageLength";

type Props = {
  label: string;
  placeholder: string;
  text: string;
  maxLength: number;
  onChangeText: (text: string) => void;
  onSend: () => void;
  isSending: boolean;
  isSendDisabled?: boolean;
  hint?: string;
  error?: string;
};

/** A message input with a counter and a Send button; pass it as the `footer` of `Screen`. */
export default function Composer({
  label,
  placeholder,
  text,
  maxLength,
  onChangeText,
  onSend,
  isSending,
  isSendDisabled = false,
  hint,
  error,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isFocused, setIsFocused] = useState(false);

  const length = getMessageLength(text);
  const isTooLong = length > maxLength;
  const canSend = isOnline && length > 0 && !isTooLong && !isSendDisabled;
  const errorMessage = isTooLong ? t("draft.tooLong") : error;
  const hintMessage = isOnline ? hint : t("offline");
  const idleBorderColor = isFocused ? colors.link : colors.border;

  return (
    <StickyAction>
      <View style={styles.row}>
        <TextInput
          aria-label={label}
          multiline
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholder={placeholder}
          placeholderTextColor={colors.textSecondary}
          value={text}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            { color: colors.text, backgroundColor: colors.background },
            { borderColor: errorMessage ? colors.danger : idleBorderColor },
          ]}
        />
        <Touchable
          aria-label={t("draft.send")}
          aria-busy={isSending}
          disabled={!canSend || isSending}
          onPress={() => onSend()}
          style={[styles.send, { backgroundColor: canSend ? colors.action : colors.surfaceMuted }]}
        >
          {isSending ? (
            <ActivityIndicator color={colors.onAction} />
          ) : (
            <Icon name="arrow-up" size={22} color={canSend ? "onAction" : "textSecondary"} />
          )}
        </Touchable>
      </View>
      {Boolean(errorMessage || hintMessage || text) && (
        <FieldFooter
          hint={hintMessage}
          error={errorMessage}
          counter={{ count: length, limit: maxLength }}
        />
      )}
      <DraftGuard hasDraft={length > 0} />
    </StickyAction>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 132,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1.5,
    borderRadius: radii.xl,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  send: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
