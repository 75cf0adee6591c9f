import {
  Alert,
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  Stack,
  TextField,
} from "@mui/material";
import { useMutation } from "@tanstack/react-query";
import { type FormEvent, type ReactElement, type ReactNode, useState } from "react";
import { useTranslate } from "react-admin";
import { MAX_REASON_LENGTH } from "../../../src/modules/boxOffice/limits.ts";
import { getErrorMessage } from "../api/ApiError.ts";

export type ConfirmDialogProps = {
  title: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isReasonRequired?: boolean;
  isConfirmDisabled?: boolean;
  /** The dialog closes when the promise resolves, and shows the error when it rejects. */
  onConfirm: (reason: string) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
};

/** Open while it is mounted. */
export function ConfirmDialog({
  title,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isReasonRequired = false,
  isConfirmDisabled = false,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps): ReactElement {
  const translate = useTranslate();
  const [reason, setReason] = useState("");
  const confirmation = useMutation({
    mutationFn: () => onConfirm(reason.trim()),
    onSuccess: onClose,
  });

  function handleSubmit(event: FormEvent): void {
    event.preventDefault();
    // React events bubble through the portal and would also submit an enclosing form.
    event.stopPropagation();
    confirmation.mutate();
  }

  return (
    <Dialog open fullWidth maxWidth="sm" onClose={confirmation.isPending ? undefined : onClose}>
      <form onSubmit={handleSubmit}>
        <DialogTitle sx={{ overflowWrap: "anywhere" }}>{title}</DialogTitle>
        <DialogContent sx={{ pt: 1 }}>
          <Stack spacing={2}>
            {children && <div>{children}</div>}
            {isReasonRequired && (
              <TextField
                required
                multiline
                minRows={2}
                label={translate("common.reason")}
                value={reason}
                onChange={(event) => setReason(event.target.value)}
                slotProps={{ htmlInput: { maxLength: MAX_REASON_LENGTH } }}
              />
            )}
            {confirmation.isError && (
              <Alert severity="error">{getErrorMessage(confirmation.error)}</Alert>
            )}
          </Stack>
        </DialogContent>
        <DialogActions>
          <Button onClick={onClose} disabled={confirmation.isPending}>
            {cancelLabel ?? translate("common.cancel")}
          </Button>
          <Button
            type="submit"
            variant="contained"
            color={isDestructive ? "error" : "primary"}
            loading={confirmation.isPending}
            disabled={isConfirmDisabled || (isReasonRequired && !reason.trim())}
          >
            {confirmLabel}
          </Button>
        </DialogActions>
      </form>
    </Dialog>
  );
}
