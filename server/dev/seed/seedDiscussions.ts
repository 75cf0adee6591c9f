import { addMinutes, subHours } from "date-fns";
import { postAuthors, postReports, posts } from "../../src/db/schema/discussions.ts";
import { testViewer } from "../testLogins.ts";
import { type PostData, postData } from "./data/posts.ts";
import type { SeededViewer } from "./seedAccounts.ts";
import type { SeedContext } from "./seedContext.ts";

export type SeededPost = typeof posts.$inferSelect & { isReported: boolean };

const POST_INTERVAL_HOURS = 7;
const REPORTER_COUNT = 2;

export async function seedDiscussions(
  context: SeedContext,
  viewers: SeededViewer[],
): Promise<SeededPost[]> {
  const { db, now, random } = context;
  const reporters = viewers.slice(0, REPORTER_COUNT);
  const authors = viewers.slice(REPORTER_COUNT);

  const rows = Object.entries(postData).flatMap(([showId, thread]) =>
    thread.map((data, index): SeededPost => {
      const { kind, text } = typeof data === "string" ? { kind: undefined, text: data } : data;
      const earliestAt = subHours(now, (thread.length - index) * POST_INTERVAL_HOURS);
      return {
        id: random.createId(),
        showId,
        userId: getAuthorId(kind, random.pickItem(authors)),
        text,
        hidden: kind === "hidden",
        isReported: kind === "reported",
        createdAt: random.pickInstant(earliestAt, addMinutes(earliestAt, 300)),
      };
    }),
  );

  await db.insert(posts).values(rows);
  await db.insert(postAuthors).values(buildAuthors(rows));
  await db.insert(postReports).values(
    rows
      .filter(({ isReported }) => isReported)
      .flatMap((post) =>
        reporters.map(({ userId }) => ({
          postId: post.id,
          userId,
          createdAt: addMinutes(post.createdAt, 15),
        })),
      ),
  );
  return rows;
}

function getAuthorId(
  kind: Exclude<PostData, string>["kind"] | undefined,
  viewer: SeededViewer,
): string | null {
  if (kind === "deleted_viewer") return null;
  return kind === "test_viewer" ? testViewer.userId : viewer.userId;
}

function buildAuthors(rows: SeededPost[]): (typeof postAuthors.$inferInsert)[] {
  const oldestFirst = rows.toSorted(
    (first, second) => first.createdAt.getTime() - second.createdAt.getTime(),
  );
  const authors = new Map<string, typeof postAuthors.$inferInsert>();
  for (const { userId, createdAt } of oldestFirst) {
    if (!userId) continue;
    const rulesAcceptedAt = authors.get(userId)?.rulesAcceptedAt ?? createdAt;
    authors.set(userId, { userId, rulesAcceptedAt, lastPostedAt: createdAt });
  }
  return [...authors.values()];
}
