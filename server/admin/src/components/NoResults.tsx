import SearchOffOutlined from "@mui/icons-material/SearchOffOutlined";
import { Button } from "@mui/material";
import type { ReactElement } from "react";
import { useListContext, useTranslate } from "react-admin";
import { EmptyState } from "./EmptyState.tsx";

/** The content of a list whose filters match nothing. */
export function NoResults(): ReactElement {
  const translate = useTranslate();
  const { setFilters } = useListContext();
  return (
    <EmptyState
      icon={SearchOffOutlined}
      title={translate("common.noResults")}
      action={
        <Button variant="outlined" onClick={() => setFilters({})}>
          {translate("ra.navigation.clear_filters")}
        </Button>
      }
    />
  );
}
