import { seatMapMessages } from "../../components/SeatMap/messages.ts";

const en = {
  seatMap: seatMapMessages.en,
  halls: { menu: { halls: "Halls" } },
};

const ru: typeof en = {
  seatMap: seatMapMessages.ru,
  halls: { menu: { halls: "Залы" } },
};

export const messages = { ru, en };
