import type { RaThemeOptions } from "react-admin";
import { type Colors, radii } from "./tokens.ts";

export function createComponentOverrides(colors: Colors): RaThemeOptions["components"] {
  const border = `1px solid ${colors.border}`;
  const inputDefaults = { variant: "outlined", margin: "dense", size: "small" } as const;
  const createAlertStyle = (backgroundColor: string) => ({ backgroundColor, color: colors.text });

  return {
    MuiPaper: { styleOverrides: { root: { backgroundImage: "none" } } },
    MuiCard: {
      defaultProps: { elevation: 0 },
      styleOverrides: { root: { border, borderRadius: radii.large } },
    },
    MuiButtonBase: {
      styleOverrides: {
        root: { "&.Mui-focusVisible": { outline: `2px solid ${colors.link}`, outlineOffset: 2 } },
      },
    },
    MuiButton: {
      defaultProps: { disableElevation: true },
      styleOverrides: {
        root: { borderRadius: radii.medium, minHeight: 44, paddingInline: 16, flexShrink: 0 },
        sizeSmall: {
          minHeight: 36,
          paddingInline: 12,
          "@media (pointer: coarse)": { minHeight: 44 },
        },
        containedPrimary: { backgroundColor: colors.action, color: colors.onAction },
        outlined: { borderColor: colors.border, backgroundColor: colors.surface },
      },
    },
    MuiTextField: { defaultProps: { ...inputDefaults, fullWidth: true } },
    MuiFormControl: { defaultProps: { ...inputDefaults, fullWidth: true } },
    MuiAutocomplete: { defaultProps: { fullWidth: true } },
    MuiOutlinedInput: {
      styleOverrides: {
        root: {
          borderRadius: radii.medium,
          backgroundColor: colors.surface,
          minHeight: 44,
          "&.Mui-disabled": {
            backgroundColor: colors.mutedSurface,
            "& fieldset.MuiOutlinedInput-notchedOutline": { borderColor: colors.border },
          },
        },
        input: { "&::placeholder": { color: colors.secondaryText, opacity: 1 } },
        notchedOutline: { borderColor: colors.inputBorder },
      },
    },
    MuiInputLabel: {
      styleOverrides: { outlined: { "&:not(.MuiInputLabel-shrink)": { top: 2 } } },
    },
    MuiChip: { styleOverrides: { root: { fontWeight: 600 } } },
    MuiTab: { styleOverrides: { root: { minHeight: 44 } } },
    MuiToggleButton: {
      styleOverrides: {
        root: {
          borderColor: colors.border,
          color: colors.secondaryText,
          "&.Mui-selected": { backgroundColor: colors.brandTint, color: colors.price },
        },
      },
    },
    MuiTableCell: {
      styleOverrides: {
        root: { borderBottom: border },
        sizeSmall: { padding: "12px 16px" },
        head: { color: colors.secondaryText, fontSize: "0.8125rem", fontWeight: 600 },
      },
    },
    MuiTableSortLabel: { styleOverrides: { root: { verticalAlign: "top" } } },
    MuiTableRow: { styleOverrides: { root: { "&:last-child > td": { borderBottom: 0 } } } },
    MuiDialog: { styleOverrides: { paper: { borderRadius: radii.extraLarge } } },
    MuiDialogTitle: { styleOverrides: { root: { padding: "24px 24px 12px" } } },
    MuiDialogActions: { styleOverrides: { root: { padding: "8px 24px 24px", flexWrap: "wrap" } } },
    MuiAlert: {
      styleOverrides: {
        root: { borderRadius: radii.medium },
        standardInfo: createAlertStyle(colors.linkTint),
        standardSuccess: createAlertStyle(colors.successTint),
        standardWarning: createAlertStyle(colors.brandTint),
        standardError: createAlertStyle(colors.dangerTint),
      },
    },
    MuiLinearProgress: {
      styleOverrides: {
        root: { height: 8, borderRadius: 4, backgroundColor: colors.mutedSurface },
        bar: { borderRadius: 4 },
      },
    },
    MuiSnackbarContent: { styleOverrides: { root: { borderRadius: radii.medium } } },
    RaList: {
      styleOverrides: {
        root: {
          "& .RaList-main": { minWidth: 0, marginTop: 0 },
          "& .RaList-content": { overflowX: "auto" },
        },
      },
    },
    RaListToolbar: {
      styleOverrides: {
        root: { marginTop: -12, marginBottom: 8, backgroundColor: "transparent" },
      },
    },
    RaTopToolbar: { styleOverrides: { root: { backgroundColor: "transparent" } } },
  };
}
