import { FlashList, type FlashListRef } from "@shopify/flash-list";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement, Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Button from "@/components/Button";
import EmptyState from "@/components/EmptyState";
import OfflineBanner from "@/components/OfflineBanner";
import PullToRefresh from "@/components/PullToRefresh";
import { SCREEN_PADDING, spacing } from "@/constants/layout";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { Post } from "@/lib/api/generated/types.gen";
import { usePostingStatus, type Discussion } from "@/lib/api/posts";
import PostCard from "./PostCard";
import ShowSummary from "./ShowSummary";

type Props = {
  ref: Ref<FlashListRef<Post>>;
  showId: string;
  discussion: Discussion;
  query: UseInfiniteQueryResult<Discussion>;
  onSelectPost: (post: Post) => void;
};

export default function PostList({
  ref,
  showId,
  discussion,
  query,
  onSelectPost,
}: Props): ReactElement {
  const { t } = useTranslation("discussion");
  const isOnline = useIsOnline();
  const isSuspended = usePostingStatus().data?.isSuspended ?? false;

  function loadOlderPosts(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <FlashList
      ref={ref}
      data={discussion.posts}
      keyExtractor={(post) => post.id}
      renderItem={({ item }) => <PostCard post={item} onOpenActions={() => onSelectPost(item)} />}
      onEndReached={loadOlderPosts}
      onEndReachedThreshold={1}
      // The default would keep a new post above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <OfflineBanner query={query} />
          <ShowSummary showId={showId} postCount={discussion.total} />
        </View>
      }
      ListEmptyComponent={
        isSuspended ? null : (
          <EmptyState icon="message-circle" title={t("emptyTitle")} message={t("emptyMessage")} />
        )
      }
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            variant="link"
            label={t("olderPosts")}
            isBusy={query.isFetchingNextPage}
            isDisabled={!isOnline}
            onPress={loadOlderPosts}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingVertical: spacing.sm },
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
