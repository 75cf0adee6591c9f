import { InputAdornment, TextField } from "@mui/material";
import { type ReactElement, useState } from "react";

type Props = {
  label: string;
  priceKzt: number | null | undefined;
  hasError?: boolean;
  /** Receives null while the text is not a whole number. */
  onChange: (priceKzt: number | null) => void;
};

/** Accepts "12 500" and "12500 ₸" alike. */
function parsePrice(text: string): number | null {
  const digits = text.replace(/[\s₸]/g, "");
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

export function PriceField({ label, priceKzt, hasError, onChange }: Props): ReactElement {
  const [typedText, setTypedText] = useState<string>();

  function changeText(text: string): void {
    setTypedText(text);
    onChange(parsePrice(text));
  }

  return (
    <TextField
      required
      label={label}
      value={typedText ?? priceKzt ?? ""}
      onChange={(event) => changeText(event.target.value)}
      error={hasError}
      slotProps={{
        htmlInput: { inputMode: "numeric" },
        input: { endAdornment: <InputAdornment position="end">₸</InputAdornment> },
      }}
    />
  );
}
