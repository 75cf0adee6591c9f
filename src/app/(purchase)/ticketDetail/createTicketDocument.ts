import { toString as renderQrCode } from "qrcode";
import type { Ticket } from "@/lib/api/generated/types.gen";
import { capitalize } from "@/lib/capitalize";
import { formatVenueDate } from "@/lib/formatDate";
import { formatDuration } from "@/lib/formatDuration";
import { formatKzt } from "@/lib/formatNumber";
import { i18n } from "@/lib/i18n";
import type { Language } from "@/lib/language";
import type { PdfDocument } from "@/services/sharing";
import { createDocumentStyles, type DocumentFonts } from "./createDocumentStyles";

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderText(className: string, text: string): string {
  return `<div class="${className}">${escapeHtml(text)}</div>`;
}

function renderField(caption: string, value: string, note = ""): string {
  const parts = [renderText("caption", caption), renderText("value", value)];
  return `<div>${parts.join("")}${note && renderText("note", note)}</div>`;
}

/** One seat's ticket as a page that needs no network and names no viewer. */
export async function createTicketDocument(
  ticket: Ticket,
  language: Language,
  fonts: DocumentFonts,
): Promise<PdfDocument> {
  const t = i18n.getFixedT(language, "tickets");
  const { performance, order } = ticket;
  const { startsAt, showTitle, cityName } = performance;
  const qrCodeSvg = await renderQrCode(ticket.qrPayload, { type: "svg" });
  const time = capitalize(formatVenueDate(startsAt, language, "weekdayTime"));
  const price = order.kind === "invitation" ? t("states.invitation") : formatKzt(ticket.priceKzt);

  const html = `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(showTitle)}</title>
<style>${createDocumentStyles(fonts)}</style>
</head>
<body>
<main>
  <header>
    <div class="brand"><b>Sahna</b>${renderText("kind", t("pdf.heading"))}</div>
    ${renderText("title", showTitle)}
    ${renderText("facts", `${performance.ageRating} · ${formatDuration(performance.durationMin)}`)}
  </header>
  <section class="columns">
    ${renderField(formatVenueDate(startsAt, language, "dateWithYear"), time, t("venueTime", { city: cityName }))}
    ${renderField(performance.hallName, performance.venueName, `${performance.venueAddress}, ${cityName}`)}
  </section>
  <section class="seat">
    ${renderField(t("section"), ticket.section)}
    ${renderField(t("row"), ticket.row)}
    ${renderField(t("seat"), ticket.label)}
  </section>
  <section class="scan">
    ${qrCodeSvg}
    ${renderText("code", ticket.code)}
    ${renderText("note", t("pdf.instructions"))}
  </section>
  <footer>
    ${renderText("note", t("orderNumber", { number: order.number }))}
    ${renderText("price", price)}
  </footer>
</main>
</body>
</html>`;

  return { html, fileName: `Sahna-${ticket.code}.pdf` };
}
