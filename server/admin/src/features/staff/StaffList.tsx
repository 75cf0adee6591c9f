import type { ReactElement } from "react";
import { DataTable, SearchInput, useTranslate } from "react-admin";
import type { StaffMember } from "../../api/generated/types.gen.ts";
import { CreateLink } from "../../components/CreateLink.tsx";
import { ListPage } from "../../components/ListPage.tsx";
import { NoResults } from "../../components/NoResults.tsx";
import { StatusChip } from "../../components/StatusChip.tsx";

const Column = DataTable.Col<StaffMember>;
const filters = [<SearchInput key="q" source="q" alwaysOn />];

export function StaffList(): ReactElement {
  const translate = useTranslate();
  return (
    <ListPage
      title={translate("staff.title")}
      subtitle={translate("staff.subtitle")}
      actions={<CreateLink resource="members" label={translate("staff.create")} />}
      filters={filters}
      sort={{ field: "name", order: "ASC" }}
    >
      <DataTable bulkActionButtons={false} empty={<NoResults />}>
        <Column source="name" label="staff.name" render={(member) => <b>{member.name}</b>} />
        <Column source="email" label="staff.email" />
        <Column
          source="role"
          label="staff.role"
          render={(member) => translate(`common.roles.${member.role}`)}
        />
        <Column
          source="isActive"
          label="staff.access"
          render={({ isActive }) => (
            <StatusChip
              tone={isActive ? "success" : "neutral"}
              label={translate(isActive ? "staff.active" : "staff.deactivated")}
            />
          )}
        />
      </DataTable>
    </ListPage>
  );
}
