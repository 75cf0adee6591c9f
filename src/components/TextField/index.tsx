import { useState, type ReactElement } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import FieldFooter, { type FieldFooterProps } from "@/components/FieldFooter";
import Icon, { type IconName } from "@/components/Icon";
import Text from "@/components/Text";
import { radii, spacing } from "@/constants/layout";
import { fonts, MAX_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

type Props = Omit<TextInputProps, "style"> &
  FieldFooterProps & {
    label: string;
    isLabelHidden?: boolean;
    icon?: IconName;
  };

export default function TextField({
  label,
  isLabelHidden = false,
  icon,
  hint,
  error,
  counter,
  onFocus,
  onBlur,
  ...inputProps
}: Props): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? colors.link : colors.border;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="captionStrong" color="textSecondary">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor: error ? colors.danger : idleBorderColor },
        ]}
      >
        {icon && <Icon name={icon} size={18} color="textSecondary" />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
          {...inputProps}
        />
      </View>
      {Boolean(error || hint || counter) && (
        <FieldFooter hint={hint} error={error} counter={counter} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderRadius: radii.md,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 49,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, maxHeight: 200, textAlignVertical: "top" },
});
