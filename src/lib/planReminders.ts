import type { Reminder } from "@/services/pushService";
import type { Profile, Ticket } from "./api/generated/types.gen";
import { formatVenueDate } from "./formatDate";
import { i18n } from "./i18n";
import type { Language } from "./language";
import { groupTicketsByOrder, isTicketAdmissible, type TicketOrder } from "./ticketOrders";

/** iOS keeps 64 pending notifications. */
const MAX_REMINDER_COUNT = 60;
const HOUR_MS = 60 * 60 * 1000;
const LEAD_TIMES_MS = { dayBefore: 24 * HOUR_MS, hoursBefore: 2 * HOUR_MS };

type ReminderSources = {
  tickets: Ticket[] | null;
  profile: Pick<Profile, "notifyTopics"> | undefined;
  language: Language;
  now: number;
};

function createOrderReminders({ id, performance }: TicketOrder, language: Language): Reminder[] {
  const t = i18n.getFixedT(language, "notifications");
  const body = t("reminder.body", {
    time: formatVenueDate(performance.startsAt, language, "time"),
    venue: performance.venueName,
    city: performance.cityName,
  });
  return (["dayBefore", "hoursBefore"] as const).map((kind) => ({
    id: `reminder:${id}:${kind}`,
    orderId: id,
    title: t(`reminder.${kind}`, { show: performance.showTitle }),
    body,
    fireAt: Date.parse(performance.startsAt) - LEAD_TIMES_MS[kind],
  }));
}

/** The soonest reminders of the orders that still admit someone. */
export function planReminders({ tickets, profile, language, now }: ReminderSources): Reminder[] {
  if (!tickets || !profile?.notifyTopics.includes("ticket_reminders")) return [];
  return groupTicketsByOrder(tickets.filter(isTicketAdmissible))
    .flatMap((order) => createOrderReminders(order, language))
    .filter(({ fireAt }) => fireAt > now)
    .sort((left, right) => left.fireAt - right.fireAt)
    .slice(0, MAX_REMINDER_COUNT);
}
