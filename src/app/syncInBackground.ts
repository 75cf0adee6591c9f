import { getLocales } from "expo-localization";
import { getProfile } from "@/lib/api/generated/sdk.gen";
import { downloadTickets } from "@/lib/api/tickets";
import { i18n } from "@/lib/i18n";
import { resolveLanguage } from "@/lib/language";
import { planReminders } from "@/lib/planReminders";
import type { InboxPushService } from "@/services/push/inboxPushService";
import type { AppInstance } from "./createApp";

/** The background task: shows new notifications, and moves reminders after a schedule change. */
export async function syncInBackground(
  { store, restoration }: Pick<AppInstance, "store" | "restoration">,
  pushService: Pick<InboxPushService, "readInbox" | "setReminders">,
): Promise<void> {
  await restoration;
  const { session, settings } = store.getState();
  if (session.token === null) return;

  // No component is mounted in a background launch, so `useLanguageSync` has not run.
  const deviceLanguages = getLocales().map((locale) => locale.languageCode);
  const language = resolveLanguage([settings.language, ...deviceLanguages]);
  await i18n.changeLanguage(language);

  await pushService.readInbox();
  const { data: profile } = await getProfile();
  await store.dispatch(downloadTickets());
  const tickets = store.getState().tickets.items;
  await pushService.setReminders(planReminders({ tickets, profile, language, now: Date.now() }));
}
