import { Stack } from "@mui/material";
import { type ReactElement, useState } from "react";
import { useTranslate } from "react-admin";
import { ConfirmDialog } from "../../components/ConfirmDialog.tsx";
import { PriceField } from "../../components/PriceField.tsx";

type Props = {
  zones: string[];
  onConfirm: (priceByNewZone: Record<string, number>) => Promise<unknown>;
  onClose: () => void;
};

export function NewZonePricesDialog({ zones, onConfirm, onClose }: Props): ReactElement {
  const translate = useTranslate();
  const [prices, setPrices] = useState<Record<string, number>>({});

  return (
    <ConfirmDialog
      title={translate("halls.newZones.title")}
      confirmLabel={translate("halls.editor.save")}
      isConfirmDisabled={zones.some((zone) => !prices[zone])}
      onConfirm={() => onConfirm(prices)}
      onClose={onClose}
    >
      <Stack spacing={2.5}>
        <div>{translate("halls.newZones.description")}</div>
        {zones.map((zone) => (
          <PriceField
            key={zone}
            label={zone}
            priceKzt={prices[zone]}
            hasError={prices[zone] === 0}
            onChange={(priceKzt) => setPrices({ ...prices, [zone]: priceKzt ?? 0 })}
          />
        ))}
      </Stack>
    </ConfirmDialog>
  );
}
