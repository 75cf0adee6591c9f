import { Stack } from "@mui/material";
import { type ReactElement, useState } from "react";
import { useNotify, useRedirect, useTranslate } from "react-admin";
import { duplicatePerformance } from "../../../api/generated/sdk.gen.ts";
import type { StaffPerformance } from "../../../api/generated/types.gen.ts";
import { ConfirmDialog } from "../../../components/ConfirmDialog.tsx";
import { StartTimeField } from "./StartTimeField.tsx";

type Props = { performance: StaffPerformance; onClose: () => void };

export function DuplicateDialog({ performance, onClose }: Props): ReactElement {
  const translate = useTranslate();
  const notify = useNotify();
  const redirect = useRedirect();
  const [localStartsAt, setLocalStartsAt] = useState(performance.localStartsAt);

  async function createCopy(): Promise<void> {
    const { data: copy } = await duplicatePerformance({
      path: { id: performance.id },
      body: { localStartsAt },
    });
    notify("publishing.duplicate.done");
    redirect("show", "performances", copy.id);
  }

  return (
    <ConfirmDialog
      title={translate("publishing.duplicate.title")}
      confirmLabel={translate("publishing.duplicate.action")}
      isConfirmDisabled={localStartsAt === performance.localStartsAt}
      onConfirm={createCopy}
      onClose={onClose}
    >
      <Stack spacing={2.5}>
        <div>{translate("publishing.duplicate.description")}</div>
        <StartTimeField
          timeZone={performance.timeZone}
          value={localStartsAt}
          onChange={setLocalStartsAt}
        />
      </Stack>
    </ConfirmDialog>
  );
}
