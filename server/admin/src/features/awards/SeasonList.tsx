import EmojiEventsOutlined from "@mui/icons-material/EmojiEventsOutlined";
import type { ReactElement } from "react";
import { DataTable, useTranslate } from "react-admin";
import type { StaffSeason } from "../../api/generated/types.gen.ts";
import { CreateLink } from "../../components/CreateLink.tsx";
import { EmptyState } from "../../components/EmptyState.tsx";
import { ListPage } from "../../components/ListPage.tsx";
import { ShowTitle } from "../../components/ShowTitle.tsx";
import { formatLocalTime } from "../../lib/formatTime.ts";
import { translateText } from "../../lib/locale.ts";
import { SeasonState } from "./SeasonState.tsx";

const DATE_PATTERN = "d MMM yyyy";

const Column = DataTable.Col<StaffSeason>;

export function SeasonList(): ReactElement {
  const translate = useTranslate();
  return (
    <ListPage
      title={translate("awards.title")}
      subtitle={translate("awards.subtitle")}
      actions={<CreateLink resource="seasons" label={translate("awards.create")} />}
      sort={{ field: "startsAt", order: "DESC" }}
      empty={
        <EmptyState
          icon={EmojiEventsOutlined}
          title={translate("awards.emptyTitle")}
          description={translate("awards.emptyDescription")}
        />
      }
    >
      <DataTable
        bulkActionButtons={false}
        rowClick="show"
        sx={{ "& td": { whiteSpace: "nowrap" } }}
      >
        <Column label="awards.fields.title" render={({ title }) => <b>{translateText(title)}</b>} />
        <Column label="awards.fields.state" render={(season) => <SeasonState season={season} />} />
        <Column
          source="startsAt"
          label="awards.fields.startsAt"
          render={({ startsAt }) => formatLocalTime(startsAt, DATE_PATTERN)}
        />
        <Column
          source="endsAt"
          label="awards.fields.endsAt"
          render={({ endsAt }) => formatLocalTime(endsAt, DATE_PATTERN)}
        />
        <Column
          label="awards.fields.finalists"
          render={({ finalistShowIds }) => finalistShowIds.length || "—"}
        />
        <Column
          label="awards.fields.winner"
          render={({ winnerTitle }) => (winnerTitle ? <ShowTitle>{winnerTitle}</ShowTitle> : "—")}
        />
      </DataTable>
    </ListPage>
  );
}
