import CloudOffOutlined from "@mui/icons-material/CloudOffOutlined";
import { Button } from "@mui/material";
import type { ReactElement } from "react";
import { useTranslate } from "react-admin";
import { ApiError } from "../api/ApiError.ts";
import { EmptyState } from "./EmptyState.tsx";
import { NotFoundPage } from "./NotFoundPage.tsx";

type Props = { error: { message: string } | null | undefined; onRetry: () => unknown };

/** For a react-admin query that shows `ErrorState`: the default handler adds a toast or redirects. */
export const silentQueryOptions = { onError: (): void => undefined };

export function ErrorState({ error, onRetry }: Props): ReactElement {
  const translate = useTranslate();
  if (error instanceof ApiError && error.status === 404) return <NotFoundPage />;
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
