import TheaterComedyOutlined from "@mui/icons-material/TheaterComedyOutlined";
import {
  Avatar,
  Checkbox,
  Stack,
  Table,
  TableBody,
  TableCell,
  TableHead,
  TableRow,
} from "@mui/material";
import type { ReactElement } from "react";
import { useTranslate } from "react-admin";
import type { RankedShow } from "../../api/generated/types.gen.ts";
import { ShowTitle } from "../../components/ShowTitle.tsx";
import { StatusChip } from "../../components/StatusChip.tsx";
import { formatInteger } from "../../lib/formatKzt.ts";

type Props = {
  ranking: RankedShow[];
  finalistShowIds: string[];
  /** Omitted for a closed season. */
  onToggle?: (showId: string) => void;
};

export function RankingTable({ ranking, finalistShowIds, onToggle }: Props): ReactElement {
  const translate = useTranslate();
  const leader = ranking.find(({ showId }) => finalistShowIds.includes(showId));
  const leaderLabel = translate(onToggle ? "awards.ranking.leader" : "awards.fields.winner");

  return (
    <Table size="small">
      <TableHead>
        <TableRow>
          <TableCell width={48}>{translate("awards.ranking.rank")}</TableCell>
          <TableCell>{translate("awards.ranking.show")}</TableCell>
          <TableCell align="right">{translate("awards.ranking.score")}</TableCell>
          <TableCell align="center" width={140}>
            {translate("awards.ranking.finalist")}
          </TableCell>
        </TableRow>
      </TableHead>
      <TableBody>
        {ranking.map(({ showId, title, posterThumbnailUrl, score }, index) => (
          <TableRow key={showId} hover>
            <TableCell>{index + 1}</TableCell>
            <TableCell>
              <Stack direction="row" alignItems="center" flexWrap="wrap" gap={1.5}>
                <Avatar variant="rounded" src={posterThumbnailUrl} alt="">
                  <TheaterComedyOutlined />
                </Avatar>
                <ShowTitle>{title}</ShowTitle>
                {showId === leader?.showId && <StatusChip tone="warning" label={leaderLabel} />}
              </Stack>
            </TableCell>
            <TableCell align="right">
              <b>{formatInteger(score)}</b>
            </TableCell>
            <TableCell align="center">
              <Checkbox
                checked={finalistShowIds.includes(showId)}
                disabled={!onToggle}
                onChange={() => onToggle?.(showId)}
                slotProps={{ input: { "aria-label": title } }}
              />
            </TableCell>
          </TableRow>
        ))}
      </TableBody>
    </Table>
  );
}
