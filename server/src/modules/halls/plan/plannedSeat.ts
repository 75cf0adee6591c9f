export const MAX_SEAT_COUNT = 10_000;
export const MAX_FILE_BYTES = 5 * 1024 * 1024;
/** Maximum length of a section name, row name, seat label or zone name. */
export const MAX_NAME_LENGTH = 64;
export const MAX_ROW_SEAT_COUNT = 200;
export const MAX_SEAT_NUMBER = 999_999;

/** A seat of a plan that is not stored yet, and therefore has no id. */
export type PlannedSeat = {
  section: string;
  row: string;
  number: number;
  label: string;
  zone: string;
  x: number;
  y: number;
  isWheelchairSpace: boolean;
};

export type SeatAddress = Pick<PlannedSeat, "section" | "row" | "label">;

/** Returns the identity of a seat within its hall. Letter case is not significant. */
export function getSeatKey({ section, row, label }: SeatAddress): string {
  return JSON.stringify([section, row, label]).toLowerCase();
}
