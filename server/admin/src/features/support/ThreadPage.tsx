import { Box, Stack, Typography } from "@mui/material";
import type { ReactElement } from "react";
import { useGetOne, useRefresh, useTranslate } from "react-admin";
import { useParams } from "react-router-dom";
import { closeSupportThread } from "../../api/generated/sdk.gen.ts";
import type { StaffSupportThread } from "../../api/generated/types.gen.ts";
import { ConfirmButton } from "../../components/ConfirmButton.tsx";
import { ErrorState } from "../../components/ErrorState.tsx";
import { LoadingState } from "../../components/LoadingState.tsx";
import { Page } from "../../components/Page.tsx";
import { Section } from "../../components/Section.tsx";
import { LinkedOrder } from "./LinkedOrder.tsx";
import { MessageList } from "./MessageList.tsx";
import { ReplyForm } from "./ReplyForm.tsx";
import { ThreadStatus } from "./ThreadStatus.tsx";

const THREAD_POLL_INTERVAL_MS = 10_000;

function CloseButton({ threadId }: { threadId: string }): ReactElement {
  const translate = useTranslate();
  const refresh = useRefresh();
  return (
    <ConfirmButton
      variant="outlined"
      title={translate("support.close.title")}
      label={translate("support.close.label")}
      onConfirm={() => closeSupportThread({ path: { id: threadId } }).then(() => refresh())}
    >
      {translate("support.close.description")}
    </ConfirmButton>
  );
}

export function ThreadPage(): ReactElement {
  const translate = useTranslate();
  const { id = "" } = useParams();
  const {
    data: thread,
    error,
    refetch,
  } = useGetOne<StaffSupportThread>(
    "support-threads",
    { id },
    { refetchInterval: THREAD_POLL_INTERVAL_MS },
  );
  if (!thread) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;

  const { viewer } = thread;
  return (
    <Page
      title={translate(`support.topics.${thread.topic}`)}
      subtitle={<ThreadStatus status={thread.status} />}
      backPath="/support-threads"
      actions={thread.status !== "closed" && <CloseButton threadId={id} />}
    >
      <Box
        display="grid"
        gap={2}
        alignItems="start"
        gridTemplateColumns={{ md: "minmax(0, 1fr) 300px" }}
      >
        <Section title={translate("support.conversation")}>
          <MessageList thread={thread} />
          <ReplyForm key={id} threadId={id} />
        </Section>
        <Stack gap={2} sx={{ overflowWrap: "anywhere" }}>
          <Section title={translate("support.viewer")}>
            <Typography fontWeight={700}>{viewer.displayName}</Typography>
            <Typography>{viewer.email}</Typography>
            <Typography variant="body2" color="textSecondary" mt={0.5}>
              {translate(`support.languages.${viewer.locale}`)}
            </Typography>
          </Section>
          <LinkedOrder order={thread.order} />
        </Stack>
      </Box>
    </Page>
  );
}
