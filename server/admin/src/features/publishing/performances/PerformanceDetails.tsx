import { Box, Button, Divider, Stack, Typography } from "@mui/material";
import type { ReactElement, ReactNode } from "react";
import { useTranslate } from "react-admin";
import { Link } from "react-router-dom";
import type { StaffPerformance } from "../../../api/generated/types.gen.ts";
import { Money } from "../../../components/Money.tsx";
import { Section } from "../../../components/Section.tsx";
import { VenueTime } from "../../../components/VenueTime.tsx";
import { translateText } from "../../../lib/locale.ts";
import { Poster } from "../shows/Poster.tsx";
import { ImpactSummary } from "./ImpactSummary.tsx";
import { Occupancy } from "./Occupancy.tsx";
import { StartTime } from "./StartTime.tsx";
import { usePerformanceImpact } from "./usePerformanceImpact.ts";

type Props = { performance: StaffPerformance };

function Detail({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const translate = useTranslate();
  return (
    <div>
      <Typography variant="caption" color="textSecondary" component="dt">
        {translate(label)}
      </Typography>
      <Box component="dd" sx={{ m: 0, overflowWrap: "anywhere" }}>
        {children}
      </Box>
    </div>
  );
}

export function PerformanceDetails({ performance }: Props): ReactElement {
  const address = [performance.cityName, translateText(performance.venueAddress)]
    .filter(Boolean)
    .join(", ");
  return (
    <Section>
      <Stack direction={{ xs: "column", sm: "row" }} spacing={2.5}>
        <Poster url={performance.posterUrl} sx={{ width: { xs: "100%", sm: 220 }, height: 138 }} />
        <Box
          component="dl"
          sx={{
            flex: 1,
            display: "grid",
            gap: 2,
            alignContent: "center",
            gridTemplateColumns: { sm: "1fr 1fr" },
          }}
        >
          <Detail label="publishing.performances.startsAt">
            <StartTime performance={performance} showOffset />
          </Detail>
          <Detail label="publishing.performances.venue">
            {translateText(performance.venueName)}
            <Typography variant="caption" color="textSecondary" component="p">
              {address}
            </Typography>
          </Detail>
          <Detail label="publishing.performances.salesOpenAt">
            <VenueTime value={performance.salesOpenAt} />
          </Detail>
          <Detail label="publishing.performances.hall">{performance.hallName}</Detail>
        </Box>
      </Stack>
    </Section>
  );
}

export function PerformanceSales({ performance }: Props): ReactElement {
  const translate = useTranslate();
  const impactQuery = usePerformanceImpact(performance.id);
  return (
    <Section
      title={translate("publishing.performances.sales")}
      actions={
        <Button size="small" component={Link} to={`/box-office/${performance.id}`}>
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
