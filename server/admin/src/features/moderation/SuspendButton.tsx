import { Button } from "@mui/material";
import { type ReactElement, useState } from "react";
import { useNotify, useRefresh, useTranslate } from "react-admin";
import { suspendPosting } from "../../api/generated/sdk.gen.ts";
import { ConfirmDialog } from "../../components/ConfirmDialog.tsx";

type Props = { userId: string; email: string };

export function SuspendButton({ userId, email }: Props): ReactElement {
  const translate = useTranslate();
  const notify = useNotify();
  const refresh = useRefresh();
  const [isConfirming, setIsConfirming] = useState(false);

  async function suspendAuthor(): Promise<void> {
    await suspendPosting({ path: { id: userId } });
    notify("moderation.suspend.done", { type: "success" });
    refresh();
  }

  return (
    <>
      <Button size="small" color="error" onClick={() => setIsConfirming(true)}>
        {translate("moderation.suspend.label")}
      </Button>
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={translate("moderation.suspend.title", { email })}
          confirmLabel={translate("moderation.suspend.label")}
          onConfirm={suspendAuthor}
          onClose={() => setIsConfirming(false)}
        >
          {translate("moderation.suspend.description")}
        </ConfirmDialog>
      )}
    </>
  );
}
