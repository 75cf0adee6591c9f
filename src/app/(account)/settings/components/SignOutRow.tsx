import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import ConfirmModal from "@/components/ConfirmModal";
import ListRow from "@/components/ListRow";
import { useAppDispatch } from "@/store/hooks";
import { signOut } from "@/store/sessionThunks";

export default function SignOutRow(): ReactElement {
  const { t } = useTranslation("settings");
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmSignOut(): void {
    setIsConfirming(false);
    void dispatch(signOut());
    navigation.navigate("Tabs", { screen: "Cabinet" }, { pop: true });
  }

  return (
    <>
      <ListRow icon="log-out" label={t("signOut.label")} onPress={() => setIsConfirming(true)} />
      <ConfirmModal
        isVisible={isConfirming}
        title={t("signOut.title")}
        message={t("signOut.message")}
        confirmLabel={t("signOut.confirm")}
        onConfirm={confirmSignOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
