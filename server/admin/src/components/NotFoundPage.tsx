import ExploreOffOutlined from "@mui/icons-material/ExploreOffOutlined";
import { Button } from "@mui/material";
import type { ReactElement } from "react";
import { useTranslate } from "react-admin";
import { Link } from "react-router-dom";
import { EmptyState } from "./EmptyState.tsx";

export function NotFoundPage(): ReactElement {
  const translate = useTranslate();
  return (
    <EmptyState
      icon={ExploreOffOutlined}
      title={translate("shell.notFound.title")}
      description={translate("shell.notFound.description")}
      action={
        <Button variant="contained" component={Link} to="/">
          {translate("shell.notFound.action")}
        </Button>
      }
    />
  );
}
