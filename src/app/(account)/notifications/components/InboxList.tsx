import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import Button from "@/components/Button";
import CardList from "@/components/CardList";
import OfflineBanner from "@/components/OfflineBanner";
import Text from "@/components/Text";
import { spacing } from "@/constants/layout";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useOpenNotification } from "@/hooks/useOpenNotification";
import { useToast } from "@/hooks/useToast";
import { getErrorMessage } from "@/lib/api/errors";
import { useMarkNotificationsRead, type Inbox } from "@/lib/api/notifications";
import NotificationCard from "./NotificationCard";

type Props = { inbox: Inbox; query: UseInfiniteQueryResult<Inbox> };

export default function InboxList({ inbox, query }: Props): ReactElement {
  const { t } = useTranslation(["notifications", "common"]);
  const isOnline = useIsOnline();
  const showToast = useToast();
  const openNotification = useOpenNotification();
  const readUpdate = useMarkNotificationsRead();

  function markAllRead(): void {
    readUpdate.mutate({}, { onError: (error) => showToast(getErrorMessage(error), "error") });
  }

  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  const header = (
    <>
      <OfflineBanner query={query} />
      {inbox.unreadCount > 0 && (
        <View style={styles.summary}>
          <Text variant="bodyStrong" color="textSecondary">
            {t("inbox.unreadCount", { count: inbox.unreadCount })}
          </Text>
          <Button
            variant="link"
            label={t("inbox.markAllRead")}
            isBusy={readUpdate.isPending}
            isDisabled={!isOnline}
            onPress={markAllRead}
            style={styles.markAllButton}
          />
        </View>
      )}
    </>
  );

  return (
    <CardList
      data={inbox.notifications}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <NotificationCard
          notification={item}
          onPress={() =>
            openNotification({
              target: item.target,
              notificationId: item.isRead ? undefined : item.id,
            })
          }
        />
      )}
      header={header}
      ListFooterComponent={
        query.isFetchingNextPage ? <ActivityIndicator aria-label={t("common:loading")} /> : null
      }
      onEndReached={loadNextPage}
      onRefresh={query.refetch}
    />
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    marginVertical: -spacing.sm,
    paddingLeft: spacing.xs,
  },
  markAllButton: { paddingHorizontal: spacing.xs },
});
