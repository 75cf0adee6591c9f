import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import ConfirmModal from "@/components/ConfirmModal";
import ListRow from "@/components/ListRow";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useToast } from "@/hooks/useToast";
import { useRequestExport } from "@/lib/api/account";
import { getErrorMessage } from "@/lib/api/errors";

type Props = { email: string };

export default function ExportRow({ email }: Props): ReactElement {
  const { t } = useTranslation("settings");
  const isOnline = useIsOnline();
  const showToast = useToast();
  const exportRequest = useRequestExport();
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation(): void {
    exportRequest.reset();
    setIsConfirming(true);
  }

  function requestExport(): void {
    exportRequest.mutate(undefined, {
      onSuccess() {
        setIsConfirming(false);
        showToast(t("export.requested", { email }));
      },
    });
  }

  return (
    <>
      <ListRow
        icon="download"
        label={t("export.label")}
        description={t("export.description")}
        isDisabled={!isOnline}
        onPress={openConfirmation}
      />
      <ConfirmModal
        isVisible={isConfirming}
        title={t("export.label")}
        message={t("export.message", { email })}
        confirmLabel={t("export.confirm")}
        isBusy={exportRequest.isPending}
        error={exportRequest.error ? getErrorMessage(exportRequest.error) : undefined}
        onConfirm={requestExport}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
