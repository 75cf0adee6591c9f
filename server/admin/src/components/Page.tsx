import ArrowBackOutlined from "@mui/icons-material/ArrowBackOutlined";
import { Box, IconButton, Stack, Typography } from "@mui/material";
import type { ReactElement, ReactNode } from "react";
import { useTranslate } from "react-admin";
import { Link } from "react-router-dom";

export type PageProps = {
  title: ReactNode;
  subtitle?: ReactNode;
  backPath?: string;
  actions?: ReactNode;
  children: ReactNode;
};

export function Page({ title, subtitle, backPath, actions, children }: PageProps): ReactElement {
  const translate = useTranslate();
  return (
    <Stack spacing={2} useFlexGap>
      <Stack direction="row" alignItems="center" flexWrap="wrap" gap={1.5} mb={0.5}>
        {backPath && (
          <IconButton
            component={Link}
            to={backPath}
            aria-label={translate("common.back")}
            sx={{ width: 44, height: 44, bgcolor: "background.paper", color: "text.primary" }}
          >
            <ArrowBackOutlined fontSize="small" />
          </IconButton>
        )}
        <Box sx={{ flex: "1 1 240px", minWidth: 0, overflowWrap: "anywhere" }}>
          <Typography variant="h1">{title}</Typography>
          {subtitle && (
            <Typography component="div" color="textSecondary" mt={0.5}>
              {subtitle}
            </Typography>
          )}
        </Box>
        <Stack direction="row" alignItems="center" flexWrap="wrap" gap={1}>
          {actions}
        </Stack>
      </Stack>
      {children}
    </Stack>
  );
}
