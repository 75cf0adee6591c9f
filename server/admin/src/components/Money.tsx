import { Box } from "@mui/material";
import type { ReactElement } from "react";
import { formatKzt } from "../lib/formatKzt.ts";

type Props = { amountKzt: number; isEmphasized?: boolean };

export function Money({ amountKzt, isEmphasized = false }: Props): ReactElement {
  return (
    <Box
      component="span"
      sx={isEmphasized ? { color: "warning.main", fontWeight: 700 } : undefined}
    >
      {formatKzt(amountKzt)}
    </Box>
  );
}
