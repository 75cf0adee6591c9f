import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "@/components/EmptyState";
import type { IconName } from "@/components/Icon";
import { useIsOnline } from "@/hooks/useIsOnline";
import { getErrorBody, getErrorKind, type ErrorKind } from "@/lib/api/errors";

type Props = { error: unknown; onRetry: () => void; isRetrying?: boolean };

const errorIcons: Record<ErrorKind, IconName> = {
  offline: "wifi-off",
  unreachable: "cloud-off",
  timeout: "clock",
  busy: "users",
  other: "alert-triangle",
};

export default function ErrorState({ error, onRetry, isRetrying }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const kind = isOnline ? getErrorKind(error) : "offline";
  const serverMessage = kind === "other" ? getErrorBody(error)?.message : undefined;

  return (
    <EmptyState
      icon={errorIcons[kind]}
      title={t(`errors.${kind}.title`)}
      message={serverMessage ?? t(`errors.${kind}.hint`)}
      action={{ label: t("retry"), onPress: onRetry, isBusy: isRetrying }}
    />
  );
}
