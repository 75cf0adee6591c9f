import MenuOutlined from "@mui/icons-material/MenuOutlined";
import {
  Box,
  CssBaseline,
  Drawer,
  IconButton,
  Stack,
  Typography,
  useMediaQuery,
} from "@mui/material";
import { type ReactElement, type ReactNode, Suspense, useState } from "react";
import { useTranslate } from "react-admin";
import { LoadingState } from "../components/LoadingState.tsx";
import { useColors } from "../theme/useColors.ts";
import { Brand } from "./Brand.tsx";
import { SideMenu } from "./SideMenu.tsx";
import { useSignOutOnUnauthorized } from "./useSignOutOnUnauthorized.ts";

const MENU_WIDTH = 256;

export function Layout({ children }: { children: ReactNode }): ReactElement {
  const translate = useTranslate();
  const colors = useColors();
  const isMenuPermanent = useMediaQuery((theme) => theme.breakpoints.up("lg"), { noSsr: true });
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  useSignOutOnUnauthorized();

  return (
    <Box sx={{ display: "flex", minHeight: "100dvh" }}>
      <CssBaseline enableColorScheme />
      <Drawer
        variant={isMenuPermanent ? "permanent" : "temporary"}
        open={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        sx={{ width: MENU_WIDTH, flexShrink: 0, "& .MuiDrawer-paper": { width: MENU_WIDTH } }}
      >
        <SideMenu onNavigate={() => setIsMenuOpen(false)} />
      </Drawer>
      <Box
        sx={{
          flex: 1,
          minWidth: 0,
          background: `linear-gradient(${colors.gradientStart}, ${colors.background} 220px) no-repeat`,
        }}
      >
        {!isMenuPermanent && (
          <Stack component="header" direction="row" spacing={1} alignItems="center" px={1} pt={1.5}>
            <IconButton
              size="large"
              aria-label={translate("shell.menu")}
              onClick={() => setIsMenuOpen(true)}
            >
              <MenuOutlined />
            </IconButton>
            <Brand />
          </Stack>
        )}
        <Box component="main" sx={{ maxWidth: 1400, mx: "auto", p: { xs: 1.5, sm: 3, lg: 4 } }}>
          {/* The portal target of react-admin's <Title>. Pages built on <Page> leave it empty. */}
          <Typography
            id="react-admin-title"
            variant="h1"
            sx={{ mb: 1, "&:empty": { display: "none" } }}
          />
          <Suspense fallback={<LoadingState />}>{children}</Suspense>
        </Box>
      </Box>
    </Box>
  );
}
