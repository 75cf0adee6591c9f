import { Box, Stack, Typography } from "@mui/material";
import type { ReactElement, ReactNode } from "react";
import { useTranslate } from "react-admin";
import type { StaffPerformance } from "../../../api/generated/types.gen.ts";
import { Caption } from "../../../components/Caption.tsx";
import { Section } from "../../../components/Section.tsx";
import { VenueTime } from "../../../components/VenueTime.tsx";
import { translateText } from "../../../lib/locale.ts";
import { Poster } from "../shows/Poster.tsx";
import { StartTime } from "./StartTime.tsx";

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
            <Caption>{address}</Caption>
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
