import { Image } from "expo-image";
import { eraseCachedStorage } from "@/lib/storage/storage";
import type { AppThunk } from "./createStore";
import { resetSettings } from "./settingsSlice";
import { clearTickets } from "./ticketsSlice";

/** Clears the phone's cache and settings. Keeps the session and writes nothing to the server. */
export function resetLocalData(): AppThunk {
  return async (dispatch, _getState, { services, queryClient }) => {
    await eraseCachedStorage();
    dispatch(resetSettings());
    dispatch(clearTickets());
    void queryClient.resetQueries();
    await Promise.allSettled([Image.clearDiskCache(), services.sharing.deletePdfFiles()]);
  };
}
