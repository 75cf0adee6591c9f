import AsyncStorage from "@react-native-async-storage/async-storage";

const PRIVATE_KEY_PREFIX = "sahna.private.";

export const storageKeys = {
  schemaVersion: "sahna.schemaVersion",
  settings: "sahna.settings.v1",
  userId: `${PRIVATE_KEY_PREFIX}userId.v1`,
  queryCache: "sahna.queryCache.v1",
  hasRequestedNotifications: "sahna.hasRequestedNotifications.v1",
};

/** A key that `erasePrivateStorage` removes. `name` carries its version, as in "tickets.v1". */
export function getPrivateKey(userId: string, name: string): string {
  return `${PRIVATE_KEY_PREFIX}${userId}.${name}`;
}

/** Returns null for a missing or unreadable value, so damaged storage never blocks a start. */
export async function readJson<Value>(key: string): Promise<Value | null> {
  try {
    const json = await AsyncStorage.getItem(key);
    return json === null ? null : (JSON.parse(json) as Value);
  } catch {
    return null;
  }
}

export function writeJson(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}

/** Also removes the stored query cache, which is written again from the public queries in memory. */
export async function erasePrivateStorage(): Promise<void> {
  await AsyncStorage.multiRemove([...(await listPrivateKeys()), storageKeys.queryCache]);
}

/** `erasePrivateStorage` for a local reset, which keeps the session. */
export async function eraseCachedStorage(): Promise<void> {
  const privateKeys = (await listPrivateKeys()).filter((key) => key !== storageKeys.userId);
  await AsyncStorage.multiRemove([...privateKeys, storageKeys.queryCache]);
}

async function listPrivateKeys(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(PRIVATE_KEY_PREFIX));
}
