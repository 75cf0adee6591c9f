import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from "@reduxjs/toolkit";
import type { QueryClient } from "@tanstack/react-query";
import { getPrivateKey, storageKeys, writeJson } from "@/lib/storage/storage";
import type { AppServices } from "@/services/appServices";
import { PURCHASE_STORAGE_NAME, purchaseSlice } from "./purchaseSlice";
import { seatSelectionSlice } from "./seatSelectionSlice";
import { sessionSlice } from "./sessionSlice";
import { settingsSlice } from "./settingsSlice";
import { TICKETS_STORAGE_NAME, ticketsSlice } from "./ticketsSlice";
import { toastSlice } from "./toastSlice";

const rootReducer = combineSlices(
  purchaseSlice,
  seatSelectionSlice,
  sessionSlice,
  settingsSlice,
  ticketsSlice,
  toastSlice,
);

/** The slices that are stored under the viewer's own keys. */
const PRIVATE_SLICES = [
  ["purchase", PURCHASE_STORAGE_NAME],
  ["tickets", TICKETS_STORAGE_NAME],
] as const;

type ThunkDependencies = { services: AppServices; queryClient: QueryClient };

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(dependencies: ThunkDependencies): AppStore {
  const persistence = createListenerMiddleware<RootState>();
  persistence.startListening({
    predicate: (_action, state, previousState) => state.settings !== previousState.settings,
    effect: (_action, { getState }) => writeJson(storageKeys.settings, getState().settings),
  });
  for (const [sliceName, storageName] of PRIVATE_SLICES) {
    persistence.startListening({
      predicate: (_action, state, previousState) => state[sliceName] !== previousState[sliceName],
      effect: async (_action, { getState }) => {
        const state = getState();
        const { userId } = state.session;
        if (userId) await writeJson(getPrivateKey(userId, storageName), state[sliceName]);
      },
    });
  }

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: dependencies } }).prepend(
        persistence.middleware,
      ),
  });
}
