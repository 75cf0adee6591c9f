import { Button, Stack } from "@mui/material";
import type { ReactElement } from "react";
import { useTranslate } from "react-admin";
import { Link } from "react-router-dom";
import type { StaffPerformance } from "../../../api/generated/types.gen.ts";
import { Section } from "../../../components/Section.tsx";
import { ImpactSummary } from "./ImpactSummary.tsx";
import { Occupancy } from "./Occupancy.tsx";
import { usePerformanceImpact } from "./usePerformanceImpact.ts";

type Props = { performance: StaffPerformance };

export function PerformanceSales({ performance }: Props): ReactElement {
  const translate = useTranslate();
  const impactQuery = usePerformanceImpact(performance.id);
  return (
    <Section
      title={translate("publishing.performances.sales")}
      actions={
        <Button
          size="small"
          component={Link}
          to={`/box-office/${performance.id}`}
          sx={{ m: -0.75 }}
        >
          {translate("publishing.performances.openSeatMap")}
        </Button>
      }
    >
      <Stack spacing={2}>
        <ImpactSummary query={impactQuery} />
        <Occupancy performance={performance} />
      </Stack>
    </Section>
  );
}
