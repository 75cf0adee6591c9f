import { mkdir, rm } from "node:fs/promises";
import { startBuildServer } from "./builds";
import { composeContactSheets } from "./contactSheets";
import { getRunPath } from "./paths";

/** Resolves with the run's teardown. */
export default async function setUpRun(): Promise<() => Promise<void>> {
  await mkdir(getRunPath(), { recursive: true });
  const buildServer = await startBuildServer();
  process.env.E2E_BUILD_SERVER_URL = buildServer.url;

  return async () => {
    buildServer.close();
    await composeContactSheets();
    await rm(getRunPath(), { recursive: true, force: true });
  };
}
