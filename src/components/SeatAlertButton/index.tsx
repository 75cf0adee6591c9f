import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Button from "@/components/Button";
import { useIsOnline } from "@/hooks/useIsOnline";
import { usePushPermission } from "@/hooks/usePushPermission";
import { useRequireSignIn } from "@/hooks/useRequireSignIn";
import { useToast } from "@/hooks/useToast";
import { getErrorMessage } from "@/lib/api/errors";
import { useHasSeatAlert, useSetSeatAlert } from "@/lib/api/seatAlerts";

type Props = { performanceId: string; size?: "regular" | "compact" };

/** Takes the place of Buy for a sold-out performance. */
export default function SeatAlertButton({ performanceId, size = "compact" }: Props): ReactElement {
  const { t } = useTranslation("notifications");
  const isOnline = useIsOnline();
  const requireSignIn = useRequireSignIn();
  const showToast = useToast();
  const { permission, requestPermission } = usePushPermission();
  const hasAlert = useHasSeatAlert(performanceId);
  const alertUpdate = useSetSeatAlert(performanceId);

  function setAlert(isOn: boolean): void {
    alertUpdate.mutate(isOn, {
      onSuccess() {
        showToast(t(isOn ? "seatAlert.turnedOn" : "seatAlert.turnedOff"));
        if (isOn && permission === "undetermined") requestPermission();
      },
      onError: (error) => showToast(getErrorMessage(error), "error"),
    });
  }

  return (
    <Button
      variant="secondary"
      size={size}
      icon={hasAlert ? "check" : undefined}
      label={t(hasAlert ? "seatAlert.on" : "seatAlert.off")}
      accessibilityLabel={t(hasAlert ? "seatAlert.onHint" : "seatAlert.off")}
      isBusy={alertUpdate.isPending}
      isDisabled={!isOnline}
      onPress={() => requireSignIn(() => setAlert(!hasAlert))}
    />
  );
}
