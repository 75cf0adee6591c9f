import type { TranslateFunction } from "react-admin";
import type { StaffCity } from "../../../api/generated/types.gen.ts";

export const timeZonesByCountry: Record<StaffCity["countryCode"], string[]> = {
  KZ: [
    "Asia/Almaty",
    "Asia/Aqtau",
    "Asia/Aqtobe",
    "Asia/Atyrau",
    "Asia/Oral",
    "Asia/Qostanay",
    "Asia/Qyzylorda",
  ],
  RU: [
    "Europe/Moscow",
    "Europe/Kaliningrad",
    "Europe/Samara",
    "Asia/Yekaterinburg",
    "Asia/Omsk",
    "Asia/Novosibirsk",
    "Asia/Irkutsk",
    "Asia/Yakutsk",
    "Asia/Vladivostok",
    "Asia/Magadan",
    "Asia/Kamchatka",
  ],
  KG: ["Asia/Bishkek"],
};

/** The labels state each offset, because a browser's zone data may be out of date. */
export function formatTimeZone(timeZone: string, translate: TranslateFunction): string {
  return translate(`publishing.timeZones.${timeZone}`, { _: timeZone });
}
