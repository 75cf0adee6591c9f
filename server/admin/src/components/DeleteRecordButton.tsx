import type { ReactElement } from "react";
import {
  useDelete,
  useNotify,
  useRecordContext,
  useRedirect,
  useResourceContext,
  useTranslate,
} from "react-admin";
import { ConfirmButton } from "./ConfirmButton.tsx";

type Props = { confirmTitle: string };

/** Deletes the record in context after a confirm step. Renders nothing on a create page. */
export function DeleteRecordButton({ confirmTitle }: Props): ReactElement | null {
  const translate = useTranslate();
  const notify = useNotify();
  const redirect = useRedirect();
  const resource = useResourceContext();
  const id = useRecordContext()?.id;
  const [deleteOne] = useDelete();
  if (!id) return null;

  async function deleteRecord(): Promise<void> {
    await deleteOne(resource, { id }, { returnPromise: true });
    notify("ra.notification.deleted");
    redirect("list", resource);
  }

  return (
    <ConfirmButton
      isDestructive
      title={confirmTitle}
      label={translate("ra.action.delete")}
      onConfirm={deleteRecord}
    >
      {translate("common.irreversible")}
    </ConfirmButton>
  );
}
