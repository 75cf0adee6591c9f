import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Banner from "@/components/Banner";
import ConfirmModal from "@/components/ConfirmModal";
import ListRow from "@/components/ListRow";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useSession } from "@/hooks/useSession";
import { useAppDispatch } from "@/store/hooks";
import { resetLocalData } from "@/store/resetLocalData";

export default function LocalResetRow(): ReactElement {
  const { t } = useTranslation("settings");
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { isExpired } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmReset(): Promise<void> {
    setIsConfirming(false);
    await dispatch(resetLocalData());
    navigation.reset({ routes: [{ name: "Tabs" }] });
  }

  return (
    <>
      <ListRow
        icon="rotate-ccw"
        label={t("reset.label")}
        description={t("reset.description")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmModal
        isVisible={isConfirming}
        title={t("reset.title")}
        message={t("reset.message")}
        confirmLabel={t("reset.confirm")}
        isDestructive
        onConfirm={() => void confirmReset()}
        onCancel={() => setIsConfirming(false)}
      >
        {!isOnline && <Banner tone="warning" icon="wifi-off" message={t("reset.offlineWarning")} />}
        {isExpired && <Banner tone="warning" message={t("reset.expiredWarning")} />}
      </ConfirmModal>
    </>
  );
}
