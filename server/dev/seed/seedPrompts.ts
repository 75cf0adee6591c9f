import { insertInBatches } from "../../src/db/insertInBatches.ts";
import { promptKinds, prompts } from "../../src/db/schema/prompts.ts";
import type { SeedContext } from "./seedContext.ts";
import type { SeededVote } from "./seedVotes.ts";

export async function seedPrompts({ db, random }: SeedContext, votes: SeededVote[]): Promise<void> {
  const rows = votes
    .filter(({ level }) => level === "attended")
    .flatMap(({ userId, showId, updatedAt }) =>
      promptKinds.map((kind) => ({
        id: random.createId(),
        userId,
        showId,
        kind,
        createdAt: updatedAt,
      })),
    );
  await insertInBatches(db, prompts, rows);
}
