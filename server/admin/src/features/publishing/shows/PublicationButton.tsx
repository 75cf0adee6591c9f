import { Button, Tooltip } from "@mui/material";
import { type ReactElement, useState } from "react";
import { useNotify, useRefresh, useTranslate } from "react-admin";
import { useFormState } from "react-hook-form";
import { publishShow, unpublishShow } from "../../../api/generated/sdk.gen.ts";
import type { StaffShow } from "../../../api/generated/types.gen.ts";
import { ConfirmDialog } from "../../../components/ConfirmDialog.tsx";

export function PublicationButton({ show }: { show: StaffShow }): ReactElement {
  const translate = useTranslate();
  const notify = useNotify();
  const refresh = useRefresh();
  const { isDirty } = useFormState();
  const [isConfirming, setIsConfirming] = useState(false);
  const messageKey = `publishing.shows.${show.published ? "unpublish" : "publish"}`;

  async function togglePublication(): Promise<void> {
    await (show.published ? unpublishShow : publishShow)({ path: { id: show.id } });
    notify(`${messageKey}.done`);
    refresh();
  }

  return (
    <>
      <Tooltip describeChild title={isDirty ? translate("publishing.shows.saveFirst") : ""}>
        <span>
          <Button
            variant={show.published ? "outlined" : "contained"}
            disabled={isDirty}
            onClick={() => setIsConfirming(true)}
          >
            {translate(`${messageKey}.action`)}
          </Button>
        </span>
      </Tooltip>
      {isConfirming && (
        <ConfirmDialog
          title={translate(`${messageKey}.title`)}
          confirmLabel={translate(`${messageKey}.action`)}
          onConfirm={togglePublication}
          onClose={() => setIsConfirming(false)}
        >
          {translate(`${messageKey}.description`)}
        </ConfirmDialog>
      )}
    </>
  );
}
