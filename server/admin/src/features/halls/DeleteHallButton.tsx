import type { ReactElement } from "react";
import { useTranslate } from "react-admin";
import { deleteHall } from "../../api/generated/sdk.gen.ts";
import type { StaffHall } from "../../api/generated/types.gen.ts";
import { ConfirmButton } from "../../components/ConfirmButton.tsx";
import { translateText } from "../../lib/locale.ts";

type Props = { hall: StaffHall; onDeleted: () => void };

export function DeleteHallButton({ hall, onDeleted }: Props): ReactElement {
  const translate = useTranslate();
  return (
    <ConfirmButton
      isDestructive
      title={translate("halls.editor.deleteTitle", { name: translateText(hall.name) })}
      label={translate("halls.editor.delete")}
      onConfirm={() => deleteHall({ path: { id: hall.id } }).then(onDeleted)}
    >
      {translate("halls.editor.deleteDescription")}
    </ConfirmButton>
  );
}
