import type { SvgIconComponent } from "@mui/icons-material";
import { Avatar, Box, Stack, Typography } from "@mui/material";
import type { ReactElement, ReactNode } from "react";
import { useColors } from "../theme/useColors.ts";

type Props = { icon: SvgIconComponent; title: string; description?: string; action?: ReactNode };

export function EmptyState({ icon: Icon, title, description, action }: Props): ReactElement {
  const colors = useColors();
  return (
    <Stack alignItems="center" textAlign="center" sx={{ maxWidth: 440, mx: "auto", px: 2, py: 7 }}>
      <Avatar
        sx={{
          width: 88,
          height: 88,
          mb: 2.5,
          color: colors.onBrand,
          background: `linear-gradient(135deg, #FFD58A, ${colors.brand})`,
        }}
      >
        <Icon sx={{ fontSize: 40 }} />
      </Avatar>
      <Typography variant="h2">{title}</Typography>
      {description && (
        <Typography color="textSecondary" mt={1} sx={{ textWrap: "balance" }}>
          {description}
        </Typography>
      )}
      {action && <Box mt={2.5}>{action}</Box>}
    </Stack>
  );
}
