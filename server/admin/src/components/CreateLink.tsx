import AddOutlined from "@mui/icons-material/AddOutlined";
import { Button } from "@mui/material";
import type { ReactElement } from "react";
import { Link } from "react-router-dom";

type Props = { resource: string; label: string; defaultValues?: object };

export function CreateLink({ resource, label, defaultValues }: Props): ReactElement {
  return (
    <Button
      variant="contained"
      startIcon={<AddOutlined />}
      component={Link}
      to={`/${resource}/create`}
      state={{ record: defaultValues }}
    >
      {label}
    </Button>
  );
}
