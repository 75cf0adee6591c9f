import { Typography, type TypographyProps } from "@mui/material";
import type { ReactElement } from "react";

/** A line of small secondary text. */
export function Caption(props: Pick<TypographyProps, "noWrap" | "children">): ReactElement {
  return <Typography variant="caption" color="textSecondary" component="p" {...props} />;
}
