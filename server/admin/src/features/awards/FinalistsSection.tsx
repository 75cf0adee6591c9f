import { Alert, Button, Typography } from "@mui/material";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useNotify, useTranslate } from "react-admin";
import { setSeasonFinalists } from "../../api/generated/sdk.gen.ts";
import type { RankedShow, StaffSeason } from "../../api/generated/types.gen.ts";
import { Section } from "../../components/Section.tsx";
import { RankingTable } from "./RankingTable.tsx";

type Props = { season: StaffSeason; ranking: RankedShow[] };

export function FinalistsSection({ season, ranking }: Props): ReactElement {
  const translate = useTranslate();
  const notify = useNotify();
  const queryClient = useQueryClient();
  const [editedShowIds, setEditedShowIds] = useState<string[] | null>(null);
  // A finalist that was unpublished has no row to untick, so it is dropped here.
  const showIds = (editedShowIds ?? season.finalistShowIds).filter((id) =>
    ranking.some(({ showId }) => showId === id),
  );
  const saving = useMutation({
    mutationFn: () => setSeasonFinalists({ path: { id: season.id }, body: { showIds } }),
    async onSuccess() {
      await queryClient.invalidateQueries();
      setEditedShowIds(null);
      notify("awards.ranking.saved", { type: "success" });
    },
  });

  function toggleFinalist(showId: string): void {
    setEditedShowIds(
      showIds.includes(showId) ? showIds.filter((id) => id !== showId) : [...showIds, showId],
    );
  }

  return (
    <Section
      title={translate("awards.ranking.title")}
      description={translate("awards.ranking.description")}
      actions={
        <Button
          variant="contained"
          disabled={editedShowIds === null}
          loading={saving.isPending}
          onClick={() => saving.mutate()}
        >
          {translate("awards.ranking.save")}
        </Button>
      }
    >
      {saving.isError && (
        <Alert severity="error" sx={{ mb: 1.5 }}>
          {saving.error.message}
        </Alert>
      )}
      {ranking.length === 0 ? (
        <Typography color="textSecondary">{translate("awards.ranking.empty")}</Typography>
      ) : (
        <RankingTable ranking={ranking} finalistShowIds={showIds} onToggle={toggleFinalist} />
      )}
    </Section>
  );
}
