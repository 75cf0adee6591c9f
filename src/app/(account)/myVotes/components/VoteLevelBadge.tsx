import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Badge from "@/components/Badge";
import type { Tone } from "@/constants/colors";
import { voteLevelIcons } from "@/constants/voteLevels";
import type { Vote, VoteLevel } from "@/lib/api/generated/types.gen";

type Props = { vote: Vote };

const levelTones: Record<VoteLevel, Tone> = {
  want: "warning",
  with_ticket: "info",
  attended: "success",
};

export default function VoteLevelBadge({ vote: { level, weight } }: Props): ReactElement {
  const { t } = useTranslation("votes");
  return (
    <Badge
      label={`${t(`levels.${level}`)} ×${weight}`}
      icon={voteLevelIcons[level]}
      tone={levelTones[level]}
    />
  );
}
