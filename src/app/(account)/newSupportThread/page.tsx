import { useFormik, type FormikErrors } from "formik";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StackPageProps } from "@/app/navigation";
import Button from "@/components/Button";
import DraftGuard from "@/components/DraftGuard";
import FieldError from "@/components/FieldError";
import OfflineBanner from "@/components/OfflineBanner";
import Screen from "@/components/Screen";
import StickyAction from "@/components/StickyAction";
import TextField from "@/components/TextField";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useRequestId } from "@/hooks/useRequestId";
import { useRequireSignIn } from "@/hooks/useRequireSignIn";
import { useSession } from "@/hooks/useSession";
import { getErrorMessage } from "@/lib/api/errors";
import type { SupportTopic } from "@/lib/api/generated/types.gen";
import { useCreateSupportThread } from "@/lib/api/support";
import { getMessageLength, MAX_SUPPORT_MESSAGE_LENGTH } from "@/lib/messageLength";
import OrderField from "./components/OrderField";
import TopicField from "./components/TopicField";

type FormValues = { topic: SupportTopic | null; orderId: string | null; text: string };

export default function NewSupportThreadPage({
  route,
  navigation,
}: StackPageProps<"NewSupportThread">): ReactElement {
  const { t } = useTranslation(["support", "common"]);
  const isOnline = useIsOnline();
  const { isSignedIn } = useSession();
  const requireSignIn = useRequireSignIn();
  const requestId = useRequestId();
  const creation = useCreateSupportThread();

  function validateForm({ topic, text }: FormValues): FormikErrors<FormValues> {
    const length = getMessageLength(text);
    return {
      ...(topic === null && { topic: t("form.topicRequired") }),
      ...(length === 0 && { text: t("form.messageRequired") }),
      ...(length > MAX_SUPPORT_MESSAGE_LENGTH && { text: t("common:draft.tooLong") }),
    };
  }

  function createThread({ topic, orderId, text }: FormValues): void {
    if (topic === null) return;
    const content = { topic, orderId, text: text.trim() };
    requireSignIn(() => creation.mutate({ ...content, id: requestId.getId(content) }));
  }

  const form = useFormik<FormValues>({
    initialValues: {
      topic: route.params?.topic ?? null,
      orderId: route.params?.orderId ?? null,
      text: "",
    },
    validate: validateForm,
    onSubmit: createThread,
  });
  const errors = form.submitCount > 0 ? form.errors : {};
  const length = getMessageLength(form.values.text);

  // In an effect, so that the draft guard is already off when the screen is replaced.
  const createdThreadId = creation.data?.id;
  useEffect(() => {
    if (createdThreadId) navigation.replace("SupportThread", { threadId: createdThreadId });
  }, [createdThreadId, navigation]);

  const footer = (
    <StickyAction>
      {creation.isError && <FieldError message={getErrorMessage(creation.error)} />}
      <Button
        label={t("common:draft.send")}
        isBusy={creation.isPending}
        isDisabled={!isOnline}
        onPress={() => void form.submitForm()}
      />
    </StickyAction>
  );

  return (
    <Screen footer={footer}>
      <OfflineBanner />
      <TopicField
        topic={form.values.topic}
        error={errors.topic}
        onChange={(topic) => void form.setFieldValue("topic", topic)}
      />
      <TextField
        multiline
        label={t("form.message")}
        placeholder={t("form.placeholder")}
        hint={t("form.messageHint")}
        error={errors.text}
        counter={{ count: length, limit: MAX_SUPPORT_MESSAGE_LENGTH }}
        value={form.values.text}
        onChangeText={form.handleChange("text")}
      />
      {isSignedIn && (
        <OrderField
          orderId={form.values.orderId}
          onChange={(orderId) => void form.setFieldValue("orderId", orderId)}
        />
      )}
      <DraftGuard hasDraft={length > 0 && !createdThreadId} />
    </Screen>
  );
}
