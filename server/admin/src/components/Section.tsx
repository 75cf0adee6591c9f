import { Card, Stack, type SxProps, Typography } from "@mui/material";
import type { ReactElement, ReactNode } from "react";

type Props = {
  title?: string;
  description?: string;
  actions?: ReactNode;
  sx?: SxProps;
  children: ReactNode;
};

export function Section({ title, description, actions, sx, children }: Props): ReactElement {
  return (
    <Card component="section" aria-label={title} sx={{ p: { xs: 2, md: 2.5 }, ...sx }}>
      {title && (
        <Stack
          direction="row"
          alignItems="center"
          justifyContent="space-between"
          flexWrap="wrap"
          gap={1}
          mb={1.5}
        >
          <div>
            <Typography variant="h2">{title}</Typography>
            {description && (
              <Typography variant="body2" color="textSecondary" mt={0.25}>
                {description}
              </Typography>
            )}
          </div>
          {actions}
        </Stack>
      )}
      {children}
    </Card>
  );
}
