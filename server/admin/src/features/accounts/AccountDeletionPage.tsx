import { Alert, Button, Stack, TextField } from "@mui/material";
import { useMutation } from "@tanstack/react-query";
import { type FormEvent, type ReactElement, useState } from "react";
import { useNotify, useTranslate } from "react-admin";
import { getErrorMessage } from "../../api/ApiError.ts";
import { getAccountPreview } from "../../api/generated/sdk.gen.ts";
import { Page } from "../../components/Page.tsx";
import { Section } from "../../components/Section.tsx";
import { AccountSection } from "./AccountSection.tsx";

export function AccountDeletionPage(): ReactElement {
  const translate = useTranslate();
  const notify = useNotify();
  const [email, setEmail] = useState("");
  // A mutation, so that the viewer's data stays out of the query cache.
  const search = useMutation({ mutationFn: () => getAccountPreview({ query: { email } }) });

  function submitSearch(event: FormEvent): void {
    event.preventDefault();
    search.mutate();
  }

  function finishDeletion(): void {
    notify("accounts.deleted", { type: "success" });
    search.reset();
    setEmail("");
  }

  return (
    <Page title={translate("accounts.title")} subtitle={translate("accounts.subtitle")}>
      <Section>
        <Stack
          component="form"
          direction="row"
          alignItems="center"
          flexWrap="wrap"
          gap={1.5}
          onSubmit={submitSearch}
        >
          <TextField
            required
            margin="none"
            label={translate("accounts.email")}
            value={email}
            onChange={(event) => setEmail(event.target.value)}
            slotProps={{ htmlInput: { inputMode: "email", autoComplete: "off" } }}
            sx={{ flex: "0 1 420px" }}
          />
          <Button type="submit" variant="contained" loading={search.isPending}>
            {translate("accounts.find")}
          </Button>
        </Stack>
      </Section>
      {search.isError && <Alert severity="error">{getErrorMessage(search.error)}</Alert>}
      {search.isSuccess && <AccountSection account={search.data.data} onDeleted={finishDeletion} />}
    </Page>
  );
}
