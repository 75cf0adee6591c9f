import { Button, type ButtonProps } from "@mui/material";
import { type ReactElement, useState } from "react";
import { ConfirmDialog, type ConfirmDialogProps } from "./ConfirmDialog.tsx";

type Props = Pick<ButtonProps, "variant" | "size" | "disabled"> &
  Omit<ConfirmDialogProps, "confirmLabel" | "onClose"> & { label: string; confirmLabel?: string };

/** A button that opens a `ConfirmDialog`, whose confirm button repeats `label` by default. */
export function ConfirmButton({
  label,
  confirmLabel = label,
  variant,
  size,
  disabled,
  ...dialogProps
}: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant={variant}
        size={size}
        disabled={disabled}
        color={dialogProps.isDestructive ? "error" : "primary"}
        onClick={() => setIsOpen(true)}
      >
        {label}
      </Button>
      {isOpen && (
        <ConfirmDialog
          {...dialogProps}
          confirmLabel={confirmLabel}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
