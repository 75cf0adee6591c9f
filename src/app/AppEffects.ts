import { useDefaultProfileCity } from "@/hooks/useDefaultProfileCity";

/** Hosts the hooks that run for as long as the app is open, whichever screen is showing. */
export default function AppEffects(): null {
  useDefaultProfileCity();
  return null;
}
