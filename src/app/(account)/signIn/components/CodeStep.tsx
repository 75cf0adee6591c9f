import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { useFormik } from "formik";
import { useEffect, useEffectEvent, type ReactElement } from "react";
import { Trans, useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Banner from "@/components/Banner";
import Button from "@/components/Button";
import FieldError from "@/components/FieldError";
import Text from "@/components/Text";
import { spacing } from "@/constants/layout";
import { useIsOnline } from "@/hooks/useIsOnline";
import { getErrorMessage, getErrorStatus } from "@/lib/api/errors";
import { verifySignInCode } from "@/lib/api/generated/sdk.gen";
import { useAppDispatch } from "@/store/hooks";
import { signIn } from "@/store/sessionThunks";
import { CODE_LENGTH, extractCode } from "../signInInput";
import { useRequestError } from "../useRequestError";
import CodeInput from "./CodeInput";
import ResendButton from "./ResendButton";

type Props = { email: string; onChangeEmail: () => void; onSignedIn: () => void };

export default function CodeStep({ email, onChangeEmail, onSignedIn }: Props): ReactElement {
  const { t } = useTranslation("signIn");
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { errorMessage, waitMessage, showError, clearError } = useRequestError();

  const form = useFormik({
    initialValues: { code: "" },
    validateOnChange: false,
    validate: ({ code }) => (code.length === CODE_LENGTH ? {} : { code: t("codeIncomplete") }),
    onSubmit: async ({ code }, { setFieldError }) => {
      clearError();
      try {
        const { data: session } = await verifySignInCode({ body: { email, code } });
        await dispatch(signIn(session));
        void notificationAsync(NotificationFeedbackType.Success);
        onSignedIn();
      } catch (error) {
        if (getErrorStatus(error) === 400) setFieldError("code", getErrorMessage(error));
        else showError(error);
      }
    },
  });

  const isBlocked = !isOnline || waitMessage !== null;

  function submitCode(): void {
    if (!isBlocked && !form.isSubmitting) void form.submitForm();
  }

  // An effect, because formik submits the values of the last render.
  const submitCompletedCode = useEffectEvent(submitCode);
  useEffect(() => {
    if (form.values.code.length === CODE_LENGTH) submitCompletedCode();
  }, [form.values.code]);

  function changeCode(input: string): void {
    const previousCode = form.values.code;
    // Typing or pasting after a rejected code starts a new one.
    const isAppended =
      previousCode.length === CODE_LENGTH &&
      input.length > CODE_LENGTH &&
      input.startsWith(previousCode);
    const code = extractCode(isAppended ? input.slice(CODE_LENGTH) : input);
    if (form.isSubmitting) return;

    form.setErrors({});
    void form.setFieldValue("code", code);
  }

  function resetForNewCode(): void {
    clearError();
    form.resetForm();
  }

  return (
    <>
      <View style={styles.group}>
        <Text variant="title" role="heading">
          {t("codeTitle")}
        </Text>
        <Text color="textSecondary">
          <Trans
            t={t}
            i18nKey="codeHint"
            values={{ email }}
            components={{ strong: <Text variant="bodyStrong" /> }}
          />
        </Text>
      </View>
      <View style={styles.group}>
        <CodeInput
          value={form.values.code}
          hasError={Boolean(form.errors.code)}
          onChangeText={changeCode}
        />
        {form.errors.code && <FieldError message={form.errors.code} />}
      </View>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      {waitMessage && <Banner tone="warning" icon="clock" message={waitMessage} />}
      <Button
        label={t("verify")}
        isBusy={form.isSubmitting}
        isDisabled={isBlocked}
        onPress={submitCode}
      />
      <View>
        <ResendButton email={email} onCodeSent={resetForNewCode} />
        <Button variant="link" label={t("changeEmail")} onPress={onChangeEmail} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm } });
