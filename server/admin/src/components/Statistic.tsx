import { Typography } from "@mui/material";
import type { ReactElement, ReactNode } from "react";
import { Caption } from "./Caption.tsx";

type Props = { label: string; children: ReactNode };

export function Statistic({ label, children }: Props): ReactElement {
  return (
    <div role="group" aria-label={label}>
      <Caption>{label}</Caption>
      <Typography sx={{ fontSize: "1.5rem", fontWeight: 800, lineHeight: 1.3 }}>
        {children}
      </Typography>
    </div>
  );
}
