import { jwtDecode } from "jwt-decode";
import { resetPrivateQueries } from "@/lib/api/queryClient";
import { restoreQueries } from "@/lib/api/queryPersistence";
import { getServerNow } from "@/lib/serverClock";
import { migrateStorage } from "@/lib/storage/migrateStorage";
import { getPrivateKey, readJson, storageKeys } from "@/lib/storage/storage";
import type { TokenStorage } from "@/services/tokenStorage";
import type { AppThunk } from "./createStore";
import {
  isHoldActive,
  PURCHASE_STORAGE_NAME,
  restorePurchase,
  type PurchaseState,
} from "./purchaseSlice";
import { setSession } from "./sessionSlice";
import { restoreSettings, type SettingsState } from "./settingsSlice";
import { setTickets, TICKETS_STORAGE_NAME, type TicketsState } from "./ticketsSlice";

/** Loads the settings, session and query cache from disk. Never rejects and sends no request. */
export function restoreState(): AppThunk {
  return async (dispatch, _getState, { services, queryClient }) => {
    await migrateStorage().catch(console.error);

    const [settings, userId, token] = await Promise.all([
      readJson<SettingsState>(storageKeys.settings),
      readJson<string>(storageKeys.userId),
      readUnexpiredToken(services.tokenStorage),
      // The persister deletes an unreadable cache before it rejects; the app then starts empty.
      restoreQueries(queryClient).catch(() => undefined),
    ]);

    if (settings) dispatch(restoreSettings(settings));

    const tickets =
      userId && (await readJson<TicketsState>(getPrivateKey(userId, TICKETS_STORAGE_NAME)));
    if (tickets) dispatch(setTickets(tickets));

    // The iOS keychain outlives an uninstall, so a token without a stored userId is ignored.
    if (userId) dispatch(setSession({ userId, token }));
    else resetPrivateQueries(queryClient);

    const purchase = userId && (await readPurchase(userId));
    if (purchase) dispatch(restorePurchase(purchase));
  };
}

async function readPurchase(userId: string): Promise<PurchaseState | null> {
  const purchase = await readJson<PurchaseState>(getPrivateKey(userId, PURCHASE_STORAGE_NAME));
  if (!purchase) return null;
  return {
    ...purchase,
    holds: purchase.holds.filter((hold) => isHoldActive(hold, getServerNow())),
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
