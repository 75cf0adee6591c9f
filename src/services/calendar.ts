// The main import's event form needs a calendar object, and therefore a permission.
import { createEventInCalendarAsync } from "expo-calendar/legacy";
import { Platform } from "react-native";

export type CalendarEvent = {
  title: string;
  startDate: Date;
  endDate: Date;
  location: string;
  notes: string;
};

export type CalendarService = {
  isAvailable: boolean;
  /** Opens the system's event form, filled in. The app never reads the calendar. */
  openEventForm: (event: CalendarEvent) => Promise<void>;
};

/** Older versions show the form only to an app that has full calendar access. */
const MIN_IOS_VERSION = 17;

export const systemCalendar: CalendarService = {
  isAvailable: Platform.OS !== "ios" || parseInt(Platform.Version, 10) >= MIN_IOS_VERSION,
  async openEventForm(event) {
    await createEventInCalendarAsync(event);
  },
};
