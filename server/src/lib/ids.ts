import { v7 as createUuidV7 } from "uuid";

/** Returns a time-ordered UUID, which keeps inserts at the end of the primary key. */
export function createId(): string {
  return createUuidV7();
}
