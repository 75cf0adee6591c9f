import { Button } from "@mui/material";
import { type ReactElement, useState } from "react";
import {
  useDelete,
  useNotify,
  useRecordContext,
  useRedirect,
  useResourceContext,
  useTranslate,
} from "react-admin";
import { ConfirmDialog } from "./ConfirmDialog.tsx";

type Props = { confirmTitle: string };

/** Deletes the record in context after a confirm step. Renders nothing on a create page. */
export function DeleteRecordButton({ confirmTitle }: Props): ReactElement | null {
  const translate = useTranslate();
  const notify = useNotify();
  const redirect = useRedirect();
  const resource = useResourceContext();
  const id = useRecordContext()?.id;
  const [deleteOne] = useDelete();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!id) return null;

  async function deleteRecord(): Promise<void> {
    await deleteOne(resource, { id }, { returnPromise: true });
    notify("ra.notification.deleted");
    redirect("list", resource);
  }

  return (
    <>
      <Button color="error" onClick={() => setIsConfirming(true)}>
        {translate("ra.action.delete")}
      </Button>
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={confirmTitle}
          confirmLabel={translate("ra.action.delete")}
          onConfirm={deleteRecord}
          onClose={() => setIsConfirming(false)}
        >
          {translate("common.irreversible")}
        </ConfirmDialog>
      )}
    </>
  );
}
