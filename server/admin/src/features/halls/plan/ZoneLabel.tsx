import { Box, Stack } from "@mui/material";
import type { ReactElement } from "react";

export function ZoneLabel({ zone, color }: { zone: string; color: string }): ReactElement {
  return (
    <Stack
      component="span"
      direction="row"
      alignItems="center"
      gap={1}
      sx={{ overflowWrap: "anywhere" }}
    >
      <Box
        component="span"
        sx={{ flex: "none", width: 12, height: 12, borderRadius: "50%", bgcolor: color }}
      />
      {zone}
    </Stack>
  );
}
