import { Box, Card } from "@mui/material";
import type { ReactElement, ReactNode } from "react";
import { Form, type FormProps, SaveButton } from "react-admin";
import { floatingShadow } from "../theme/tokens.ts";
import { Page, type PageProps } from "./Page.tsx";

type Props = PageProps & Pick<FormProps, "defaultValues"> & { secondaryAction?: ReactNode };

/** The form of a `CreateBase` or an `EditBase`, with a sticky save bar. */
export function FormPage({
  defaultValues,
  secondaryAction,
  children,
  ...pageProps
}: Props): ReactElement {
  return (
    <Form defaultValues={defaultValues} warnWhenUnsavedChanges noValidate>
      <Box maxWidth={1080}>
        <Page {...pageProps}>
          {children}
          <Card
            sx={{
              position: "sticky",
              bottom: 0,
              zIndex: 2,
              display: "flex",
              justifyContent: "space-between",
              gap: 2,
              px: { xs: 2, md: 2.5 },
              py: 1.5,
              boxShadow: floatingShadow,
            }}
          >
            <SaveButton icon={<></>} sx={{ minWidth: 160 }} />
            {secondaryAction}
          </Card>
        </Page>
      </Box>
    </Form>
  );
}
