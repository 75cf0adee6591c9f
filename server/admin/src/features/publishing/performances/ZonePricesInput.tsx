import { FormHelperText, Typography } from "@mui/material";
import type { ReactElement } from "react";
import { useGetOne, useInput, useTranslate } from "react-admin";
import { useWatch } from "react-hook-form";
import { FieldRow } from "../../../components/FieldRow.tsx";
import { PriceField } from "../../../components/PriceField.tsx";

type Prices = Record<string, number | null>;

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
          <PriceField
            key={zone}
            label={zone}
            priceKzt={prices[zone]}
            hasError={fieldState.invalid && !prices[zone]}
            onChange={(priceKzt) => field.onChange({ ...prices, [zone]: priceKzt })}
          />
        ))}
      </FieldRow>
      {fieldState.error && <FormHelperText error>{fieldState.error.message}</FormHelperText>}
    </>
  );
}
