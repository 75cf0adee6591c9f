import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import ConfirmModal from "@/components/ConfirmModal";
import ListCard from "@/components/ListCard";
import ListRow from "@/components/ListRow";
import Section from "@/components/Section";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useRequireSignIn } from "@/hooks/useRequireSignIn";
import { useToast } from "@/hooks/useToast";
import { getErrorMessage } from "@/lib/api/errors";
import type { Ticket } from "@/lib/api/generated/types.gen";
import { useReplaceTicketCodes } from "@/lib/api/tickets";
import type { TicketPdf } from "../useTicketPdf";

type Props = { ticket: Ticket; pdf: TicketPdf };

/** The actions that apply to one seat, as opposed to the whole order. */
export default function TicketActions({ ticket, pdf }: Props): ReactElement {
  const { t } = useTranslation(["tickets", "seatMap", "common"]);
  const isOnline = useIsOnline();
  const showToast = useToast();
  const requireSignIn = useRequireSignIn();
  const replacement = useReplaceTicketCodes();
  const [isConfirming, setIsConfirming] = useState(false);
  const { section, row, label } = ticket;
  const seatLine = t("seatMap:seat", { section, row, label });

  function closeConfirmation(): void {
    replacement.reset();
    setIsConfirming(false);
  }

  function replaceCodes(): void {
    replacement.mutate(ticket.id, {
      onSuccess() {
        setIsConfirming(false);
        showToast(t("replace.done"));
      },
    });
  }

  return (
    <Section title={seatLine}>
      <ListCard>
        <ListRow
          icon="send"
          label={t("pdf.send")}
          description={t("pdf.sendHint")}
          isDisabled={pdf.isBusy}
          onPress={() => pdf.exportPdf("sharePdf")}
        />
        <ListRow
          icon="printer"
          label={t("pdf.print")}
          isDisabled={pdf.isBusy}
          onPress={() => pdf.exportPdf("printPdf")}
        />
        <ListRow
          icon="refresh-cw"
          label={t("replace.action")}
          description={isOnline ? t("replace.hint") : t("common:offline")}
          isDisabled={!isOnline}
          onPress={() => requireSignIn(() => setIsConfirming(true))}
        />
      </ListCard>
      <ConfirmModal
        isVisible={isConfirming}
        title={t("replace.confirmTitle")}
        message={t("replace.confirmMessage", { seat: seatLine, code: ticket.code })}
        confirmLabel={t("replace.confirm")}
        isBusy={replacement.isPending}
        error={replacement.error ? getErrorMessage(replacement.error) : undefined}
        onConfirm={replaceCodes}
        onCancel={closeConfirmation}
      />
    </Section>
  );
}
