import { TextField, type TextFieldProps } from "@mui/material";
import type { ReactElement } from "react";
import { useTranslate } from "react-admin";
import { type FieldPathByValue, useController } from "react-hook-form";
import { MAX_NAME_LENGTH } from "../../../../../src/modules/halls/plan/plannedSeat.ts";
import type { BuilderValues } from "./builderValues.ts";

type Props = Pick<TextFieldProps, "select" | "placeholder" | "inputMode" | "children"> & {
  name: FieldPathByValue<BuilderValues, string>;
  /** The key of the label and of the error text under `halls.builder`. */
  messageKey: string;
  isValid?: (value: string, values: BuilderValues) => boolean;
};

function isFilled(value: string): boolean {
  return value.trim() !== "";
}

export function BuilderField({
  name,
  messageKey,
  isValid = isFilled,
  inputMode,
  ...props
}: Props): ReactElement {
  const translate = useTranslate();
  const {
    field: { ref, ...field },
    fieldState: { invalid },
  } = useController<BuilderValues, typeof name>({ name, rules: { validate: isValid } });
  return (
    <TextField
      {...props}
      {...field}
      inputRef={ref}
      label={translate(`halls.builder.${messageKey}`)}
      error={invalid}
      helperText={invalid && translate(`halls.builder.errors.${messageKey}`)}
      slotProps={{
        htmlInput: { inputMode, maxLength: MAX_NAME_LENGTH },
        inputLabel: { shrink: true },
      }}
      sx={{ flex: "1 1 160px", mb: 1 }}
    />
  );
}
