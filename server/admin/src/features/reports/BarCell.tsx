import { Box, Stack, Typography } from "@mui/material";
import type { ReactElement } from "react";
import { useColors } from "../../theme/useColors.ts";

type Props = { value: number; maxValue: number; label: string; caption?: string; color: string };

/** A figure above a bar, so that a table column reads as a bar chart. */
export function BarCell({ value, maxValue, label, caption, color }: Props): ReactElement {
  const colors = useColors();
  const percent = maxValue > 0 ? (100 * value) / maxValue : 0;
  return (
    <Box minWidth={120}>
      <Stack
        direction="row"
        alignItems="baseline"
        justifyContent="space-between"
        gap={1}
        whiteSpace="nowrap"
      >
        <Box component="span" sx={value > 0 ? { fontWeight: 700 } : { color: "text.secondary" }}>
          {label}
        </Box>
        <Typography variant="caption" color="textSecondary">
          {caption}
        </Typography>
      </Stack>
      <Box sx={{ height: 6, mt: 0.5, borderRadius: 3, bgcolor: colors.mutedSurface }} aria-hidden>
        <Box sx={{ height: 1, borderRadius: 3, bgcolor: color }} style={{ width: `${percent}%` }} />
      </Box>
    </Box>
  );
}
