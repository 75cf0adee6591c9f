import { useDefaultProfileCity } from "@/hooks/useDefaultProfileCity";
import { useBackgroundOrderChecks } from "@/lib/api/orders";
import { useTicketSync } from "@/lib/api/tickets";

/** Hosts the hooks that run for as long as the app is open, whichever screen is showing. */
export default function AppEffects(): null {
  useDefaultProfileCity();
  useBackgroundOrderChecks();
  useTicketSync();
  return null;
}
