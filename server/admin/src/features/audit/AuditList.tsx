import HistoryOutlined from "@mui/icons-material/HistoryOutlined";
import { Link as TextLink } from "@mui/material";
import { endOfDay, parseISO } from "date-fns";
import type { ReactElement } from "react";
import {
  AutocompleteInput,
  DataTable,
  DateInput,
  ReferenceInput,
  SearchInput,
  SelectInput,
  useTranslate,
} from "react-admin";
import { Link } from "react-router-dom";
import type { AuditEntry } from "../../api/generated/types.gen.ts";
import { Caption } from "../../components/Caption.tsx";
import { EmptyState } from "../../components/EmptyState.tsx";
import { ListPage } from "../../components/ListPage.tsx";
import { NoResults } from "../../components/NoResults.tsx";
import { VenueTime } from "../../components/VenueTime.tsx";
import { createChoices } from "../../lib/createChoices.ts";
import { formatLocalTime } from "../../lib/formatTime.ts";
import { actionNames } from "./actionNames.ts";
import { describeDetails, getEntityPath } from "./describeEntry.ts";

const Column = DataTable.Col<AuditEntry>;
const actionChoices = createChoices("audit.actions", Object.keys(actionNames));

const filters = [
  <SearchInput key="q" source="q" sx={{ width: 170 }} alwaysOn />,
  <AutocompleteInput
    key="action"
    source="action"
    label="audit.action"
    choices={actionChoices}
    sx={{ width: 200 }}
    alwaysOn
  />,
  <ReferenceInput
    key="staffId"
    source="staffId"
    reference="members"
    sort={{ field: "name", order: "ASC" }}
    perPage={200}
    alwaysOn
  >
    <SelectInput label="audit.staffMember" sx={{ width: 160 }} />
  </ReferenceInput>,
  <DateInput
    key="from"
    source="from"
    label="audit.from"
    parse={(date) => (date ? parseISO(date).toISOString() : null)}
    alwaysOn
  />,
  <DateInput
    key="to"
    source="to"
    label="audit.to"
    parse={(date) => (date ? endOfDay(parseISO(date)).toISOString() : null)}
    alwaysOn
  />,
];

function Action({ entry }: { entry: AuditEntry }): ReactElement {
  const translate = useTranslate();
  return (
    <>
      <b>{translate(`audit.actions.${entry.action}`)}</b>
      <Caption>{describeDetails(entry.details, translate)}</Caption>
    </>
  );
}

function Entity({ entry }: { entry: AuditEntry }): ReactElement {
  const path = getEntityPath(entry);
  if (!entry.entityName) return <>—</>;
  return (
    <>
      {path ? (
        <TextLink component={Link} to={path} underline="hover">
          {entry.entityName}
        </TextLink>
      ) : (
        entry.entityName
      )}
      {entry.performanceStartsAt && (
        <Caption>
          <VenueTime value={entry.performanceStartsAt} />
        </Caption>
      )}
    </>
  );
}

export function AuditList(): ReactElement {
  const translate = useTranslate();
  return (
    <ListPage
      title={translate("audit.title")}
      subtitle={translate("audit.subtitle")}
      filters={filters}
      sort={{ field: "createdAt", order: "DESC" }}
      empty={
        <EmptyState
          icon={HistoryOutlined}
          title={translate("audit.emptyTitle")}
          description={translate("audit.emptyDescription")}
        />
      }
    >
      <DataTable bulkActionButtons={false} empty={<NoResults />} rowClick={false}>
        <Column
          source="createdAt"
          label="audit.time"
          render={(entry) => formatLocalTime(entry.createdAt)}
          sx={{ whiteSpace: "nowrap" }}
        />
        <Column
          label="audit.staffMember"
          render={(entry) => entry.staffName ?? translate("audit.serverCommand")}
        />
        <Column label="audit.action" render={(entry) => <Action entry={entry} />} />
        <Column label="audit.entity" render={(entry) => <Entity entry={entry} />} />
      </DataTable>
    </ListPage>
  );
}
