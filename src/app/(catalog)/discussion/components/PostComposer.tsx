import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import Button from "@/components/Button";
import Composer from "@/components/Composer";
import FieldError from "@/components/FieldError";
import { useCountdown } from "@/hooks/useCountdown";
import { useDraft, type DraftMessage } from "@/hooks/useDraft";
import { useRequireSignIn } from "@/hooks/useRequireSignIn";
import { getErrorCode, getErrorMessage, getRetryAfterSeconds } from "@/lib/api/errors";
import {
  useAcceptPostingRules,
  useCreatePost,
  useLoadPostingStatus,
  usePostingStatus,
} from "@/lib/api/posts";
import { formatCountdown } from "@/lib/formatDate";
import { MAX_POST_LENGTH } from "@/lib/messageLength";
import RulesSheet from "./RulesSheet";
import SuspensionNotice from "./SuspensionNotice";

type Props = { showId: string; onPosted: () => void };

/** Send leads through sign-in and the posting rules, where needed, and then posts once. */
export default function PostComposer({ showId, onPosted }: Props): ReactElement {
  const { t } = useTranslation("discussion");
  const requireSignIn = useRequireSignIn();
  const draft = useDraft();
  const cooldown = useCountdown();
  const isSuspended = usePostingStatus().data?.isSuspended ?? false;
  const statusLoading = useLoadPostingStatus();
  const acceptance = useAcceptPostingRules();
  const creation = useCreatePost(showId);
  const [messageAwaitingRules, setMessageAwaitingRules] = useState<DraftMessage | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();

  function showError(error: unknown): void {
    const code = getErrorCode(error);
    const waitSeconds = getRetryAfterSeconds(error);
    if (code === "post_cooldown" && waitSeconds) cooldown.start(waitSeconds);
    else setErrorMessage(getErrorMessage(error));
  }

  function createPost(message: DraftMessage): void {
    creation.mutate(message, {
      onSuccess() {
        draft.markSent(message);
        onPosted();
      },
      onError: showError,
    });
  }

  function postOrShowRules(message: DraftMessage): void {
    statusLoading.mutate(undefined, {
      onSuccess({ hasAcceptedRules }) {
        if (hasAcceptedRules) return createPost(message);
        Keyboard.dismiss();
        setMessageAwaitingRules(message);
      },
      onError: showError,
    });
  }

  function sendDraft(): void {
    const message = draft.getMessage();
    setErrorMessage(undefined);
    requireSignIn(() => postOrShowRules(message));
  }

  function closeRules(): void {
    acceptance.reset();
    setMessageAwaitingRules(null);
  }

  function acceptRules(): void {
    acceptance.mutate(undefined, {
      onSuccess() {
        setMessageAwaitingRules(null);
        if (messageAwaitingRules) createPost(messageAwaitingRules);
      },
    });
  }

  function changeText(text: string): void {
    setErrorMessage(undefined);
    draft.setText(text);
  }

  if (isSuspended) return <SuspensionNotice />;

  const isInCooldown = cooldown.secondsLeft > 0;

  return (
    <>
      <Composer
        label={t("inputLabel")}
        placeholder={t("placeholder")}
        text={draft.text}
        maxLength={MAX_POST_LENGTH}
        onChangeText={changeText}
        onSend={sendDraft}
        isSending={statusLoading.isPending || creation.isPending}
        isSendDisabled={isInCooldown}
        hint={
          isInCooldown ? t("cooldown", { time: formatCountdown(cooldown.secondsLeft) }) : undefined
        }
        error={errorMessage}
      />
      <RulesSheet isVisible={messageAwaitingRules !== null} onClose={closeRules}>
        {acceptance.isError && <FieldError message={getErrorMessage(acceptance.error)} />}
        <Button label={t("rules.accept")} isBusy={acceptance.isPending} onPress={acceptRules} />
      </RulesSheet>
    </>
  );
}
