import { isToday } from "date-fns";
import { Check, type LucideIcon, TriangleAlert, X } from "lucide-react";
import type { CheckIn, CheckInResult, DoorPerformance } from "../../src/api/generated/types.gen.ts";
import { formatLocalTime, formatVenueTime } from "../../src/lib/formatTime.ts";
import { getMessages } from "../messages.ts";

export type Tone = "success" | "warning" | "danger";

export const iconByTone: Record<Tone, LucideIcon> = {
  success: Check,
  warning: TriangleAlert,
  danger: X,
};

/** A warning is a real ticket whose holder may still get in, here or elsewhere. */
export function getTone(result: CheckInResult): Tone {
  if (result === "accepted") return "success";
  return ["already_used", "other_performance", "replaced"].includes(result) ? "warning" : "danger";
}

export function formatScanTime(isoTime: string): string {
  return formatLocalTime(isoTime, isToday(isoTime) ? "HH:mm" : "d MMM, HH:mm");
}

export function formatStartTime({ startsAt }: DoorPerformance): string {
  return formatVenueTime(startsAt, "d MMMM, HH:mm");
}

export function describeSeat({ ticket }: CheckIn): string {
  return ticket ? getMessages().door.seat(ticket.section, ticket.row, ticket.label) : "";
}

/** Describes a rejected scan. Empty for an accepted ticket. */
export function describeRejection({
  result,
  ticket,
  otherPerformance,
  wasOffline,
}: CheckIn): string {
  const messages = getMessages().result;
  switch (result) {
    case "accepted":
      return "";
    case "already_used":
      return ticket?.scannedAt
        ? messages.usedAt(formatScanTime(ticket.scannedAt), ticket.entrance ?? "")
        : "";
    case "other_performance":
      return otherPerformance
        ? `${otherPerformance.showTitle}\n${formatStartTime(otherPerformance)} · ${otherPerformance.cityName}`
        : "";
    case "unknown":
      return wasOffline ? messages.unknownOffline : messages.hints.unknown;
    default:
      return messages.hints[result];
  }
}
