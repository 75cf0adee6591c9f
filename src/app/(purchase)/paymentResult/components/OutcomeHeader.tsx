import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { IconName } from "@/components/Icon";
import type { Tone } from "@/constants/colors";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import StatusHeader from "../../components/StatusHeader";
import type { PaymentOutcome } from "../paymentOutcome";

const appearances: Record<PaymentOutcome, { tone: Tone; icon?: IconName }> = {
  checking: { tone: "info" },
  unconfirmed: { tone: "warning", icon: "clock" },
  paid: { tone: "success", icon: "check" },
  declined: { tone: "error", icon: "x" },
  expired: { tone: "neutral", icon: "slash" },
  refunded: { tone: "neutral", icon: "rotate-ccw" },
  seats_unavailable: { tone: "error", icon: "rotate-ccw" },
  paid_too_late: { tone: "error", icon: "rotate-ccw" },
  performance_cancelled: { tone: "error", icon: "rotate-ccw" },
  account_deleted: { tone: "error", icon: "rotate-ccw" },
};

type Props = { outcome: PaymentOutcome; isAnnounced: boolean };

export default function OutcomeHeader({ outcome, isAnnounced }: Props): ReactElement {
  const { t } = useTranslation("checkout");
  const title = t(`outcomes.${outcome}.title`);
  useAnnouncement(isAnnounced ? title : undefined);

  return (
    <StatusHeader
      {...appearances[outcome]}
      title={title}
      message={t(`outcomes.${outcome}.message`)}
    />
  );
}
