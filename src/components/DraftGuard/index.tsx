import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import ConfirmModal from "@/components/ConfirmModal";

type Props = { hasDraft: boolean };

/** Asks before the back button or gesture discards unsent text. */
export default function DraftGuard({ hasDraft }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasDraft, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function discardDraft(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmModal
      isVisible={blockedAction !== null}
      isDestructive
      title={t("draft.discardTitle")}
      message={t("draft.discardMessage")}
      confirmLabel={t("draft.discard")}
      cancelLabel={t("draft.keep")}
      onConfirm={discardDraft}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
