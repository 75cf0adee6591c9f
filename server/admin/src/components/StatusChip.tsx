import { Chip } from "@mui/material";
import type { ReactElement } from "react";
import { useColors } from "../theme/useColors.ts";

export type StatusTone = "neutral" | "info" | "success" | "warning" | "danger";

type Props = { label: string; tone?: StatusTone };

export function StatusChip({ label, tone = "neutral" }: Props): ReactElement {
  const colors = useColors();
  const stylesByTone = {
    neutral: { color: colors.secondaryText, bgcolor: colors.mutedSurface },
    info: { color: colors.link, bgcolor: colors.linkTint },
    success: { color: colors.success, bgcolor: colors.successTint },
    warning: { color: colors.price, bgcolor: colors.brandTint },
    danger: { color: colors.danger, bgcolor: colors.dangerTint },
  };
  return <Chip component="span" size="small" label={label} sx={stylesByTone[tone]} />;
}
