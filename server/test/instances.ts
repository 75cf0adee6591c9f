import type { AppContext } from "../src/context.ts";
import type { TestApp } from "./createTestApp.ts";

const INSTANCE_COUNT = 4;

/**
 * Calls `work` at once for four instances on the app's database. Each has its own batch queues, so
 * only MySQL's locks order their transactions.
 */
export async function runOnInstances<Result>(
  app: TestApp,
  work: (context: AppContext, index: number) => Promise<Result>,
) {
  const contexts = Array.from({ length: INSTANCE_COUNT }, () => ({ ...app.context }));
  // A handshake would delay one transaction until the others have finished.
  const connections = await Promise.all(contexts.map(() => app.db.$client.getConnection()));
  connections.forEach((connection) => connection.release());
  return Promise.allSettled(contexts.map(work));
}
