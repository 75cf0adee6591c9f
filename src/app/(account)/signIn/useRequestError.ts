import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCountdown } from "@/hooks/useCountdown";
import {
  getErrorKind,
  getErrorMessage,
  getErrorStatus,
  getRetryAfterSeconds,
} from "@/lib/api/errors";
import { formatCountdown } from "@/lib/formatDate";

const DEFAULT_WAIT_SECONDS = 60;

type RequestError = {
  errorMessage: string | null;
  /** Set during the wait that a 429 asked for. */
  waitMessage: string | null;
  showError: (error: unknown) => void;
  clearError: () => void;
};

export function useRequestError(): RequestError {
  const { t } = useTranslation(["signIn", "common"]);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const wait = useCountdown();

  function showError(error: unknown): void {
    if (getErrorStatus(error) === 429)
      wait.start(getRetryAfterSeconds(error) ?? DEFAULT_WAIT_SECONDS);
    else if (getErrorKind(error) === "unreachable") setErrorMessage(t("common:offline"));
    else setErrorMessage(getErrorMessage(error));
  }

  function clearError(): void {
    setErrorMessage(null);
    wait.start(0);
  }

  const waitMessage =
    wait.secondsLeft > 0 ? t("rateLimited", { time: formatCountdown(wait.secondsLeft) }) : null;
  return { errorMessage, waitMessage, showError, clearError };
}
