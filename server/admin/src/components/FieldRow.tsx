import { Box } from "@mui/material";
import type { ReactElement, ReactNode } from "react";

/** Lays its children out in equal columns that wrap on a narrow screen. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Box
      sx={{
        display: "grid",
        alignItems: "start",
        columnGap: 1.5,
        gridTemplateColumns: "repeat(auto-fit, minmax(160px, 1fr))",
      }}
    >
      {children}
    </Box>
  );
}
