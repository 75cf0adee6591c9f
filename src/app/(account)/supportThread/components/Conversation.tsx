import type { UseQueryResult } from "@tanstack/react-query";
import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import OfflineBanner from "@/components/OfflineBanner";
import Text from "@/components/Text";
import { SCREEN_PADDING, spacing } from "@/constants/layout";
import type { SupportThread } from "@/lib/api/generated/types.gen";
import MessageBubble from "./MessageBubble";
import ThreadSummary from "./ThreadSummary";

type Props = { thread: SupportThread; query: UseQueryResult<SupportThread> };

/** Keeps the latest message in view when one arrives and when the keyboard opens. */
export default function Conversation({ thread, query }: Props): ReactElement {
  const { t } = useTranslation("support");
  const scrollRef = useRef<ScrollView>(null);

  function scrollToLatest(): void {
    scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={scrollToLatest}
      onLayout={scrollToLatest}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <ThreadSummary thread={thread} />
      {thread.messages.map((message) => (
        <MessageBubble key={message.id} message={message} />
      ))}
      {thread.status !== "answered" && (
        <Text variant="caption" color="textSecondary" align="center" style={styles.note}>
          {t(`thread.${thread.status}`)}
        </Text>
      )}
      <OfflineBanner query={query} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: SCREEN_PADDING, paddingTop: spacing.sm },
  note: { paddingHorizontal: spacing.xl },
});
