import type { ReactElement } from "react";
import { useTranslate } from "react-admin";
import { StatusChip } from "../../../components/StatusChip.tsx";

export function PublicationChip({ published }: { published: boolean }): ReactElement {
  const translate = useTranslate();
  return published ? (
    <StatusChip tone="success" label={translate("publishing.shows.published")} />
  ) : (
    <StatusChip label={translate("publishing.shows.draft")} />
  );
}
