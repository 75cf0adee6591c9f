import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { MIN_TOUCH_SIZE, radii, spacing } from "@/constants/layout";
import { voteLevels } from "@/constants/voteLevels";
import { useFontScale } from "@/hooks/useFontScale";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useRefetchOnFocus } from "@/hooks/useRefetchOnFocus";
import { useSession } from "@/hooks/useSession";
import { useTheme } from "@/hooks/useTheme";
import { useVoting } from "@/hooks/useVoting";
import type { VoteLevel } from "@/lib/api/generated/types.gen";
import { useMyVotes } from "@/lib/api/votes";
import LevelSegment, { type LevelState } from "./LevelSegment";

type Props = { showId: string };

function getLevelState(level: VoteLevel, currentLevel: VoteLevel | undefined): LevelState {
  if (!currentLevel) return level === "want" ? "available" : "locked";
  if (level === currentLevel) return "current";
  return voteLevels.indexOf(level) < voteLevels.indexOf(currentLevel) ? "passed" : "locked";
}

export default function VoteBar({ showId }: Props): ReactElement {
  const { t } = useTranslation(["votes", "common"]);
  const { colors } = useTheme();
  const { isLargeText } = useFontScale();
  const isOnline = useIsOnline();
  const { isSignedIn } = useSession();
  const myVotes = useMyVotes();
  const { castVote, withdrawVote, isBusy } = useVoting(showId);
  const [pressedLevel, setPressedLevel] = useState<VoteLevel>("want");
  useRefetchOnFocus(myVotes.refetch, isSignedIn);

  const votes = isSignedIn ? myVotes.data : undefined;
  const currentLevel = votes?.find((vote) => vote.showId === showId)?.level;

  function selectLevel(level: VoteLevel): void {
    setPressedLevel(level);
    if (level !== "want") return;
    if (!currentLevel) castVote();
    else if (currentLevel === "want") withdrawVote();
  }

  function getHint(): string {
    if (!isOnline) return t("common:offline");
    return getLevelState(pressedLevel, currentLevel) === "locked"
      ? t(`requirements.${pressedLevel}`)
      : t(`hints.${currentLevel ?? "none"}`);
  }

  return (
    <View role="group" aria-label={t("yourVote")} style={styles.container}>
      <View
        style={[styles.track, !isLargeText && styles.row, { backgroundColor: colors.surfaceMuted }]}
      >
        {voteLevels.map((level) => (
          <LevelSegment
            key={level}
            level={level}
            state={getLevelState(level, currentLevel)}
            isBusy={(isBusy || myVotes.isLoading) && level === (currentLevel ?? "want")}
            isDisabled={!isOnline}
            onPress={() => selectLevel(level)}
          />
        ))}
      </View>
      <View style={[styles.footer, !isLargeText && styles.inlineFooter]}>
        <Text variant="caption" color="textSecondary" aria-live="polite" style={styles.hint}>
          {getHint()}
        </Text>
        {currentLevel && isOnline && (
          <Touchable
            aria-label={t("withdrawLabel")}
            disabled={isBusy}
            onPress={withdrawVote}
            style={styles.withdrawal}
          >
            <Text variant="captionStrong" color="link">
              {t("withdraw")}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: -spacing.sm },
  track: { padding: 3, borderRadius: radii.md },
  row: { flexDirection: "row", flexWrap: "wrap" },
  footer: { minHeight: MIN_TOUCH_SIZE },
  inlineFooter: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  hint: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
  withdrawal: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
});
