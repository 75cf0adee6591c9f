import { Checkbox, FormControlLabel, Stack } from "@mui/material";
import { type ReactElement, useState } from "react";
import { useTranslate } from "react-admin";
import { deleteViewerAccount } from "../../api/generated/sdk.gen.ts";
import type { AccountPreview } from "../../api/generated/types.gen.ts";
import { ConfirmDialog } from "../../components/ConfirmDialog.tsx";
import { formatKzt } from "../../lib/formatKzt.ts";

type Props = { account: AccountPreview; onDeleted: () => void; onClose: () => void };

export function DeleteAccountDialog({ account, onDeleted, onClose }: Props): ReactElement {
  const translate = useTranslate();
  const [shouldRefundOrders, setShouldRefundOrders] = useState(false);
  const refundableKzt = account.openOrders
    .filter((order) => order.refundState === "available")
    .reduce((sum, order) => sum + order.totalKzt, 0);

  async function deleteAccount(): Promise<void> {
    await deleteViewerAccount({
      path: { id: account.userId },
      query: { refundOrders: shouldRefundOrders ? "true" : "false" },
    });
    onDeleted();
  }

  return (
    <ConfirmDialog
      isDestructive
      title={translate("accounts.confirmTitle", { email: account.email })}
      confirmLabel={translate("accounts.delete")}
      onConfirm={deleteAccount}
      onClose={onClose}
    >
      <Stack gap={2}>
        <div>{translate("accounts.confirmDescription")}</div>
        {refundableKzt > 0 && (
          <FormControlLabel
            label={translate("accounts.refundOrders", { amount: formatKzt(refundableKzt) })}
            control={
              <Checkbox
                checked={shouldRefundOrders}
                onChange={(_event, isChecked) => setShouldRefundOrders(isChecked)}
              />
            }
          />
        )}
      </Stack>
    </ConfirmDialog>
  );
}
