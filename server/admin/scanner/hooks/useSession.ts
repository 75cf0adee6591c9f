import { useEffect, useState } from "react";
import { client } from "../../src/api/generated/client.gen.ts";
import { signOutStaff } from "../../src/api/generated/sdk.gen.ts";
import { clearSession, getSession, saveSession, type StaffSession } from "../../src/api/session.ts";
import { deleteManifests } from "../offline/database.ts";
import { REQUEST_TIMEOUT_MS } from "../offline/scans.ts";

type SessionControls = {
  session: StaffSession | null;
  signIn: (session: StaffSession) => void;
  signOut: () => Promise<void>;
};

/** The staff session. It ends on a 401 response; queued scans outlive it. */
export function useSession(): SessionControls {
  const [session, setSession] = useState(getSession);

  useEffect(() => {
    const interceptorId = client.interceptors.response.use((response) => {
      if (response.status === 401) {
        clearSession();
        setSession(null);
      }
      return response;
    });
    return () => client.interceptors.response.eject(interceptorId);
  }, []);

  return {
    session,
    signIn(newSession) {
      saveSession(newSession);
      setSession(newSession);
    },
    async signOut() {
      await signOutStaff({ throwOnError: false, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
      await deleteManifests();
      clearSession();
      setSession(null);
    },
  };
}
