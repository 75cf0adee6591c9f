import { Skeleton, Stack } from "@mui/material";
import type { ReactElement } from "react";
import { useTranslate } from "react-admin";

export function LoadingState(): ReactElement {
  const translate = useTranslate();
  return (
    <Stack spacing={2} role="progressbar" aria-label={translate("common.loading")}>
      <Skeleton variant="rounded" width="35%" height={36} />
      <Skeleton variant="rounded" height={120} />
      <Skeleton variant="rounded" height={240} />
    </Stack>
  );
}
