import { Tooltip } from "@mui/material";
import type { ReactElement } from "react";
import { useNotify, useRefresh, useTranslate } from "react-admin";
import { useFormState } from "react-hook-form";
import { publishShow, unpublishShow } from "../../../api/generated/sdk.gen.ts";
import type { StaffShow } from "../../../api/generated/types.gen.ts";
import { ConfirmButton } from "../../../components/ConfirmButton.tsx";

export function PublicationButton({ show }: { show: StaffShow }): ReactElement {
  const translate = useTranslate();
  const notify = useNotify();
  const refresh = useRefresh();
  const { isDirty } = useFormState();
  const messageKey = `publishing.shows.${show.published ? "unpublish" : "publish"}`;

  async function togglePublication(): Promise<void> {
    await (show.published ? unpublishShow : publishShow)({ path: { id: show.id } });
    notify(`${messageKey}.done`);
    refresh();
  }

  return (
    <Tooltip describeChild title={isDirty ? translate("publishing.shows.saveFirst") : ""}>
      <span>
        <ConfirmButton
          variant={show.published ? "outlined" : "contained"}
          disabled={isDirty}
          label={translate(`${messageKey}.action`)}
          title={translate(`${messageKey}.title`)}
          onConfirm={togglePublication}
        >
          {translate(`${messageKey}.description`)}
        </ConfirmButton>
      </span>
    </Tooltip>
  );
}
