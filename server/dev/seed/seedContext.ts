import type { Database } from "../../src/db/client.ts";
import type { Random } from "./random.ts";

export type SeedContext = { db: Database; now: Date; random: Random };
