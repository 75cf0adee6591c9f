import { tmpdir } from "node:os";
import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");
export const SCREENSHOTS_DIRECTORY = path.join(ROOT_DIRECTORY, "screenshots");

/** Returns a path in the temporary directory of this run. */
export function getRunPath(...segments: string[]): string {
  return path.join(tmpdir(), `sahna-e2e-${process.env.E2E_RUN_ID}`, ...segments);
}
