import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import IconRow from "@/components/IconRow";
import { useLanguage } from "@/hooks/useLanguage";
import { formatVenueDate } from "@/lib/formatDate";

/** `refundDeadline` is null for a cancelled performance, which is refundable at any time. */
type Props = { refundDeadline: string | null };

export default function RefundDeadlineRow({ refundDeadline }: Props): ReactElement {
  const { t } = useTranslation("tickets");
  const language = useLanguage();
  const date = refundDeadline && formatVenueDate(refundDeadline, language, "dateTime");

  return (
    <IconRow
      icon="rotate-ccw"
      iconColor="success"
      text={date ? t("refund.until", { date }) : t("refund.anyTime")}
      description={t(date ? "refund.untilHint" : "refund.anyTimeHint")}
    />
  );
}
