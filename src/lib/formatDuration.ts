import { i18n } from "./i18n";

/** "2 h 20 min", "2 h" or "45 min", in the current language. */
export function formatDuration(durationMin: number): string {
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  return [
    hours > 0 && i18n.t("duration.hours", { ns: "show", hours }),
    minutes > 0 && i18n.t("duration.minutes", { ns: "show", minutes }),
  ]
    .filter(Boolean)
    .join(" ");
}
