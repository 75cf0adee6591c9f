import type { ReactElement } from "react";
import { useNotify, useRedirect, useTranslate } from "react-admin";
import { duplicatePerformance } from "../../../api/generated/sdk.gen.ts";
import type { StaffPerformance } from "../../../api/generated/types.gen.ts";
import { StartTimeDialog } from "./StartTimeDialog.tsx";

type Props = { performance: StaffPerformance; onClose: () => void };

export function DuplicateDialog({ performance, onClose }: Props): ReactElement {
  const translate = useTranslate();
  const notify = useNotify();
  const redirect = useRedirect();

  async function createCopy(localStartsAt: string): Promise<void> {
    const { data: copy } = await duplicatePerformance({
      path: { id: performance.id },
      body: { localStartsAt },
    });
    notify("publishing.duplicate.done");
    redirect("show", "performances", copy.id);
  }

  return (
    <StartTimeDialog
      performance={performance}
      title={translate("publishing.duplicate.title")}
      confirmLabel={translate("publishing.duplicate.action")}
      onConfirm={createCopy}
      onClose={onClose}
    >
      <div>{translate("publishing.duplicate.description")}</div>
    </StartTimeDialog>
  );
}
