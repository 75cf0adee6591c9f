import { Box, Stack, Typography } from "@mui/material";
import type { ReactElement } from "react";
import { useTranslate } from "react-admin";
import iconUrl from "../assets/icon.svg";
import { Caption } from "../components/Caption.tsx";
import { fontFamilies, radii } from "../theme/tokens.ts";

export function Brand(): ReactElement {
  const translate = useTranslate();
  return (
    <Stack direction="row" spacing={1.5} alignItems="center">
      <Box
        component="img"
        src={iconUrl}
        alt=""
        sx={{ width: 40, height: 40, borderRadius: `${radii.medium}px` }}
      />
      <div>
        <Typography
          sx={{
            fontFamily: fontFamilies.showTitle,
            fontSize: "1.375rem",
            fontWeight: 700,
            lineHeight: 1.1,
          }}
        >
          Sahna
        </Typography>
        <Caption>{translate("shell.tagline")}</Caption>
      </div>
    </Stack>
  );
}
