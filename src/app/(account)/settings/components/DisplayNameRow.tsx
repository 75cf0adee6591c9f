import { useFormik } from "formik";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import BottomSheet from "@/components/BottomSheet";
import Button from "@/components/Button";
import ListRow from "@/components/ListRow";
import TextField from "@/components/TextField";
import { useIsOnline } from "@/hooks/useIsOnline";
import { getErrorMessage } from "@/lib/api/errors";
import { useUpdateProfile } from "@/lib/api/profile";

const MAX_NAME_LENGTH = 40;

type Props = { displayName: string };

/** Pasted text may carry tabs and line breaks, which the server refuses. */
function normalizeName(name: string): string {
  return name.replace(/\s+/g, " ").trim();
}

export default function DisplayNameRow({ displayName }: Props): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const isOnline = useIsOnline();
  const { mutateAsync: updateProfile } = useUpdateProfile();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  // The form outlives the sheet, so closing it by accident keeps the typed name.
  const form = useFormik({
    initialValues: { name: displayName },
    enableReinitialize: true,
    validate: ({ name }) =>
      normalizeName(name).length > MAX_NAME_LENGTH
        ? { name: t("name.tooLong", { limit: MAX_NAME_LENGTH }) }
        : {},
    async onSubmit({ name }, { setFieldError }) {
      try {
        await updateProfile({ displayName: normalizeName(name) });
        setIsSheetVisible(false);
      } catch (error) {
        setFieldError("name", getErrorMessage(error));
      }
    },
  });

  return (
    <>
      <ListRow
        icon="user"
        label={t("name.label")}
        value={displayName || t("name.notSet")}
        isDisabled={!isOnline}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t("name.label")}
        onClose={() => setIsSheetVisible(false)}
      >
        <TextField
          label={t("name.label")}
          isLabelHidden
          hint={t("name.hint")}
          value={form.values.name}
          error={form.errors.name}
          onChangeText={form.handleChange("name")}
          onSubmitEditing={() => void form.submitForm()}
          autoFocus
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          returnKeyType="done"
        />
        <Button label={t("common:save")} isBusy={form.isSubmitting} onPress={form.submitForm} />
      </BottomSheet>
    </>
  );
}
