import { useAppSelector } from "@/store/hooks";

type Session = {
  /** Also set while the session is expired, for reading stored private data. */
  userId: string | null;
  isSignedIn: boolean;
  isExpired: boolean;
};

export function useSession(): Session {
  const { userId, token } = useAppSelector((state) => state.session);
  return { userId, isSignedIn: token !== null, isExpired: userId !== null && token === null };
}
