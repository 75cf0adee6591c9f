import type { FlashListRef } from "@shopify/flash-list";
import { useLayoutEffect, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StackPageProps } from "@/app/navigation";
import IconButton from "@/components/IconButton";
import QueryContent from "@/components/QueryContent";
import Screen from "@/components/Screen";
import type { Post } from "@/lib/api/generated/types.gen";
import { useDiscussion } from "@/lib/api/posts";
import DeletePostModal from "./components/DeletePostModal";
import DiscussionSkeleton from "./components/DiscussionSkeleton";
import PostActionsSheet from "./components/PostActionsSheet";
import PostComposer from "./components/PostComposer";
import PostList from "./components/PostList";
import RulesSheet from "./components/RulesSheet";

export default function DiscussionPage({
  route,
  navigation,
}: StackPageProps<"Discussion">): ReactElement {
  const { showId } = route.params;
  const { t } = useTranslation("discussion");
  const query = useDiscussion(showId);
  const listRef = useRef<FlashListRef<Post>>(null);
  const [selectedPost, setSelectedPost] = useState<Post | null>(null);
  const [areRulesVisible, setAreRulesVisible] = useState(false);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <IconButton
          icon="info"
          accessibilityLabel={t("rules.title")}
          onPress={() => setAreRulesVisible(true)}
        />
      ),
    });
  }, [navigation, t]);

  const composer = (
    <PostComposer showId={showId} onPosted={() => listRef.current?.scrollToOffset({ offset: 0 })} />
  );

  return (
    <Screen isScrollable={!query.data} footer={composer}>
      <QueryContent query={query} skeleton={<DiscussionSkeleton />}>
        {(discussion) => (
          <PostList
            ref={listRef}
            showId={showId}
            discussion={discussion}
            query={query}
            onSelectPost={setSelectedPost}
          />
        )}
      </QueryContent>
      <DeletePostModal
        post={selectedPost?.isOwn ? selectedPost : null}
        onClose={() => setSelectedPost(null)}
      />
      <PostActionsSheet
        post={selectedPost?.isOwn ? null : selectedPost}
        onClose={() => setSelectedPost(null)}
      />
      <RulesSheet isVisible={areRulesVisible} onClose={() => setAreRulesVisible(false)} />
    </Screen>
  );
}
