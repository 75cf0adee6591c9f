import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Button from "@/components/Button";
import Card from "@/components/Card";
import IconButton from "@/components/IconButton";
import Poster from "@/components/Poster";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { spacing } from "@/constants/layout";
import { useFontScale } from "@/hooks/useFontScale";
import { useToast } from "@/hooks/useToast";
import { getErrorMessage } from "@/lib/api/errors";
import type { Prompt, Show } from "@/lib/api/generated/types.gen";
import { useDismissPrompts } from "@/lib/api/prompts";

type Props = {
  show: Pick<Show, "id" | "title" | "posterThumbnailUrl">;
  prompts: Prompt[];
  /** False when the viewer withdrew the vote after the check-in. */
  hasVote: boolean;
};

export default function PromptCard({ show, prompts, hasVote }: Props): ReactElement {
  const { t } = useTranslation("cabinet");
  const navigation = useNavigation();
  const { isLargeText } = useFontScale();
  const showToast = useToast();
  const dismissal = useDismissPrompts();
  const question = t("prompt.question", { title: show.title });
  const hint = t(hasVote ? "prompt.voteRaised" : "prompt.voteMissing");

  function dismissPrompts(): void {
    dismissal.mutate(prompts, { onError: (error) => showToast(getErrorMessage(error), "error") });
  }

  return (
    <Card>
      <View style={styles.header}>
        <Touchable
          aria-label={`${question} ${hint}`}
          onPress={() => navigation.navigate("Show", { showId: show.id })}
          style={styles.show}
        >
          {!isLargeText && <Poster url={show.posterThumbnailUrl} size={52} />}
          <View style={styles.details}>
            <Text variant="bodyStrong">{question}</Text>
            <Text variant="caption" color="textSecondary">
              {hint}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon="x"
          color="textSecondary"
          accessibilityLabel={t("prompt.dismiss", { title: show.title })}
          isDisabled={dismissal.isPending}
          onPress={dismissPrompts}
        />
      </View>
      {prompts.some(({ kind }) => kind === "review") && (
        <Button
          variant="secondary"
          size="compact"
          label={t("prompt.review")}
          onPress={() => navigation.navigate("Discussion", { showId: show.id })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", marginRight: -spacing.md },
  show: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
  details: { flex: 1 },
});
