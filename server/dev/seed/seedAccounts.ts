import { subDays, subYears } from "date-fns";
import { insertInBatches } from "../../src/db/insertInBatches.ts";
import { notificationTopics, type ProfileRow, profiles } from "../../src/db/schema/profiles.ts";
import { staffMembers } from "../../src/db/schema/staff.ts";
import { testStaff, testViewer } from "../testLogins.ts";
import { cityData } from "./data/cities.ts";
import { viewerNames } from "./data/viewerNames.ts";
import type { SeedContext } from "./seedContext.ts";

export type SeededViewer = ProfileRow & { cityId: string };

/** Creates the test logins and the other viewers, and returns only the other viewers. */
export async function seedAccounts({ db, now, random }: SeedContext): Promise<SeededViewer[]> {
  const createdAt = subDays(now, 120);
  const notifyTopics = [...notificationTopics];
  const viewers = Object.entries(cityData)
    .flatMap(([cityId, { viewerCount }]) => Array<string>(viewerCount).fill(cityId))
    .map((cityId, index): SeededViewer => {
      const [mailbox, displayName] = random.pickItem(Object.entries(viewerNames));
      return {
        userId: random.createId(),
        email: `${mailbox}.${index + 1}@example.kz`,
        displayName,
        cityId,
        locale: random.pickItem(["kk", "ru"]),
        showNameInPosts: random.getFraction() < 0.8,
        notifyTopics,
        createdAt,
      };
    });

  await insertInBatches(db, profiles, [
    {
      ...testViewer,
      cityId: "almaty",
      locale: "en",
      showNameInPosts: true,
      notifyTopics,
      createdAt: subYears(createdAt, 1),
    },
    ...viewers,
  ]);
  await db.insert(staffMembers).values(testStaff.map((member) => ({ ...member, createdAt })));
  return viewers;
}
