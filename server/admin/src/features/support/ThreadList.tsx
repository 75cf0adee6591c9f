import SupportAgentOutlined from "@mui/icons-material/SupportAgentOutlined";
import { Link as TextLink, Typography } from "@mui/material";
import type { ReactElement } from "react";
import { DataTable, SearchInput, SelectInput, useTranslate } from "react-admin";
import { Link } from "react-router-dom";
import type { StaffSupportThread } from "../../api/generated/types.gen.ts";
import { Caption } from "../../components/Caption.tsx";
import { EmptyState } from "../../components/EmptyState.tsx";
import { ListPage } from "../../components/ListPage.tsx";
import { NoResults } from "../../components/NoResults.tsx";
import { createChoices } from "../../lib/createChoices.ts";
import { formatLocalTime } from "../../lib/formatTime.ts";
import { messages } from "./messages.ts";
import { ThreadStatus } from "./ThreadStatus.tsx";

const INBOX_POLL_INTERVAL_MS = 30_000;

const Column = DataTable.Col<StaffSupportThread>;

const { statuses, topics } = messages.en.support;
const filters = [
  <SearchInput key="q" source="q" alwaysOn />,
  <SelectInput
    key="status"
    source="status"
    label="support.status"
    choices={createChoices("support.statuses", Object.keys(statuses))}
    alwaysOn
  />,
  <SelectInput
    key="topic"
    source="topic"
    label="support.topic"
    choices={createChoices("support.topics", Object.keys(topics))}
    alwaysOn
  />,
];

function Viewer({ thread: { id, viewer } }: { thread: StaffSupportThread }): ReactElement {
  return (
    <>
      <TextLink
        component={Link}
        to={`/support-threads/${id}`}
        onClick={(event) => event.stopPropagation()}
        color="textPrimary"
        fontWeight={700}
        underline="hover"
      >
        {viewer.displayName || viewer.email}
      </TextLink>
      {viewer.displayName && <Caption>{viewer.email}</Caption>}
    </>
  );
}

export function ThreadList(): ReactElement {
  const translate = useTranslate();
  return (
    <ListPage
      title={translate("support.title")}
      subtitle={translate("support.subtitle")}
      filters={filters}
      sort={{ field: "status", order: "ASC" }}
      queryOptions={{ refetchInterval: INBOX_POLL_INTERVAL_MS }}
      empty={
        <EmptyState
          icon={SupportAgentOutlined}
          title={translate("support.emptyTitle")}
          description={translate("support.emptyDescription")}
        />
      }
    >
      <DataTable bulkActionButtons={false} empty={<NoResults />} rowClick="edit">
        <Column label="support.viewer" render={(thread) => <Viewer thread={thread} />} />
        <Column
          source="topic"
          label="support.topic"
          render={({ topic }) => translate(`support.topics.${topic}`)}
        />
        <Column
          label="support.lastMessage"
          render={(thread) => (
            <Typography variant="body2" noWrap maxWidth={280}>
              {thread.messages.at(-1)?.text}
            </Typography>
          )}
        />
        <Column
          source="status"
          label="support.status"
          render={({ status }) => <ThreadStatus status={status} />}
        />
        <Column
          source="updatedAt"
          label="support.updatedAt"
          render={({ updatedAt }) => formatLocalTime(updatedAt)}
          sx={{ whiteSpace: "nowrap" }}
        />
      </DataTable>
    </ListPage>
  );
}
