import type { CityRow } from "../../../src/db/schema/catalog.ts";

type CityData = Omit<CityRow, "id"> & {
  viewerCount: number;
};

export const cityData = {
  almaty: {
    name: { kk: "Алматы", ru: "Алматы", en: "Almaty" },
    countryCode: "KZ",
    timeZone: "Asia/Almaty",
    viewerCount: 320,
  },
  astana: {
    name: { kk: "Астана", ru: "Астана", en: "Astana" },
    countryCode: "KZ",
    timeZone: "Asia/Almaty",
    viewerCount: 220,
  },
  shymkent: {
    name: { kk: "Шымкент", ru: "Шымкент", en: "Shymkent" },
    countryCode: "KZ",
    timeZone: "Asia/Almaty",
    viewerCount: 110,
  },
  karaganda: {
    name: { kk: "Қарағанды", ru: "Караганда", en: "Karaganda" },
    countryCode: "KZ",
    timeZone: "Asia/Almaty",
    viewerCount: 60,
  },
  aktobe: {
    name: { kk: "Ақтөбе", ru: "Актобе", en: "Aktobe" },
    countryCode: "KZ",
    timeZone: "Asia/Aqtobe",
    viewerCount: 40,
  },
  atyrau: {
    name: { kk: "Атырау", ru: "Атырау", en: "Atyrau" },
    countryCode: "KZ",
    timeZone: "Asia/Atyrau",
    viewerCount: 30,
  },
  aktau: {
    name: { kk: "Ақтау", ru: "Актау", en: "Aktau" },
    countryCode: "KZ",
    timeZone: "Asia/Aqtau",
    viewerCount: 45,
  },
  oral: {
    name: { kk: "Орал", ru: "Уральск", en: "Oral" },
    countryCode: "KZ",
    timeZone: "Asia/Oral",
    viewerCount: 25,
  },
  oskemen: {
    name: { kk: "Өскемен", ru: "Усть-Каменогорск", en: "Oskemen" },
    countryCode: "KZ",
    timeZone: "Asia/Almaty",
    viewerCount: 35,
  },
  pavlodar: {
    name: { kk: "Павлодар", ru: "Павлодар", en: "Pavlodar" },
    countryCode: "KZ",
    timeZone: "Asia/Almaty",
    viewerCount: 30,
  },
  kostanay: {
    name: { kk: "Қостанай", ru: "Костанай", en: "Kostanay" },
    countryCode: "KZ",
    timeZone: "Asia/Qostanay",
    viewerCount: 25,
  },
  kyzylorda: {
    name: { kk: "Қызылорда", ru: "Кызылорда", en: "Kyzylorda" },
    countryCode: "KZ",
    timeZone: "Asia/Qyzylorda",
    viewerCount: 30,
  },
  omsk: {
    name: { kk: "Омбы", ru: "Омск", en: "Omsk" },
    countryCode: "RU",
    timeZone: "Asia/Omsk",
    viewerCount: 25,
  },
  novosibirsk: {
    name: { kk: "Новосібір", ru: "Новосибирск", en: "Novosibirsk" },
    countryCode: "RU",
    timeZone: "Asia/Novosibirsk",
    viewerCount: 25,
  },
  bishkek: {
    name: { kk: "Бішкек", ru: "Бишкек", en: "Bishkek" },
    countryCode: "KG",
    timeZone: "Asia/Bishkek",
    viewerCount: 40,
  },
} satisfies Record<string, CityData>;

export type CityId = keyof typeof cityData;
