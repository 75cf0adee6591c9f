import { useLayoutEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StackPageProps } from "@/app/navigation";
import CardListSkeleton from "@/components/CardListSkeleton";
import EmptyState from "@/components/EmptyState";
import IconButton from "@/components/IconButton";
import OfflineBanner from "@/components/OfflineBanner";
import QueryContent from "@/components/QueryContent";
import Screen from "@/components/Screen";
import SignedOutState from "@/components/SignedOutState";
import { useSession } from "@/hooks/useSession";
import { useInbox } from "@/lib/api/notifications";
import InboxList from "./components/InboxList";

export default function NotificationsPage({
  navigation,
}: StackPageProps<"Notifications">): ReactElement {
  const { t } = useTranslation(["notifications", "common"]);
  const { isSignedIn } = useSession();
  const query = useInbox();

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <IconButton
          icon="sliders"
          accessibilityLabel={t("common:screens.NotificationSettings")}
          onPress={() => navigation.navigate("NotificationSettings")}
        />
      ),
    });
  }, [navigation, t]);

  if (!isSignedIn) {
    return (
      <Screen>
        <SignedOutState
          icon="bell"
          title={t("inbox.signedOutTitle")}
          message={t("inbox.signedOutMessage")}
        />
      </Screen>
    );
  }

  if (query.data && query.data.notifications.length > 0) {
    return <InboxList inbox={query.data} query={query} />;
  }

  return (
    <Screen onRefresh={query.refetch}>
      {query.data && <OfflineBanner query={query} />}
      <QueryContent query={query} skeleton={<CardListSkeleton />}>
        {() => (
          <EmptyState icon="bell" title={t("inbox.emptyTitle")} message={t("inbox.emptyMessage")} />
        )}
      </QueryContent>
    </Screen>
  );
}
