import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Card from "@/components/Card";
import IconRow from "@/components/IconRow";
import Section from "@/components/Section";
import Text from "@/components/Text";
import { voteLevelIcons, voteLevels } from "@/constants/voteLevels";

export default function VoteWeights(): ReactElement {
  const { t } = useTranslation(["award", "votes"]);
  return (
    <Section title={t("weights.title")}>
      <Card>
        {voteLevels.map((level) => (
          <IconRow
            key={level}
            icon={voteLevelIcons[level]}
            iconColor="price"
            text={t(`votes:levels.${level}`)}
            description={t(`votes:requirements.${level}`)}
          />
        ))}
        <Text variant="caption" color="textSecondary">
          {t("weights.note")}
        </Text>
      </Card>
    </Section>
  );
}
