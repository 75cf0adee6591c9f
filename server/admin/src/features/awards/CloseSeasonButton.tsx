import { Button } from "@mui/material";
import { type ReactElement, useState } from "react";
import { useNotify, useRefresh, useTranslate } from "react-admin";
import { closeSeason } from "../../api/generated/sdk.gen.ts";
import { ConfirmDialog } from "../../components/ConfirmDialog.tsx";

type Props = { seasonId: string; leaderTitle: string };

export function CloseSeasonButton({ seasonId, leaderTitle }: Props): ReactElement {
  const translate = useTranslate();
  const notify = useNotify();
  const refresh = useRefresh();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmClosing(): Promise<void> {
    await closeSeason({ path: { id: seasonId } });
    notify("awards.close.done", { type: "success" });
    refresh();
  }

  return (
    <>
      <Button variant="outlined" onClick={() => setIsConfirming(true)}>
        {translate("awards.close.action")}
      </Button>
      {isConfirming && (
        <ConfirmDialog
          title={translate("awards.close.title")}
          confirmLabel={translate("awards.close.action")}
          onConfirm={confirmClosing}
          onClose={() => setIsConfirming(false)}
        >
          {translate("awards.close.description", { title: leaderTitle })}
        </ConfirmDialog>
      )}
    </>
  );
}
