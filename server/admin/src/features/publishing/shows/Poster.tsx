import TheaterComedyOutlined from "@mui/icons-material/TheaterComedyOutlined";
import { Avatar, type SxProps } from "@mui/material";
import type { ReactElement } from "react";
import { useColors } from "../../../theme/useColors.ts";

type Props = { url: string | null; alt?: string; sx: SxProps };

export function Poster({ url, alt = "", sx }: Props): ReactElement {
  const colors = useColors();
  return (
    <Avatar
      variant="rounded"
      src={url ?? undefined}
      alt={alt}
      sx={{ bgcolor: colors.brandTint, color: colors.price, ...sx }}
    >
      <TheaterComedyOutlined sx={{ width: "40%", height: "40%" }} />
    </Avatar>
  );
}
