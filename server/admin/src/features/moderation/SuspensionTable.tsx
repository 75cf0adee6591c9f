import type { ReactElement } from "react";
import { DataTable } from "react-admin";
import { resumePosting } from "../../api/generated/sdk.gen.ts";
import type { PostingSuspension } from "../../api/generated/types.gen.ts";
import { formatLocalTime } from "../../lib/formatTime.ts";
import { ActionButton } from "./ActionButton.tsx";

const Column = DataTable.Col<PostingSuspension>;

export function SuspensionTable(): ReactElement {
  return (
    <DataTable bulkActionButtons={false} rowClick={false}>
      <Column
        label="moderation.viewer"
        render={({ displayName, email }) => [displayName, email].filter(Boolean).join(" · ")}
      />
      <Column
        source="suspendedAt"
        label="moderation.suspendedAt"
        render={({ suspendedAt }) => formatLocalTime(suspendedAt)}
      />
      <Column
        align="right"
        render={({ id }) => (
          <ActionButton
            name="resume"
            variant="outlined"
            sendRequest={() => resumePosting({ path: { id } })}
          />
        )}
      />
    </DataTable>
  );
}
