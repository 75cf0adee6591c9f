import { addHours, min, subDays, subHours } from "date-fns";
import type { HallSeatRow } from "../../src/db/schema/catalog.ts";
import type { RefundRow } from "../../src/db/schema/orders.ts";
import { testViewer } from "../testLogins.ts";
import { testViewerOrders } from "./data/testViewerOrders.ts";
import { rankSeatGroups, type SeatGroup } from "./rankSeatGroups.ts";
import type { SeededViewer } from "./seedAccounts.ts";
import type { SeedContext } from "./seedContext.ts";
import type { SeededPerformance } from "./seedPerformances.ts";

/** The facts from which an order's rows, and its buyer's votes and points, are derived. */
export type Purchase = {
  orderId: string;
  userId: string;
  performance: SeededPerformance;
  seats: SeatGroup;
  paidAt: Date;
  scannedAt: Date | null;
  refund: { cause: RefundRow["cause"]; at: Date } | null;
};

type Buyer = { userId: string; seats: SeatGroup; isRefunded: boolean };

const REFUNDED_SHARE = 0.02;
const ATTENDED_SHARE = 0.94;
const REFUND_DELAY_HOURS = 20;
const CANCELLED_DAYS_AGO = 2;

export function planPurchases(
  context: SeedContext,
  performance: SeededPerformance,
  allSeats: HallSeatRow[],
  viewers: SeededViewer[],
): Purchase[] {
  const { random } = context;
  const seats = allSeats.filter(({ hallId }) => hallId === performance.hallId);
  const localViewers = viewers.filter(({ cityId }) => cityId === performance.cityId);
  const groups = rankSeatGroups(seats, random);
  const soldGroups = groups.slice(0, Math.round(groups.length * performance.soldShare));

  const testOrder = testViewerOrders[performance.id];
  const testGroup = soldGroups.find((group) => group.length === testOrder?.seatCount);

  return soldGroups.map((group) =>
    createPurchase(
      context,
      performance,
      group === testGroup
        ? { userId: testViewer.userId, seats: group, isRefunded: testOrder?.isRefunded ?? false }
        : {
            userId: random.pickItem(localViewers).userId,
            seats: group,
            isRefunded: performance.soldShare < 1 && random.getFraction() < REFUNDED_SHARE,
          },
    ),
  );
}

function createPurchase(
  context: SeedContext,
  performance: SeededPerformance,
  buyer: Buyer,
): Purchase {
  const { now, random } = context;
  const { startsAt, salesOpenAt } = performance;
  const { userId, seats } = buyer;
  const salesEndAt = min([now, startsAt]);
  const isTestViewer = userId === testViewer.userId;
  // Refunds, and the test viewer's messages and notifications, must come after the payment.
  const isEarlyPurchase = isTestViewer || buyer.isRefunded || performance.status === "cancelled";
  const paidAt = random.pickInstant(
    addHours(salesOpenAt, 1),
    isEarlyPurchase ? subDays(salesEndAt, 7) : salesEndAt,
  );
  const refund = getRefund(performance, buyer, paidAt, now);
  // Drawn for every order, so that the time of seeding does not change which seats are sold.
  const isAttending = random.getFraction() < ATTENDED_SHARE || isTestViewer;
  const arrivesAt = random.pickInstant(subHours(startsAt, 1), startsAt);
  const scannedAt = isAttending && !refund && startsAt < now ? arrivesAt : null;
  return {
    orderId: random.createId(),
    userId,
    performance,
    seats,
    paidAt: scannedAt ? min([paidAt, subHours(scannedAt, 1)]) : paidAt,
    scannedAt,
    refund,
  };
}

function getRefund(
  performance: SeededPerformance,
  buyer: Buyer,
  paidAt: Date,
  now: Date,
): Purchase["refund"] {
  if (buyer.isRefunded) return { cause: "viewer", at: addHours(paidAt, REFUND_DELAY_HOURS) };
  if (performance.status === "cancelled")
    return { cause: "cancellation", at: subDays(now, CANCELLED_DAYS_AGO) };
  return null;
}
