import { useEffect } from "react";
import { useProfile } from "@/lib/api/profile";
import { useStoredTickets } from "@/lib/api/tickets";
import { planReminders } from "@/lib/planReminders";
import { useServices } from "@/services/ServicesContext";
import { useLanguage } from "./useLanguage";
import { usePushPermission } from "./usePushPermission";

/** Rebuilds the phone's reminders when the tickets, the toggle, the language or permission change. */
export function useTicketReminders(): void {
  const { pushService } = useServices();
  const tickets = useStoredTickets();
  const { data: profile } = useProfile();
  const language = useLanguage();
  const { permission } = usePushPermission();

  useEffect(() => {
    if (permission === undefined) return;
    // The phone's clock, not the server's, is the one that fires a reminder.
    const reminders = planReminders({ tickets, profile, language, now: Date.now() });
    pushService.setReminders(reminders).catch(console.error);
  }, [tickets, profile, language, permission, pushService]);
}
