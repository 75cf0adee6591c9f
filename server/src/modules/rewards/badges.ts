import { and, count, countDistinct, eq, inArray } from "drizzle-orm";
import type { Queryable } from "../../db/client.ts";
import { performances } from "../../db/schema/catalog.ts";
import { posts } from "../../db/schema/discussions.ts";
import { orders, paidOrderStatuses } from "../../db/schema/orders.ts";

export const badgeIds = ["first_ticket", "globetrotter", "critic"] as const;
export type BadgeId = (typeof badgeIds)[number];

export type BadgeProgress = { id: BadgeId; progress: number; goal: number; isEarned: boolean };

function createProgress(id: BadgeId, currentCount: number, goal: number): BadgeProgress {
  return { id, progress: Math.min(currentCount, goal), goal, isEarned: currentCount >= goal };
}

/** Badges are derived from current data, so a refund or a hidden post takes one back. */
export async function getBadgeProgress(db: Queryable, userId: string): Promise<BadgeProgress[]> {
  const [purchases] = await db
    .select({ orderCount: count(), cityCount: countDistinct(performances.cityId) })
    .from(orders)
    .innerJoin(performances, eq(performances.id, orders.performanceId))
    .where(
      and(
        eq(orders.userId, userId),
        eq(orders.kind, "purchase"),
        inArray(orders.status, paidOrderStatuses),
      ),
    );
  const postCount = await db.$count(posts, and(eq(posts.userId, userId), eq(posts.hidden, false)));
  return [
    createProgress("first_ticket", purchases?.orderCount ?? 0, 1),
    createProgress("globetrotter", purchases?.cityCount ?? 0, 3),
    createProgress("critic", postCount, 10),
  ];
}
