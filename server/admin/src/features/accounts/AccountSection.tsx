import { Button, Typography } from "@mui/material";
import { type ReactElement, useState } from "react";
import { useTranslate } from "react-admin";
import type { AccountPreview } from "../../api/generated/types.gen.ts";
import { Section } from "../../components/Section.tsx";
import { formatLocalTime } from "../../lib/formatTime.ts";
import { DeleteAccountDialog } from "./DeleteAccountDialog.tsx";
import { OpenOrderTable } from "./OpenOrderTable.tsx";

type Props = { account: AccountPreview; onDeleted: () => void };

export function AccountSection({ account, onDeleted }: Props): ReactElement {
  const translate = useTranslate();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Section
      title={[account.displayName, account.email].filter(Boolean).join(" · ")}
      description={translate("accounts.createdAt", { date: formatLocalTime(account.createdAt) })}
      sx={{ overflowWrap: "anywhere" }}
      actions={
        <Button variant="outlined" color="error" onClick={() => setIsConfirming(true)}>
          {translate("accounts.delete")}
        </Button>
      }
    >
      {account.openOrders.length > 0 ? (
        <OpenOrderTable orders={account.openOrders} />
      ) : (
        <Typography color="textSecondary">{translate("accounts.noOpenOrders")}</Typography>
      )}
      {isConfirming && (
        <DeleteAccountDialog
          account={account}
          onDeleted={onDeleted}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
