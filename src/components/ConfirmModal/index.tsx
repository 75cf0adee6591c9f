import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import BottomSheet from "@/components/BottomSheet";
import Button from "@/components/Button";
import FieldError from "@/components/FieldError";
import Text from "@/components/Text";
import { spacing } from "@/constants/layout";

type Props = {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: string;
  children?: ReactNode;
};

export default function ConfirmModal({
  isVisible,
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  cancelLabel,
  isDestructive = false,
  isBusy = false,
  error,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();

  function cancelUnlessBusy(): void {
    if (!isBusy) onCancel();
  }

  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={cancelUnlessBusy}>
      <Text color="textSecondary">{message}</Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? "danger" : "primary"}
          isBusy={isBusy}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t("cancel")}
          variant="secondary"
          isDisabled={isBusy}
          onPress={onCancel}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm, marginTop: spacing.sm } });
