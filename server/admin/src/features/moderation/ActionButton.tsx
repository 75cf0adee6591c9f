import { Button, type ButtonProps } from "@mui/material";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useNotify, useRefresh, useTranslate } from "react-admin";

type Props = Pick<ButtonProps, "variant" | "color"> & {
  name: "hide" | "restore" | "dismiss" | "resume";
  sendRequest: () => Promise<unknown>;
};

/** A moderation action without a confirm step. */
export function ActionButton({ name, sendRequest, ...buttonProps }: Props): ReactElement {
  const translate = useTranslate();
  const notify = useNotify();
  const refresh = useRefresh();
  const action = useMutation({
    mutationFn: sendRequest,
    onSuccess: () => notify(`moderation.${name}.done`, { type: "success" }),
    onError: (error) => notify(error.message, { type: "error", messageArgs: { _: error.message } }),
    onSettled: () => refresh(),
  });

  return (
    <Button
      size="small"
      loading={action.isPending}
      onClick={() => action.mutate()}
      {...buttonProps}
    >
      {translate(`moderation.${name}.label`)}
    </Button>
  );
}
