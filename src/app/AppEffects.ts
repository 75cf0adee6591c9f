import { useDefaultProfileCity } from "@/hooks/useDefaultProfileCity";
import { useNotificationTaps } from "@/hooks/useNotificationTaps";
import { useProfileLocaleSync } from "@/hooks/useProfileLocaleSync";
import { usePushDelivery } from "@/hooks/usePushDelivery";
import { useTicketReminders } from "@/hooks/useTicketReminders";
import { useBackgroundOrderChecks } from "@/lib/api/orders";
import { useTicketSync } from "@/lib/api/tickets";

/** Hosts the hooks that run for as long as the app is open, whichever screen is showing. */
export default function AppEffects(): null {
  useDefaultProfileCity();
  useBackgroundOrderChecks();
  useTicketSync();
  useNotificationTaps();
  useProfileLocaleSync();
  usePushDelivery();
  useTicketReminders();
  return null;
}
