import type { LocalizedText } from "../../../src/lib/locale.ts";
import type { CityId } from "./cities.ts";

/** Aktau has no venue: it shows the empty playbill and a wish list. */
export type TourCityId = Exclude<CityId, "aktau">;

export const venueData: Record<
  TourCityId,
  { venueName: LocalizedText; venueAddress: LocalizedText }
> = {
  almaty: {
    venueName: { kk: "Фестиваль сахнасы", ru: "Фестивальная сцена", en: "Festival Stage" },
    venueAddress: { kk: "Абай даңғылы, 43", ru: "проспект Абая, 43", en: "43 Abay Avenue" },
  },
  astana: {
    venueName: {
      kk: "«Ақ желкен» өнер сарайы",
      ru: "Дворец искусств «Ак желкен»",
      en: "Ak Zhelken Arts Palace",
    },
    venueAddress: { kk: "Тұран даңғылы, 28", ru: "проспект Туран, 28", en: "28 Turan Avenue" },
  },
  shymkent: {
    venueName: {
      kk: "«Керуен жолы» театры",
      ru: "Театр «Керуен жолы»",
      en: "Keruen Zholy Theatre",
    },
    venueAddress: {
      kk: "Тәуке хан даңғылы, 17",
      ru: "проспект Тауке хана, 17",
      en: "17 Tauke Khan Avenue",
    },
  },
  karaganda: {
    venueName: {
      kk: "«Шырақ» театр орталығы",
      ru: "Театральный центр «Шырак»",
      en: "Shyrak Theatre Centre",
    },
    venueAddress: {
      kk: "Бұқар жырау даңғылы, 52",
      ru: "проспект Бухар жырау, 52",
      en: "52 Bukhar Zhyrau Avenue",
    },
  },
  aktobe: {
    venueName: {
      kk: "«Ақ шымылдық» сахнасы",
      ru: "Сцена «Белый занавес»",
      en: "White Curtain Stage",
    },
    venueAddress: {
      kk: "Әбілқайыр хан даңғылы, 61",
      ru: "проспект Абилкайыр хана, 61",
      en: "61 Abilkaiyr Khan Avenue",
    },
  },
  atyrau: {
    venueName: { kk: "«Екі жаға» театры", ru: "Театр «Два берега»", en: "Two Shores Theatre" },
    venueAddress: {
      kk: "Азаттық даңғылы, 34",
      ru: "проспект Азаттык, 34",
      en: "34 Azattyk Avenue",
    },
  },
  oral: {
    venueName: {
      kk: "«Ескі диірмен» сахнасы",
      ru: "Сцена «Старая мельница»",
      en: "Old Mill Stage",
    },
    venueAddress: {
      kk: "Достық даңғылы, 112",
      ru: "проспект Достык, 112",
      en: "112 Dostyk Avenue",
    },
  },
  oskemen: {
    venueName: { kk: "«Самырсын» өнер үйі", ru: "Дом искусств «Кедр»", en: "Cedar Arts House" },
    venueAddress: {
      kk: "Қазақстан көшесі, 70",
      ru: "улица Казахстан, 70",
      en: "70 Kazakhstan Street",
    },
  },
  pavlodar: {
    venueName: { kk: "«Айлақ» театры", ru: "Театр «Пристань»", en: "Pier Theatre" },
    venueAddress: { kk: "Сәтбаев көшесі, 95", ru: "улица Сатпаева, 95", en: "95 Satpayev Street" },
  },
  kostanay: {
    venueName: {
      kk: "«Алтын масақ» сахнасы",
      ru: "Сцена «Золотой колос»",
      en: "Golden Wheat Stage",
    },
    venueAddress: {
      kk: "Әл-Фараби даңғылы, 88",
      ru: "проспект Аль-Фараби, 88",
      en: "88 Al-Farabi Avenue",
    },
  },
  kyzylorda: {
    venueName: {
      kk: "«Сыр самалы» өнер үйі",
      ru: "Дом искусств «Сыр самалы»",
      en: "Syr Samaly Arts House",
    },
    venueAddress: {
      kk: "Қорқыт ата көшесі, 21",
      ru: "улица Коркыт ата, 21",
      en: "21 Korkyt Ata Street",
    },
  },
  omsk: {
    venueName: { kk: "«Шамшырақ» сахнасы", ru: "Сцена «Фонарь»", en: "Lantern Stage" },
    venueAddress: {
      kk: "Ертіс жағалауы, 14",
      ru: "Иртышская набережная, 14",
      en: "14 Irtysh Embankment",
    },
  },
  novosibirsk: {
    venueName: {
      kk: "«Перрон» театр орталығы",
      ru: "Театральный центр «Перрон»",
      en: "Platform Theatre Centre",
    },
    venueAddress: {
      kk: "Красный даңғылы, 120",
      ru: "Красный проспект, 120",
      en: "120 Krasny Avenue",
    },
  },
  bishkek: {
    venueName: { kk: "«Асу» театры", ru: "Театр «Перевал»", en: "Mountain Pass Theatre" },
    venueAddress: { kk: "Шүй даңғылы, 140", ru: "проспект Чуй, 140", en: "140 Chuy Avenue" },
  },
};
