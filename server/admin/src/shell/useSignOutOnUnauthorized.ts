import { useEffect } from "react";
import { useLogout } from "react-admin";
import { client } from "../api/generated/client.gen.ts";
import { clearSession, getSession } from "../api/session.ts";

/** Covers calls through the generated SDK, which bypass `authProvider.checkError`. */
export function useSignOutOnUnauthorized(): void {
  const logout = useLogout();

  useEffect(() => {
    const interceptorId = client.interceptors.response.use((response) => {
      if (response.status === 401 && getSession()) {
        clearSession();
        void logout();
      }
      return response;
    });
    return () => client.interceptors.response.eject(interceptorId);
  }, [logout]);
}
