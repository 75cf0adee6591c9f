import CloudOffOutlined from "@mui/icons-material/CloudOffOutlined";
import { Button } from "@mui/material";
import type { ReactElement } from "react";
import { useTranslate } from "react-admin";
import { EmptyState } from "./EmptyState.tsx";

type Props = { error: { message: string } | null | undefined; onRetry: () => unknown };

export function ErrorState({ error, onRetry }: Props): ReactElement {
  const translate = useTranslate();
  return (
    <EmptyState
      icon={CloudOffOutlined}
      title={translate("common.loadFailed")}
      description={error?.message}
      action={
        <Button variant="contained" onClick={() => onRetry()}>
          {translate("common.retry")}
        </Button>
      }
    />
  );
}
