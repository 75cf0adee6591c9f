import { Box } from "@mui/material";
import type { ReactElement } from "react";
import { fontFamilies } from "../theme/tokens.ts";

export function ShowTitle({ children }: { children: string }): ReactElement {
  return (
    <Box
      component="span"
      sx={{
        fontFamily: fontFamilies.showTitle,
        fontSize: "1.1em",
        fontWeight: 700,
        overflowWrap: "anywhere",
      }}
    >
      {children}
    </Box>
  );
}
