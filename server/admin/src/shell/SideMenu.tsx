import LogoutOutlined from "@mui/icons-material/LogoutOutlined";
import { Box, IconButton, ListItemButton, Stack, Tooltip, Typography } from "@mui/material";
import type { ReactElement } from "react";
import { useLogout, useTranslate } from "react-admin";
import { NavLink } from "react-router-dom";
import { getSession } from "../api/session.ts";
import { Caption } from "../components/Caption.tsx";
import { menuGroups, type MenuItem } from "../features/feature.ts";
import { radii } from "../theme/tokens.ts";
import { useColors } from "../theme/useColors.ts";
import { Brand } from "./Brand.tsx";
import { LocaleSwitcher } from "./LocaleSwitcher.tsx";
import { useMenuItems } from "./useMenuItems.ts";

type Props = { onNavigate: () => void };

function MenuLink({ item, onNavigate }: Props & { item: MenuItem }): ReactElement {
  const translate = useTranslate();
  const colors = useColors();
  const linkProps = item.isExternal ? { href: item.path } : { component: NavLink, to: item.path };
  return (
    <ListItemButton
      {...linkProps}
      onClick={onNavigate}
      sx={{
        gap: 1.5,
        px: 1.5,
        py: 0.5,
        minHeight: 32,
        borderRadius: `${radii.small}px`,
        fontSize: "0.875rem",
        fontWeight: 500,
        "@media (pointer: coarse)": { minHeight: 44 },
        "& svg": { color: colors.secondaryText },
        "&.active": { bgcolor: colors.brandTint, fontWeight: 700 },
        "&.active, &.active svg": { color: colors.price },
      }}
    >
      <item.icon fontSize="small" />
      {translate(item.label)}
    </ListItemButton>
  );
}

function Account(): ReactElement | null {
  const translate = useTranslate();
  const logout = useLogout();
  const staffMember = getSession()?.staffMember;
  if (!staffMember) return null;
  return (
    <Stack
      direction="row"
      alignItems="center"
      gap={0.5}
      sx={{ pl: 2.5, pr: 0.5, py: 1, borderTop: 1, borderColor: "divider" }}
    >
      <Box flex={1} minWidth={0}>
        <Typography variant="body2" fontWeight={600} noWrap>
          {staffMember.name}
        </Typography>
        <Caption noWrap>{translate(`common.roles.${staffMember.role}`)}</Caption>
      </Box>
      <LocaleSwitcher isCompact />
      <Tooltip title={translate("shell.signOut")}>
        <IconButton onClick={() => logout({}, undefined, false)} sx={{ width: 44, height: 44 }}>
          <LogoutOutlined fontSize="small" />
        </IconButton>
      </Tooltip>
    </Stack>
  );
}

export function SideMenu({ onNavigate }: Props): ReactElement {
  const translate = useTranslate();
  const { menuItems } = useMenuItems();
  const groups = menuGroups
    .map((name) => ({ name, items: menuItems.filter((item) => item.group === name) }))
    .filter((group) => group.items.length > 0);

  return (
    <>
      <Box px={2.5} pt={2.5} pb={0.5}>
        <Brand />
      </Box>
      <Box
        component="nav"
        aria-label={translate("shell.menu")}
        sx={{ flex: 1, overflowY: "auto", px: 1.5, pb: 1 }}
      >
        {groups.map((group) => (
          <div key={group.name}>
            <Typography
              component="p"
              color="textSecondary"
              sx={{ px: 1.5, pt: 1.5, pb: 0.25, fontSize: "0.75rem", fontWeight: 600 }}
            >
              {translate(`shell.groups.${group.name}`)}
            </Typography>
            {group.items.map((item) => (
              <MenuLink key={item.path} item={item} onNavigate={onNavigate} />
            ))}
          </div>
        ))}
      </Box>
      <Account />
    </>
  );
}
