import { readJson, storageKeys, writeJson } from "./storage";

type StorageMigration = { version: number; migrate: () => Promise<void> };

/** Append a migration, in ascending `version` order, whenever a stored value changes shape. */
const storageMigrations: StorageMigration[] = [];

export async function migrateStorage(migrations = storageMigrations): Promise<void> {
  const storedVersion = (await readJson<number>(storageKeys.schemaVersion)) ?? 0;

  for (const { version, migrate } of migrations) {
    if (version <= storedVersion) continue;
    await migrate();
    await writeJson(storageKeys.schemaVersion, version);
  }
}
