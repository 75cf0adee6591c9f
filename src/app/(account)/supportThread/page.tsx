import { useIsFocused } from "@react-navigation/native";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StackPageProps } from "@/app/navigation";
import Composer from "@/components/Composer";
import QueryContent from "@/components/QueryContent";
import Screen from "@/components/Screen";
import SignedOutState from "@/components/SignedOutState";
import { useDraft } from "@/hooks/useDraft";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useSession } from "@/hooks/useSession";
import { getErrorMessage } from "@/lib/api/errors";
import {
  useMarkSupportThreadRead,
  useReplyToSupportThread,
  useSupportThread,
} from "@/lib/api/support";
import { MAX_SUPPORT_MESSAGE_LENGTH } from "@/lib/messageLength";
import Conversation from "./components/Conversation";
import ConversationSkeleton from "./components/ConversationSkeleton";

export default function SupportThreadPage({
  route,
}: StackPageProps<"SupportThread">): ReactElement {
  const { threadId } = route.params;
  const { t } = useTranslation("support");
  const { isSignedIn } = useSession();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const query = useSupportThread(threadId);
  const reply = useReplyToSupportThread(threadId);
  const { mutate: markRead } = useMarkSupportThreadRead();
  const draft = useDraft();

  const shouldMarkRead = isSignedIn && isFocused && isOnline && query.data?.hasUnreadReply;
  useEffect(() => {
    if (shouldMarkRead) markRead(threadId);
  }, [shouldMarkRead, markRead, threadId]);

  if (!isSignedIn) {
    return (
      <Screen>
        <SignedOutState
          icon="life-buoy"
          title={t("signedOutTitle")}
          message={t("signedOutMessage")}
        />
      </Screen>
    );
  }

  function sendReply(): void {
    const message = draft.getMessage();
    reply.mutate(message, { onSuccess: () => draft.markSent(message) });
  }

  const composer = query.data && (
    <Composer
      label={t("thread.inputLabel")}
      placeholder={t("thread.placeholder")}
      text={draft.text}
      maxLength={MAX_SUPPORT_MESSAGE_LENGTH}
      onChangeText={draft.setText}
      onSend={sendReply}
      isSending={reply.isPending}
      error={reply.isError ? getErrorMessage(reply.error) : undefined}
    />
  );

  return (
    <Screen isScrollable={!query.data} footer={composer}>
      <QueryContent query={query} skeleton={<ConversationSkeleton />}>
        {(thread) => <Conversation thread={thread} query={query} />}
      </QueryContent>
    </Screen>
  );
}
