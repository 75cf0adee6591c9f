import type { CalendarEvent, CalendarService } from "@/services/calendar";

export type FakeCalendar = CalendarService & { events: CalendarEvent[] };

export function createFakeCalendar(): FakeCalendar {
  const events: CalendarEvent[] = [];
  return { events, isAvailable: true, openEventForm: async (event) => void events.push(event) };
}
