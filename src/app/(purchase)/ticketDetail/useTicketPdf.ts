import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { fontAssets, fonts } from "@/constants/typography";
import { useLanguage } from "@/hooks/useLanguage";
import { useToast } from "@/hooks/useToast";
import type { Ticket } from "@/lib/api/generated/types.gen";
import { useServices } from "@/services/ServicesContext";
import { createTicketDocument } from "./createTicketDocument";

export type PdfAction = "sharePdf" | "printPdf";

export type TicketPdf = { exportPdf: (action: PdfAction) => void; isBusy: boolean };

/** Builds the PDF on the phone from the stored ticket, so it works offline. */
export function useTicketPdf(ticket: Ticket): TicketPdf {
  const { t } = useTranslation("tickets");
  const language = useLanguage();
  const showToast = useToast();
  const { sharing } = useServices();

  const { mutate, isPending } = useMutation({
    async mutationFn(action: PdfAction) {
      const [regular, bold, serif] = await Promise.all([
        sharing.readAssetAsBase64(fontAssets[fonts.regular]),
        sharing.readAssetAsBase64(fontAssets[fonts.bold]),
        sharing.readAssetAsBase64(fontAssets[fonts.serif]),
      ]);
      await sharing[action](await createTicketDocument(ticket, language, { regular, bold, serif }));
    },
    onError: () => showToast(t("pdf.failed"), "error"),
  });

  return { exportPdf: mutate, isBusy: isPending };
}
