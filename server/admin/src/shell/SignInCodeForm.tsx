import { Alert, Button, Stack, TextField, Typography } from "@mui/material";
import { useMutation } from "@tanstack/react-query";
import { type FormEvent, type ReactElement, useState } from "react";
import { useLogin, useTranslate } from "react-admin";
import { requestStaffSignInCode } from "../api/generated/sdk.gen.ts";

const CODE_LENGTH = 6;

type Props = { email: string; onChangeEmail: () => void };

export function SignInCodeForm({ email, onChangeEmail }: Props): ReactElement {
  const translate = useTranslate();
  const login = useLogin();
  const [code, setCode] = useState("");
  const verification = useMutation({ mutationFn: () => login({ email, code }) });
  const codeRequest = useMutation({
    mutationFn: () => requestStaffSignInCode({ body: { email } }),
  });

  function submitCode(event: FormEvent): void {
    event.preventDefault();
    verification.mutate();
  }

  return (
    <Stack component="form" spacing={2} onSubmit={submitCode} noValidate>
      <Typography variant="h1">{translate("shell.signIn.codeTitle")}</Typography>
      <Typography color="textSecondary" sx={{ overflowWrap: "anywhere" }}>
        {translate("shell.signIn.codeDescription", { email })}
      </Typography>
      <TextField
        autoFocus
        autoComplete="one-time-code"
        label={translate("shell.signIn.code")}
        value={code}
        onChange={(event) => setCode(event.target.value.replace(/\D/g, "").slice(0, CODE_LENGTH))}
        error={verification.isError}
        helperText={verification.error?.message}
        slotProps={{ htmlInput: { inputMode: "numeric" }, inputLabel: { shrink: true } }}
        sx={{
          "& input": {
            fontSize: "1.75rem",
            fontWeight: 700,
            letterSpacing: "0.4em",
            textAlign: "center",
          },
        }}
      />
      <Button
        type="submit"
        variant="contained"
        disabled={code.length < CODE_LENGTH}
        loading={verification.isPending}
      >
        {translate("shell.signIn.verify")}
      </Button>
      {codeRequest.isSuccess && (
        <Alert severity="success">{translate("shell.signIn.resent")}</Alert>
      )}
      {codeRequest.isError && <Alert severity="error">{codeRequest.error.message}</Alert>}
      <Stack>
        <Button loading={codeRequest.isPending} onClick={() => codeRequest.mutate()}>
          {translate("shell.signIn.resend")}
        </Button>
        <Button onClick={onChangeEmail}>{translate("shell.signIn.changeEmail")}</Button>
      </Stack>
    </Stack>
  );
}
