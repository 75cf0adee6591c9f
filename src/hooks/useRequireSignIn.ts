import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useStore } from "react-redux";
import type { RootState } from "@/store/createStore";
import { useRunOnReturn } from "./useRunOnReturn";

/**
 * Returns a function that runs `action` now for a signed-in viewer. For a guest it opens Sign-in
 * and runs `action` once on return, unless sign-in was cancelled. `action` keeps the values of the
 * render that created it.
 */
export function useRequireSignIn(): (action: () => void) => void {
  const navigation = useNavigation();
  const store = useStore<RootState>();
  const runOnReturn = useRunOnReturn();

  return useCallback(
    (action) => {
      const isSignedIn = (): boolean => store.getState().session.token !== null;
      if (isSignedIn()) return action();

      runOnReturn(() => {
        if (isSignedIn()) action();
      });
      navigation.navigate("SignIn");
    },
    [navigation, runOnReturn, store],
  );
}
