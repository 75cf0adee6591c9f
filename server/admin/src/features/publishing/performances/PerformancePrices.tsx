import { Divider, Stack } from "@mui/material";
import type { ReactElement } from "react";
import { useTranslate } from "react-admin";
import type { StaffPerformance } from "../../../api/generated/types.gen.ts";
import { Money } from "../../../components/Money.tsx";
import { Section } from "../../../components/Section.tsx";

type Props = { performance: StaffPerformance };

export function PerformancePrices({ performance }: Props): ReactElement {
  const translate = useTranslate();
  const prices = Object.entries(performance.priceByZone).toSorted(
    ([, first], [, second]) => second - first,
  );
  return (
    <Section title={translate("publishing.performances.prices")}>
      <Stack spacing={1} divider={<Divider />}>
        {prices.map(([zone, priceKzt]) => (
          <Stack key={zone} direction="row" justifyContent="space-between" spacing={2}>
            <span>{zone}</span>
            <Money amountKzt={priceKzt} isEmphasized />
          </Stack>
        ))}
      </Stack>
    </Section>
  );
}
