import { Box, Button, Card, CssBaseline, Stack, TextField, Typography } from "@mui/material";
import { useMutation } from "@tanstack/react-query";
import { type FormEvent, type ReactElement, useState } from "react";
import { useTranslate } from "react-admin";
import { requestStaffSignInCode } from "../api/generated/sdk.gen.ts";
import { useColors } from "../theme/useColors.ts";
import { Brand } from "./Brand.tsx";
import { LocaleSwitcher } from "./LocaleSwitcher.tsx";
import { SignInCodeForm } from "./SignInCodeForm.tsx";

export function SignInPage(): ReactElement {
  const translate = useTranslate();
  const colors = useColors();
  const [email, setEmail] = useState("");
  const codeRequest = useMutation({
    mutationFn: () => requestStaffSignInCode({ body: { email } }),
  });

  function submitEmail(event: FormEvent): void {
    event.preventDefault();
    codeRequest.mutate();
  }

  return (
    <Box
      component="main"
      sx={{
        display: "grid",
        placeItems: "center",
        minHeight: "100dvh",
        p: 2,
        background: `linear-gradient(${colors.gradientStart}, ${colors.background} 70%)`,
      }}
    >
      <CssBaseline enableColorScheme />
      <Stack spacing={3} alignItems="center" sx={{ width: "100%", maxWidth: 420 }}>
        <Brand />
        <Card sx={{ width: "100%", p: { xs: 2.5, sm: 4 } }}>
          {codeRequest.isSuccess ? (
            <SignInCodeForm email={email} onChangeEmail={codeRequest.reset} />
          ) : (
            <Stack component="form" spacing={2} onSubmit={submitEmail} noValidate>
              <Typography variant="h1">{translate("shell.signIn.title")}</Typography>
              <Typography color="textSecondary">{translate("shell.signIn.description")}</Typography>
              <TextField
                autoFocus
                type="email"
                autoComplete="email"
                label={translate("shell.signIn.email")}
                value={email}
                onChange={(event) => setEmail(event.target.value)}
                error={codeRequest.isError}
                helperText={codeRequest.error?.message}
              />
              <Button type="submit" variant="contained" loading={codeRequest.isPending}>
                {translate("shell.signIn.sendCode")}
              </Button>
            </Stack>
          )}
        </Card>
        <Box width={220}>
          <LocaleSwitcher />
        </Box>
      </Stack>
    </Box>
  );
}
