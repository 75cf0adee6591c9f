import { jwtDecode } from "jwt-decode";
import { resetPrivateQueries } from "@/lib/api/queryClient";
import { restoreQueries } from "@/lib/api/queryPersistence";
import { getServerNow } from "@/lib/serverClock";
import { migrateStorage } from "@/lib/storage/migrateStorage";
import { readJson, storageKeys } from "@/lib/storage/storage";
import type { TokenStorage } from "@/services/tokenStorage";
import type { AppThunk } from "./createStore";
import { setSession } from "./sessionSlice";
import { restoreSettings, type SettingsState } from "./settingsSlice";

/** Loads the settings, session and query cache from disk. Never rejects and sends no request. */
export function restoreState(): AppThunk {
  return async (dispatch, _getState, { services, queryClient }) => {
    await migrateStorage().catch(services.crashReporter.recordError);

    const [settings, userId, token] = await Promise.all([
      readJson<SettingsState>(storageKeys.settings),
      readJson<string>(storageKeys.userId),
      readUnexpiredToken(services.tokenStorage),
      // The persister deletes an unreadable cache before it rejects; the app then starts empty.
      restoreQueries(queryClient).catch(() => undefined),
    ]);

    if (settings) dispatch(restoreSettings(settings));

    // The iOS keychain outlives an uninstall, so a token without a stored userId is ignored.
    if (userId) dispatch(setSession({ userId, token }));
    else resetPrivateQueries(queryClient);
  };
}

async function readUnexpiredToken(tokenStorage: TokenStorage): Promise<string | null> {
  try {
    const token = await tokenStorage.getToken();
    if (!token) return null;
    const { exp: expirySeconds = 0 } = jwtDecode(token);
    return expirySeconds * 1000 > getServerNow() ? token : null;
  } catch {
    // An unreadable keychain or token counts as an expired session.
    return null;
  }
}
