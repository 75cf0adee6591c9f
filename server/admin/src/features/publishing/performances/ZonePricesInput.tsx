import { FormHelperText, InputAdornment, TextField, Typography } from "@mui/material";
import { type ReactElement, useState } from "react";
import { useGetOne, useInput, useTranslate } from "react-admin";
import { useWatch } from "react-hook-form";
import { FieldRow } from "../../../components/FieldRow.tsx";

type Prices = Record<string, number | null>;

/** Accepts "12 500" and "12500 ₸" alike. */
function parsePrice(text: string): number | null {
  const digits = text.replace(/[\s₸]/g, "");
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

// One form field holds every price: a zone's name may contain dots, which a field path cannot.
export function ZonePricesInput(): ReactElement {
  const translate = useTranslate();
  const hallId: string | undefined = useWatch({ name: "hallId" });
  const { data: hall } = useGetOne<{ id: string; zones: string[] }>(
    "halls",
    { id: hallId },
    { enabled: Boolean(hallId) },
  );
  const { field, fieldState } = useInput({ source: "priceByZone" });
  const prices: Prices = field.value;
  const [typedTexts, setTypedTexts] = useState<Record<string, string>>({});

  function changePrice(zone: string, text: string): void {
    setTypedTexts({ ...typedTexts, [zone]: text });
    field.onChange({ ...prices, [zone]: parsePrice(text) });
  }

  if (!hallId) {
    return (
      <Typography color="textSecondary">
        {translate("publishing.performances.chooseHallFirst")}
      </Typography>
    );
  }
  return (
    <>
      <FieldRow>
        {hall?.zones.map((zone) => (
          <TextField
            key={zone}
            required
            label={zone}
            value={typedTexts[zone] ?? prices[zone] ?? ""}
            onChange={(event) => changePrice(zone, event.target.value)}
            error={fieldState.invalid && !prices[zone]}
            slotProps={{
              htmlInput: { inputMode: "numeric" },
              input: { endAdornment: <InputAdornment position="end">₸</InputAdornment> },
            }}
          />
        ))}
      </FieldRow>
      {fieldState.error && <FormHelperText error>{fieldState.error.message}</FormHelperText>}
    </>
  );
}
