import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import Icon, { type IconName } from "@/components/Icon";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, radii } from "@/constants/layout";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useTheme } from "@/hooks/useTheme";
import { useVoting } from "@/hooks/useVoting";
import type { Show } from "@/lib/api/generated/types.gen";

/** Where the viewer's Want for the show is. They have one vote per show, so a wish moves it. */
type WishState = "none" | "here" | "elsewhere";

type Props = { show: Show; state: WishState };

const stateIcons: Record<WishState, IconName> = {
  none: "heart",
  here: "check",
  elsewhere: "map-pin",
};

const captionKeys = {
  none: "levels.want",
  here: "wishList.wished",
  elsewhere: "wishList.move",
} as const;

export default function WishButton({ show, state }: Props): ReactElement {
  const { t } = useTranslation("votes");
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { castVote, withdrawVote, isBusy } = useVoting(show.id);
  const isWished = state === "here";
  const color = isWished ? "price" : "link";

  return (
    <Touchable
      aria-label={t(state === "elsewhere" ? "wishList.moveLabel" : "wishList.add", {
        title: show.title,
      })}
      aria-selected={isWished}
      aria-busy={isBusy}
      disabled={isBusy || !isOnline}
      onPress={isWished ? withdrawVote : castVote}
      style={[styles.button, !isOnline && styles.disabled]}
    >
      <View
        style={[
          styles.disc,
          isWished
            ? { backgroundColor: colors.brandTint, borderColor: colors.brand }
            : { borderColor: colors.border },
        ]}
      >
        {isBusy ? (
          <ActivityIndicator color={colors[color]} aria-hidden />
        ) : (
          <Icon name={stateIcons[state]} color={color} />
        )}
      </View>
      <Text variant="captionStrong" color={color} align="center" maxFontSizeMultiplier={1.3}>
        {t(captionKeys[state])}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", gap: 2 },
  disc: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
