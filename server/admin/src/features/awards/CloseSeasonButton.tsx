import type { ReactElement } from "react";
import { useNotify, useRefresh, useTranslate } from "react-admin";
import { closeSeason } from "../../api/generated/sdk.gen.ts";
import { ConfirmButton } from "../../components/ConfirmButton.tsx";

type Props = { seasonId: string; leaderTitle: string };

export function CloseSeasonButton({ seasonId, leaderTitle }: Props): ReactElement {
  const translate = useTranslate();
  const notify = useNotify();
  const refresh = useRefresh();

  async function confirmClosing(): Promise<void> {
    await closeSeason({ path: { id: seasonId } });
    notify("awards.close.done", { type: "success" });
    refresh();
  }

  return (
    <ConfirmButton
      variant="outlined"
      title={translate("awards.close.title")}
      label={translate("awards.close.action")}
      onConfirm={confirmClosing}
    >
      {translate("awards.close.description", { title: leaderTitle })}
    </ConfirmButton>
  );
}
