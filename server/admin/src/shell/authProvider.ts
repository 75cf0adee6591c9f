import type { AuthProvider } from "react-admin";
import { ApiError } from "../api/ApiError.ts";
import { getStaffIdentity, signOutStaff, verifyStaffSignInCode } from "../api/generated/sdk.gen.ts";
import { clearSession, getSession, saveSession, type StaffRole } from "../api/session.ts";

/** Reads the role from the server, since an admin may have changed it after sign-in. */
async function getCurrentRole(): Promise<StaffRole | null> {
  const session = getSession();
  if (!session) return null;
  try {
    const { data: staffMember } = await getStaffIdentity();
    saveSession({ ...session, staffMember });
    return staffMember.role;
  } catch {
    // The server checks the role on each request, so a stale menu grants nothing.
    return session.staffMember.role;
  }
}

export const authProvider: AuthProvider = {
  async login(credentials: { email: string; code: string }) {
    const { data: session } = await verifyStaffSignInCode({ body: credentials });
    saveSession(session);
  },
  async logout() {
    if (getSession()) await signOutStaff({ throwOnError: false });
    clearSession();
  },
  async checkAuth() {
    if (!getSession()) throw new Error("ra.auth.auth_check_error");
  },
  async checkError(error: unknown) {
    if (error instanceof ApiError && error.status === 401) {
      clearSession();
      throw error;
    }
  },
  getPermissions: getCurrentRole,
};
