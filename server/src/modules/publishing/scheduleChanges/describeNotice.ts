import type { OrderRow } from "../../../db/schema/orders.ts";
import type { EmailBlock } from "../../../emails/emailBlocks.ts";
import { formatKzt, formatVenueTime } from "../../../lib/format.ts";
import { type Locale, translateText } from "../../../lib/locale.ts";
import type { PerformanceDetails } from "../../catalog/performanceDetails.ts";
import { getRefundDeadline } from "../../catalog/performances.ts";
import { sumTotalKzt } from "./affectedOrders.ts";
import { noticeTexts } from "./noticeTexts.ts";

/** The times are ISO 8601 strings, because a change is stored in job payloads. */
export type ScheduleChange =
  { type: "cancelled" } | { type: "rescheduled"; previousStartsAt: string; startsAt: string };

export type NoticeSubject = PerformanceDetails & {
  change: ScheduleChange;
  holderOrders: OrderRow[];
  now: Date;
};

type Notice = { title: string; summary: string; emailBlocks: EmailBlock[] };

/** Returns null for a viewer who paid nothing, such as an invited guest. */
function describeRefundOption(
  { change, performance, city, holderOrders, now }: NoticeSubject,
  locale: Locale,
): string | null {
  const { rescheduled, cancelled } = noticeTexts[locale];
  const amountKzt = sumTotalKzt(holderOrders);
  if (amountKzt === 0) return null;
  if (change.type === "cancelled") {
    const amount = formatKzt(amountKzt);
    return performance.refundAllRequestedAt
      ? cancelled.automaticRefund(amount)
      : cancelled.refundOnRequest(amount);
  }
  const deadline = getRefundDeadline(performance.startsAt);
  return now < deadline
    ? rescheduled.refundUntil(formatVenueTime(deadline, city.timeZone, locale))
    : rescheduled.contactSupport;
}

export function describeNotice(subject: NoticeSubject, locale: Locale): Notice {
  const { change, performance, show, city, holderOrders } = subject;
  const { labels, localTimeNote, [change.type]: texts } = noticeTexts[locale];
  const showTitle = translateText(show.title, locale);
  const time = formatVenueTime(performance.startsAt, city.timeZone, locale);
  const venue = [performance.venueName, performance.venueAddress, city.name]
    .map((text) => translateText(text, locale))
    .filter(Boolean)
    .join(", ");
  const timeRows =
    change.type === "rescheduled"
      ? [
          { label: labels.newTime, value: time },
          {
            label: labels.previousTime,
            value: formatVenueTime(new Date(change.previousStartsAt), city.timeZone, locale),
          },
        ]
      : [{ label: labels.time, value: time }];
  const rows = [
    { label: labels.show, value: showTitle },
    ...timeRows,
    { label: labels.venue, value: venue },
    { label: labels.orders, value: holderOrders.map((order) => order.number).join(", ") },
  ];

  const emailBlocks: EmailBlock[] = [
    { type: "paragraph", text: texts.introduction },
    { type: "details", rows },
  ];
  const refundOption = describeRefundOption(subject, locale);
  if (refundOption) emailBlocks.push({ type: "paragraph", text: refundOption });
  emailBlocks.push({ type: "note", text: localTimeNote });
  return { title: texts.title(showTitle), summary: texts.summary(time), emailBlocks };
}
