import type { ReactElement } from "react";
import { useTranslate } from "react-admin";
import type { SupportThreadStatus } from "../../api/generated/types.gen.ts";
import { StatusChip, type StatusTone } from "../../components/StatusChip.tsx";

const toneByStatus: Record<SupportThreadStatus, StatusTone> = {
  open: "warning",
  answered: "success",
  closed: "neutral",
};

export function ThreadStatus({ status }: { status: SupportThreadStatus }): ReactElement {
  const translate = useTranslate();
  return <StatusChip tone={toneByStatus[status]} label={translate(`support.statuses.${status}`)} />;
}
