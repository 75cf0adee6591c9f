import type { TranslateFunction } from "react-admin";
import type { AuditEntry } from "../../api/generated/types.gen.ts";
import { formatKzt } from "../../lib/formatKzt.ts";
import { formatVenueTime } from "../../lib/formatTime.ts";

export function getEntityPath({ action, entityId }: AuditEntry): string | undefined {
  const pathsByEntity: Record<string, string> = {
    staff: `/members/${entityId}`,
    city: `/cities/${entityId}`,
    show: `/shows/${entityId}`,
    hall: `/halls/${entityId}`,
    performance: `/performances/${entityId}/show`,
    order: `/orders/${entityId}`,
  };
  return pathsByEntity[action.slice(0, action.indexOf("."))];
}

/** Describes the details that mean something to a reader, and omits ids. */
export function describeDetails(
  details: AuditEntry["details"],
  translate: TranslateFunction,
): string {
  const { role, isActive, previousStartsAt, startsAt, seatIds, seatCount, amountKzt } = details;
  const affectedSeatCount = Array.isArray(seatIds) ? seatIds.length : seatCount;
  return [
    typeof role === "string" && translate(`common.roles.${role}`),
    isActive === false && translate("audit.deactivated"),
    typeof previousStartsAt === "string" &&
      typeof startsAt === "string" &&
      `${formatVenueTime(previousStartsAt)} → ${formatVenueTime(startsAt)}`,
    typeof affectedSeatCount === "number" &&
      translate("audit.seatCount", { smart_count: affectedSeatCount }),
    typeof amountKzt === "number" && formatKzt(amountKzt),
  ]
    .filter(Boolean)
    .join(" · ");
}
