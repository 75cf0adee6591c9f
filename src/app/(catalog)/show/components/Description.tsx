import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";

const PREVIEW_LENGTH = 110;
/** Shorter text is shown whole: expanding it would add less than a line. */
const MIN_COLLAPSIBLE_LENGTH = 135;

type Props = { text: string };

function createPreview(text: string): string {
  // Drops the last, possibly cut, word and the punctuation before it.
  return `${text.slice(0, PREVIEW_LENGTH).replace(/[\s.,:;—-]+\S*$/, "")}…`;
}

export default function Description({ text }: Props): ReactElement {
  const { t } = useTranslation("show");
  const [isExpanded, setIsExpanded] = useState(false);

  if (text.length < MIN_COLLAPSIBLE_LENGTH) return <Text color="textSecondary">{text}</Text>;

  return (
    <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      <Text color="textSecondary">
        {isExpanded ? text : createPreview(text)}{" "}
        <Text variant="bodyStrong" color="link">
          {t(isExpanded ? "less" : "more")}
        </Text>
      </Text>
    </Touchable>
  );
}
