import { Alert, Button, Stack, TextField } from "@mui/material";
import { useMutation } from "@tanstack/react-query";
import { type FormEvent, type ReactElement, useState } from "react";
import { useNotify, useRefresh, useTranslate } from "react-admin";
import { v4 as createUuid } from "uuid";
import { MAX_MESSAGE_LENGTH } from "../../../../src/modules/support/limits.ts";
import { answerSupportThread } from "../../api/generated/sdk.gen.ts";
import type { SupportMessageInput } from "../../api/generated/types.gen.ts";
import { UnsavedChangesGuard } from "../../components/UnsavedChangesGuard.tsx";

/** The id changes only with the text, so a retry cannot send the same reply twice. */
function createDraft(text: string): SupportMessageInput {
  return { id: createUuid(), text };
}

export function ReplyForm({ threadId }: { threadId: string }): ReactElement {
  const translate = useTranslate();
  const notify = useNotify();
  const refresh = useRefresh();
  const [draft, setDraft] = useState(() => createDraft(""));
  const reply = useMutation({
    mutationFn: () => answerSupportThread({ path: { id: threadId }, body: draft }),
    onSuccess() {
      setDraft(createDraft(""));
      notify("support.reply.done", { type: "success" });
      refresh();
    },
  });
  const length = [...draft.text.trim()].length;

  function submitReply(event: FormEvent): void {
    event.preventDefault();
    reply.mutate();
  }

  return (
    <Stack component="form" gap={1.5} onSubmit={submitReply}>
      <TextField
        multiline
        minRows={3}
        label={translate("support.reply.label")}
        helperText={
          <>
            <span>{translate("support.reply.hint")}</span>
            <span>{`${length}/${MAX_MESSAGE_LENGTH}`}</span>
          </>
        }
        slotProps={{
          formHelperText: { sx: { display: "flex", justifyContent: "space-between", gap: 2 } },
        }}
        error={length > MAX_MESSAGE_LENGTH}
        disabled={reply.isPending}
        value={draft.text}
        onChange={(event) => setDraft(createDraft(event.target.value))}
      />
      {reply.isError && <Alert severity="error">{reply.error.message}</Alert>}
      <Button
        type="submit"
        variant="contained"
        loading={reply.isPending}
        disabled={length === 0 || length > MAX_MESSAGE_LENGTH}
        sx={{ alignSelf: "end" }}
      >
        {translate("support.reply.send")}
      </Button>
      <UnsavedChangesGuard
        hasChanges={length > 0}
        description={translate("support.reply.unsent")}
      />
    </Stack>
  );
}
