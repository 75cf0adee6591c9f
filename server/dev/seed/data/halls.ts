import type { LocalizedText } from "../../../src/lib/locale.ts";
import type { RowLayout, SectionLayout } from "../../../src/modules/halls/plan/buildHall.ts";

type HallData = {
  name: LocalizedText;
  sections: SectionLayout[];
  /** The stalls row that has two wheelchair spaces at each end. */
  wheelchairRow: string;
  priceByZone: Record<string, number>;
};

export const stalls = { kk: "Партер", ru: "Партер", en: "Stalls" };
const amphitheatre = { kk: "Амфитеатр", ru: "Амфитеатр", en: "Amphitheatre" };
const balcony = { kk: "Балкон", ru: "Балкон", en: "Balcony" };

export const sectionNames = [stalls, amphitheatre, balcony];

/** Creates rows numbered from 1, from the seat counts of each zone's rows. */
function createRows(aisleCount: 1 | 2, seatCountsByZone: Record<string, number[]>): RowLayout[] {
  return Object.entries(seatCountsByZone)
    .flatMap(([zone, seatCounts]) => seatCounts.map((seatCount) => ({ zone, seatCount })))
    .map((row, index) => ({
      ...row,
      name: String(index + 1),
      aislesAfter: getAislePositions(aisleCount, row.seatCount),
    }));
}

/** Measures from the middle of the row, so that aisles are straight when rows differ in length. */
function getAislePositions(aisleCount: 1 | 2, seatCount: number): number[] {
  const middle = seatCount / 2;
  return aisleCount === 1 ? [middle] : [middle - 10, middle + 10];
}

export const hallData = {
  "chamber-hall": {
    name: { kk: "Камералық зал", ru: "Камерный зал", en: "Chamber hall" },
    sections: [
      {
        name: stalls.ru,
        curve: 0.7,
        rows: createRows(1, { A: [12, 14, 16, 16], B: [18, 18, 18, 18] }),
      },
      { name: amphitheatre.ru, curve: 0.7, rows: createRows(1, { C: [18, 18, 18, 16] }) },
    ],
    wheelchairRow: "8",
    priceByZone: { A: 9000, B: 6500, C: 4000 },
  },
  "main-hall": {
    name: { kk: "Негізгі зал", ru: "Основной зал", en: "Main hall" },
    sections: [
      {
        name: stalls.ru,
        curve: 0.6,
        rows: createRows(1, { A: [22, 24, 26, 28, 30], B: [30, 32, 32, 32, 32, 32, 32, 32, 32] }),
      },
      { name: amphitheatre.ru, curve: 0.6, rows: createRows(2, { C: [34, 34, 34, 34, 34, 34] }) },
      { name: balcony.ru, curve: 0.6, rows: createRows(1, { D: [32, 32, 32, 30, 28, 26] }) },
    ],
    wheelchairRow: "14",
    priceByZone: { A: 12_000, B: 8000, C: 6000, D: 4500 },
  },
  "grand-hall": {
    name: { kk: "Үлкен зал", ru: "Большой зал", en: "Grand hall" },
    sections: [
      {
        name: stalls.ru,
        curve: 0.8,
        rows: createRows(2, {
          A: [30, 32, 34, 36, 38, 40, 42],
          B: [44, 44, 46, 46, 46, 46, 46, 46, 46, 46, 46],
        }),
      },
      {
        name: amphitheatre.ru,
        curve: 0.8,
        rows: createRows(2, { C: [48, 48, 48, 48, 48, 48, 48, 48, 48] }),
      },
      { name: balcony.ru, curve: 0.8, rows: createRows(1, { D: [48, 48, 48, 46, 44, 42, 38] }) },
    ],
    wheelchairRow: "18",
    priceByZone: { A: 18_000, B: 12_500, C: 8000, D: 5000 },
  },
} satisfies Record<string, HallData>;

export type HallId = keyof typeof hallData;
