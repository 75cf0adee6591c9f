import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Button from "@/components/Button";
import Text from "@/components/Text";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { useCountdown } from "@/hooks/useCountdown";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useToast } from "@/hooks/useToast";
import { getErrorMessage, getRetryAfterSeconds } from "@/lib/api/errors";
import { requestSignInCode } from "@/lib/api/generated/sdk.gen";
import { formatCountdown } from "@/lib/formatDate";

const RESEND_INTERVAL_SECONDS = 60;

type Props = { email: string; onCodeSent: () => void };

export default function ResendButton({ email, onCodeSent }: Props): ReactElement {
  const { t } = useTranslation("signIn");
  const isOnline = useIsOnline();
  const showToast = useToast();
  const countdown = useCountdown(RESEND_INTERVAL_SECONDS);

  const resend = useMutation({
    mutationFn: () => requestSignInCode({ body: { email } }),
    onSuccess: () => {
      countdown.start(RESEND_INTERVAL_SECONDS);
      showToast(t("codeResent"));
      onCodeSent();
    },
    onError: (error) => {
      countdown.start(getRetryAfterSeconds(error) ?? 0);
      showToast(getErrorMessage(error), "error");
    },
  });

  if (countdown.secondsLeft > 0) {
    return (
      <Text color="textSecondary" align="center" style={styles.countdown}>
        {t("resendCountdown", { time: formatCountdown(countdown.secondsLeft) })}
      </Text>
    );
  }

  return (
    <Button
      variant="link"
      label={t("resend")}
      isBusy={resend.isPending}
      isDisabled={!isOnline}
      onPress={resend.mutate}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 11, fontVariant: ["tabular-nums"] },
});
