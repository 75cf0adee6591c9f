import { Typography } from "@mui/material";
import type { ReactElement, ReactNode } from "react";

type Props = { label: string; children: ReactNode };

export function Statistic({ label, children }: Props): ReactElement {
  return (
    <div role="group" aria-label={label}>
      <Typography variant="caption" color="textSecondary" component="p">
        {label}
      </Typography>
      <Typography sx={{ fontSize: "1.5rem", fontWeight: 800, lineHeight: 1.3 }}>
        {children}
      </Typography>
    </div>
  );
}
