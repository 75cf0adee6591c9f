import { useSession } from "@/hooks/useSession";
import { PERSIST_PRIVATE } from "./queryClient";

/** Spread into a query of the viewer's own data: it needs a session and is stored until sign-out. */
export function useViewerQueryOptions(): typeof PERSIST_PRIVATE & { enabled: boolean } {
  return { ...PERSIST_PRIVATE, enabled: useSession().isSignedIn };
}
