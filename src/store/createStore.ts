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
  persistence.startListening({
    predicate: (_action, state, previousState) => state.purchase !== previousState.purchase,
    effect: async (_action, { getState }) => {
      const { session, purchase } = getState();
      if (session.userId)
        await writeJson(getPrivateKey(session.userId, PURCHASE_STORAGE_NAME), purchase);
    },
  });
  persistence.startListening({
    predicate: (_action, state, previousState) => state.tickets !== previousState.tickets,
    effect: async (_action, { getState }) => {
      const { session, tickets } = getState();
      if (session.userId)
        await writeJson(getPrivateKey(session.userId, TICKETS_STORAGE_NAME), tickets);
    },
  });

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: dependencies } }).prepend(
        persistence.middleware,
      ),
  });
}
