import type { ReactElement } from "react";
import { useNotify, useRefresh, useTranslate } from "react-admin";
import { suspendPosting } from "../../api/generated/sdk.gen.ts";
import { ConfirmButton } from "../../components/ConfirmButton.tsx";

type Props = { userId: string; email: string };

export function SuspendButton({ userId, email }: Props): ReactElement {
  const translate = useTranslate();
  const notify = useNotify();
  const refresh = useRefresh();

  async function suspendAuthor(): Promise<void> {
    await suspendPosting({ path: { id: userId } });
    notify("moderation.suspend.done", { type: "success" });
    refresh();
  }

  return (
    <ConfirmButton
      size="small"
      isDestructive
      title={translate("moderation.suspend.title", { email })}
      label={translate("moderation.suspend.label")}
      onConfirm={suspendAuthor}
    >
      {translate("moderation.suspend.description")}
    </ConfirmButton>
  );
}
