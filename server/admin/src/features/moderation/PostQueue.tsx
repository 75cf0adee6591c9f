import { Divider, Stack, Typography } from "@mui/material";
import type { ReactElement } from "react";
import { useListContext, useTranslate } from "react-admin";
import {
  dismissPostReports,
  hidePost,
  restorePost,
  resumePosting,
} from "../../api/generated/sdk.gen.ts";
import type { ModeratedPost } from "../../api/generated/types.gen.ts";
import { ShowTitle } from "../../components/ShowTitle.tsx";
import { StatusChip } from "../../components/StatusChip.tsx";
import { formatLocalTime } from "../../lib/formatTime.ts";
import { translateText } from "../../lib/locale.ts";
import { ActionButton } from "./ActionButton.tsx";
import { SuspendButton } from "./SuspendButton.tsx";

function PostActions({ post }: { post: ModeratedPost }): ReactElement {
  const { author } = post;
  const path = { id: post.id };
  return (
    <Stack direction="row" flexWrap="wrap" gap={1} mt={0.5}>
      {post.hidden ? (
        <ActionButton name="restore" variant="outlined" sendRequest={() => restorePost({ path })} />
      ) : (
        <ActionButton
          name="hide"
          variant={post.openReportCount > 0 ? "contained" : "outlined"}
          sendRequest={() => hidePost({ path })}
        />
      )}
      {post.openReportCount > 0 && (
        <ActionButton
          name="dismiss"
          variant="outlined"
          sendRequest={() => dismissPostReports({ path })}
        />
      )}
      {author?.isSuspended === true && (
        <ActionButton
          name="resume"
          sendRequest={() => resumePosting({ path: { id: author.userId } })}
        />
      )}
      {author?.isSuspended === false && (
        <SuspendButton userId={author.userId} email={author.email} />
      )}
    </Stack>
  );
}

function QueuedPost({ post }: { post: ModeratedPost }): ReactElement {
  const translate = useTranslate();
  const { author, openReportCount } = post;
  const authorParts = author
    ? [author.displayName, author.email]
    : [translate("moderation.deletedAuthor")];

  return (
    <Stack component="article" gap={0.75} p={2.5} sx={{ overflowWrap: "anywhere" }}>
      <Stack direction="row" alignItems="center" flexWrap="wrap" gap={1}>
        <ShowTitle>{translateText(post.showTitle)}</ShowTitle>
        {openReportCount > 0 && (
          <StatusChip
            tone="danger"
            label={translate("moderation.reportCount", { smart_count: openReportCount })}
          />
        )}
        {post.hidden && <StatusChip label={translate("moderation.hidden")} />}
        {author?.isSuspended && (
          <StatusChip tone="warning" label={translate("moderation.suspended")} />
        )}
      </Stack>
      <Typography variant="body2" color="textSecondary">
        {[...authorParts, formatLocalTime(post.createdAt)].filter(Boolean).join(" · ")}
      </Typography>
      <Typography
        whiteSpace="pre-wrap"
        maxWidth={760}
        color={author ? "textPrimary" : "textSecondary"}
      >
        {author ? post.text : translate("moderation.erasedText")}
      </Typography>
      <PostActions post={post} />
    </Stack>
  );
}

export function PostQueue(): ReactElement {
  const { data: posts = [] } = useListContext<ModeratedPost>();
  return (
    <Stack divider={<Divider />}>
      {posts.map((post) => (
        <QueuedPost key={post.id} post={post} />
      ))}
    </Stack>
  );
}
