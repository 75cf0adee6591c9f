import type { HallId } from "./halls.ts";
import type { ShowId } from "./shows.ts";
import type { TourCityId } from "./venues.ts";

export type PerformanceData = {
  id: string;
  showId: ShowId;
  cityId: TourCityId;
  hallId: HallId;
  /** Days from today at the venue, or the next such weekday after today. */
  day: number | "saturday" | "sunday";
  time: string;
  /** The fraction of the hall that was ordered. */
  soldShare: number;
  salesOpenInDays?: number;
  postponedByDays?: number;
  isCancelled?: boolean;
};

// prettier-ignore
export const performanceData: PerformanceData[] = [
  { id: "kyz-zhibek-almaty-past", showId: "kyz-zhibek", cityId: "almaty", hallId: "main-hall", day: -12, time: "19:00", soldShare: 0.3 },
  { id: "kyz-zhibek-almaty-1", showId: "kyz-zhibek", cityId: "almaty", hallId: "main-hall", day: 6, time: "19:00", soldShare: 0.42 },
  { id: "kyz-zhibek-almaty-2", showId: "kyz-zhibek", cityId: "almaty", hallId: "main-hall", day: 7, time: "18:00", soldShare: 0.25 },
  { id: "kyz-zhibek-astana-1", showId: "kyz-zhibek", cityId: "astana", hallId: "grand-hall", day: 20, time: "19:00", soldShare: 0.16 },
  { id: "kyz-zhibek-shymkent-1", showId: "kyz-zhibek", cityId: "shymkent", hallId: "main-hall", day: 41, time: "19:00", soldShare: 0.12 },
  { id: "kyz-zhibek-almaty-3", showId: "kyz-zhibek", cityId: "almaty", hallId: "grand-hall", day: 84, time: "19:00", soldShare: 0, salesOpenInDays: 14 },

  { id: "seagull-astana-past", showId: "the-seagull", cityId: "astana", hallId: "chamber-hall", day: -19, time: "19:00", soldShare: 0.85 },
  { id: "seagull-almaty-1", showId: "the-seagull", cityId: "almaty", hallId: "chamber-hall", day: 1, time: "19:30", soldShare: 0.8 },
  { id: "seagull-almaty-2", showId: "the-seagull", cityId: "almaty", hallId: "chamber-hall", day: 13, time: "19:30", soldShare: 1 },
  { id: "seagull-karaganda-1", showId: "the-seagull", cityId: "karaganda", hallId: "main-hall", day: 24, time: "19:00", soldShare: 0.1 },
  { id: "seagull-pavlodar-1", showId: "the-seagull", cityId: "pavlodar", hallId: "chamber-hall", day: 33, time: "18:30", soldShare: 0.23 },
  { id: "seagull-omsk-1", showId: "the-seagull", cityId: "omsk", hallId: "chamber-hall", day: 52, time: "19:00", soldShare: 0.2 },
  { id: "seagull-astana-1", showId: "the-seagull", cityId: "astana", hallId: "main-hall", day: 66, time: "19:00", soldShare: 0.07 },

  { id: "cherry-orchard-almaty-past", showId: "the-cherry-orchard", cityId: "almaty", hallId: "chamber-hall", day: -3, time: "19:00", soldShare: 0.9 },
  { id: "cherry-orchard-astana-1", showId: "the-cherry-orchard", cityId: "astana", hallId: "chamber-hall", day: "saturday", time: "18:00", soldShare: 0.65 },
  { id: "cherry-orchard-almaty-1", showId: "the-cherry-orchard", cityId: "almaty", hallId: "main-hall", day: 17, time: "19:00", soldShare: 0.13, postponedByDays: 7 },
  { id: "cherry-orchard-kostanay-1", showId: "the-cherry-orchard", cityId: "kostanay", hallId: "chamber-hall", day: 38, time: "18:30", soldShare: 0.2 },
  { id: "cherry-orchard-novosibirsk-1", showId: "the-cherry-orchard", cityId: "novosibirsk", hallId: "chamber-hall", day: 59, time: "19:00", soldShare: 0.16 },

  { id: "kozy-korpesh-shymkent-past", showId: "kozy-korpesh", cityId: "shymkent", hallId: "chamber-hall", day: -8, time: "19:00", soldShare: 0.75 },
  { id: "kozy-korpesh-shymkent-1", showId: "kozy-korpesh", cityId: "shymkent", hallId: "chamber-hall", day: "sunday", time: "18:00", soldShare: 0.55 },
  { id: "kozy-korpesh-kyzylorda-1", showId: "kozy-korpesh", cityId: "kyzylorda", hallId: "chamber-hall", day: 15, time: "19:00", soldShare: 0.26 },
  { id: "kozy-korpesh-oskemen-1", showId: "kozy-korpesh", cityId: "oskemen", hallId: "chamber-hall", day: 36, time: "18:30", soldShare: 0.16 },
  { id: "kozy-korpesh-bishkek-1", showId: "kozy-korpesh", cityId: "bishkek", hallId: "main-hall", day: 62, time: "19:00", soldShare: 0.06 },

  { id: "abai-astana-1", showId: "abai", cityId: "astana", hallId: "chamber-hall", day: 0, time: "19:30", soldShare: 0.7 },
  { id: "abai-almaty-1", showId: "abai", cityId: "almaty", hallId: "chamber-hall", day: 10, time: "19:00", soldShare: 0.5 },
  { id: "abai-oskemen-1", showId: "abai", cityId: "oskemen", hallId: "chamber-hall", day: 22, time: "19:00", soldShare: 0.23 },
  { id: "abai-atyrau-1", showId: "abai", cityId: "atyrau", hallId: "chamber-hall", day: 45, time: "19:00", soldShare: 0.13 },
  { id: "abai-oral-1", showId: "abai", cityId: "oral", hallId: "chamber-hall", day: 48, time: "19:00", soldShare: 0.13 },

  { id: "aldar-kose-almaty-1", showId: "aldar-kose", cityId: "almaty", hallId: "chamber-hall", day: "saturday", time: "11:00", soldShare: 0.6 },
  { id: "aldar-kose-almaty-2", showId: "aldar-kose", cityId: "almaty", hallId: "chamber-hall", day: "sunday", time: "12:00", soldShare: 0.45 },
  { id: "aldar-kose-astana-1", showId: "aldar-kose", cityId: "astana", hallId: "chamber-hall", day: 27, time: "11:00", soldShare: 0.2 },
  { id: "aldar-kose-aktobe-1", showId: "aldar-kose", cityId: "aktobe", hallId: "chamber-hall", day: 43, time: "12:00", soldShare: 0.13 },
  { id: "aldar-kose-kyzylorda-1", showId: "aldar-kose", cityId: "kyzylorda", hallId: "chamber-hall", day: 71, time: "12:00", soldShare: 0.07 },

  { id: "hamlet-karaganda-past", showId: "hamlet", cityId: "karaganda", hallId: "chamber-hall", day: -25, time: "18:30", soldShare: 0.7 },
  { id: "hamlet-astana-1", showId: "hamlet", cityId: "astana", hallId: "main-hall", day: 11, time: "18:30", soldShare: 0.26 },
  { id: "hamlet-almaty-1", showId: "hamlet", cityId: "almaty", hallId: "grand-hall", day: 31, time: "18:30", soldShare: 0.12 },
  { id: "hamlet-bishkek-1", showId: "hamlet", cityId: "bishkek", hallId: "chamber-hall", day: 55, time: "18:30", soldShare: 0.16 },

  { id: "inspector-karaganda-1", showId: "the-government-inspector", cityId: "karaganda", hallId: "chamber-hall", day: 4, time: "19:00", soldShare: 0.55 },
  { id: "inspector-aktobe-1", showId: "the-government-inspector", cityId: "aktobe", hallId: "chamber-hall", day: 18, time: "19:00", soldShare: 0.23 },
  { id: "inspector-oral-1", showId: "the-government-inspector", cityId: "oral", hallId: "chamber-hall", day: 21, time: "19:00", soldShare: 0.1, isCancelled: true },
  { id: "inspector-astana-1", showId: "the-government-inspector", cityId: "astana", hallId: "main-hall", day: 50, time: "19:00", soldShare: 0.07 },

  { id: "night-train-almaty-1", showId: "night-train", cityId: "almaty", hallId: "chamber-hall", day: 26, time: "20:00", soldShare: 0.23 },
  { id: "night-train-shymkent-1", showId: "night-train", cityId: "shymkent", hallId: "chamber-hall", day: 34, time: "20:00", soldShare: 0.16 },
  { id: "night-train-atyrau-1", showId: "night-train", cityId: "atyrau", hallId: "chamber-hall", day: 68, time: "20:00", soldShare: 0.08 },
  { id: "night-train-astana-1", showId: "night-train", cityId: "astana", hallId: "chamber-hall", day: 78, time: "20:00", soldShare: 0.07 },
];
