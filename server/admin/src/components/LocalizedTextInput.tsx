import { Box, FormHelperText, Typography } from "@mui/material";
import type { ReactElement } from "react";
import { TextInput } from "react-admin";
import { get, useFormState } from "react-hook-form";
import { contentLocales, type LocalizedText } from "../lib/locale.ts";

type Props = { source: string; label: string; isRequired?: boolean; multiline?: boolean };

/** Edits `{ kk, ru, en }` inside a react-admin form. A missing translation is an empty string. */
export function LocalizedTextInput({
  source,
  label,
  isRequired = false,
  multiline = false,
}: Props): ReactElement {
  const { errors } = useFormState();
  const serverError: string | undefined = get(errors, `${source}.message`);

  function validateTranslations(_value: string, values: object): string | undefined {
    const text: LocalizedText = get(values, source);
    const hasTranslation = contentLocales.some((locale) => text[locale]?.trim());
    return hasTranslation ? undefined : "common.translationRequired";
  }

  return (
    <Box
      component="fieldset"
      sx={{ width: "100%", minWidth: 0, border: 0, m: 0, p: 0, "&:not(:last-child)": { mb: 1.5 } }}
    >
      <Typography component="legend" variant="h3" sx={{ p: 0, mb: 0.5 }}>
        {label}
        {isRequired && " *"}
      </Typography>
      <Box
        sx={{
          display: "grid",
          columnGap: 1.5,
          rowGap: 0.5,
          gridTemplateColumns: multiline ? "1fr" : "repeat(auto-fit, minmax(160px, 1fr))",
        }}
      >
        {contentLocales.map((locale, index) => (
          <TextInput
            key={locale}
            source={`${source}.${locale}`}
            label={`common.languages.${locale}`}
            defaultValue=""
            parse={(value) => value}
            validate={isRequired && index === 0 ? validateTranslations : undefined}
            helperText={false}
            multiline={multiline}
            slotProps={{ htmlInput: { lang: locale } }}
          />
        ))}
      </Box>
      {serverError && <FormHelperText error>{serverError}</FormHelperText>}
    </Box>
  );
}
