import { Button } from "@mui/material";
import { type ReactElement, useState } from "react";
import { useTranslate } from "react-admin";
import { deleteHall } from "../../api/generated/sdk.gen.ts";
import type { StaffHall } from "../../api/generated/types.gen.ts";
import { ConfirmDialog } from "../../components/ConfirmDialog.tsx";
import { translateText } from "../../lib/locale.ts";

type Props = { hall: StaffHall; onDeleted: () => void };

export function DeleteHallButton({ hall, onDeleted }: Props): ReactElement {
  const translate = useTranslate();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button color="error" onClick={() => setIsConfirming(true)}>
        {translate("halls.editor.delete")}
      </Button>
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={translate("halls.editor.deleteTitle", { name: translateText(hall.name) })}
          confirmLabel={translate("halls.editor.delete")}
          onConfirm={() => deleteHall({ path: { id: hall.id } }).then(onDeleted)}
          onClose={() => setIsConfirming(false)}
        >
          {translate("halls.editor.deleteDescription")}
        </ConfirmDialog>
      )}
    </>
  );
}
