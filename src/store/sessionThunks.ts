import { signOut as endServerSession } from "@/lib/api/generated/sdk.gen";
import type { Profile } from "@/lib/api/generated/types.gen";
import { getProfileOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import { isPrivateQuery, resetPrivateQueries } from "@/lib/api/queryClient";
import { erasePrivateStorage, storageKeys, writeJson } from "@/lib/storage/storage";
import type { AppThunk } from "./createStore";
import { clearSession, setSession } from "./sessionSlice";

export function signIn({ token, profile }: { token: string; profile: Profile }): AppThunk {
  return async (dispatch, getState, { services, queryClient }) => {
    const previousUserId = getState().session.userId;
    if (previousUserId !== null && previousUserId !== profile.userId) await dispatch(signOut());

    await services.tokenStorage.setToken(token);
    await writeJson(storageKeys.userId, profile.userId);

    queryClient.setQueryData(getProfileOptions().queryKey, profile);
    dispatch(setSession({ token, userId: profile.userId }));
    // Some public responses, such as posts, mark the caller's own items.
    void queryClient.invalidateQueries({ predicate: isPrivateQuery });
  };
}

/** Ends the session and erases all private data from the phone. Works offline. */
export function signOut(): AppThunk {
  return async (dispatch, getState, { services, queryClient }) => {
    const { token } = getState().session;
    dispatch(clearSession());

    if (token) {
      // Best effort: offline, the server's session is left to expire.
      endServerSession({ headers: { Authorization: `Bearer ${token}` } }).catch(() => undefined);
    }

    // Every clean-up of private data belongs in this list; one failure does not stop the others.
    await Promise.allSettled([
      services.tokenStorage.deleteToken(),
      services.sharing.deletePdfFiles(),
      erasePrivateStorage(),
      services.pushService.unregister(),
    ]);

    // Last, when signed-in queries are already disabled and so do not refetch.
    resetPrivateQueries(queryClient);
  };
}
