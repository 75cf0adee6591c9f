import { useFormik } from "formik";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Banner from "@/components/Banner";
import Button from "@/components/Button";
import LegalLinks from "@/components/LegalLinks";
import Text from "@/components/Text";
import TextField from "@/components/TextField";
import { spacing } from "@/constants/layout";
import { useIsOnline } from "@/hooks/useIsOnline";
import { getErrorStatus } from "@/lib/api/errors";
import { requestSignInCode } from "@/lib/api/generated/sdk.gen";
import { getEmailErrorKey, normalizeEmail } from "../signInInput";
import { useRequestError } from "../useRequestError";

type Props = { initialEmail: string; onCodeSent: (email: string) => void };

export default function EmailStep({ initialEmail, onCodeSent }: Props): ReactElement {
  const { t } = useTranslation("signIn");
  const isOnline = useIsOnline();
  const { errorMessage, waitMessage, showError, clearError } = useRequestError();

  const form = useFormik({
    initialValues: { email: initialEmail },
    validate: ({ email }) => {
      const errorKey = getEmailErrorKey(email);
      return errorKey ? { email: t(errorKey) } : {};
    },
    onSubmit: async (values, { setFieldError }) => {
      const email = normalizeEmail(values.email);
      clearError();
      try {
        await requestSignInCode({ body: { email } });
        onCodeSent(email);
      } catch (error) {
        if (getErrorStatus(error) === 400) setFieldError("email", t("emailInvalid"));
        else showError(error);
      }
    },
  });

  const isBlocked = !isOnline || waitMessage !== null;

  function changeEmail(email: string): void {
    clearError();
    void form.setFieldValue("email", email);
  }

  function submitEmail(): void {
    if (!isBlocked && !form.isSubmitting) void form.submitForm();
  }

  return (
    <>
      <View style={styles.intro}>
        <Text variant="title" role="heading">
          {t("emailTitle")}
        </Text>
        <Text color="textSecondary">{t("emailHint")}</Text>
      </View>
      <TextField
        label={t("emailLabel")}
        icon="mail"
        placeholder="name@example.kz"
        value={form.values.email}
        error={form.submitCount > 0 ? form.errors.email : undefined}
        onChangeText={changeEmail}
        onSubmitEditing={submitEmail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        autoFocus
      />
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      {waitMessage && <Banner tone="warning" icon="clock" message={waitMessage} />}
      <Button
        label={t("sendCode")}
        isBusy={form.isSubmitting}
        isDisabled={isBlocked}
        onPress={submitEmail}
      />
      {waitMessage && (
        <Button
          variant="link"
          label={t("haveCode")}
          onPress={() => onCodeSent(normalizeEmail(form.values.email))}
        />
      )}
      <View>
        <Text variant="caption" color="textSecondary" align="center">
          {t("consent")}
        </Text>
        <LegalLinks />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ intro: { gap: spacing.sm } });
