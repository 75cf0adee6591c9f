import { useIsFocused, useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import HeaderTitle from "@/components/HeaderTitle";
import IconButton from "@/components/IconButton";
import { SCREEN_PADDING, spacing } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import { useToast } from "@/hooks/useToast";
import type { Show } from "@/lib/api/generated/types.gen";
import { useServices } from "@/services/ServicesContext";

export const HEADER_HEIGHT = 60;
/** Matches the native header of the other screens. */
const BACK_ICON = Platform.OS === "ios" ? "chevron-left" : "arrow-left";

type Props = { show: Show | undefined; isOverPoster: boolean };

/** Floats over the poster, and becomes an opaque bar with the title once the poster is gone. */
export default function ShowHeader({ show, isOverPoster }: Props): ReactElement {
  const { t } = useTranslation(["show", "common"]);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const showToast = useToast();
  const { apiUrl, sharing } = useServices();
  const buttonVariant = isOverPoster ? "surface" : "plain";

  function shareShow({ id, title }: Show): void {
    sharing
      .shareLink({ title, url: `${apiUrl}/playbill/${encodeURIComponent(id)}` })
      .catch(() => showToast(t("shareFailed"), "error"));
  }

  return (
    <View
      style={[
        styles.header,
        { height: insets.top + HEADER_HEIGHT, paddingTop: insets.top },
        show && !isOverPoster && { backgroundColor: colors.background },
      ]}
    >
      {isOverPoster && isFocused && <StatusBar style="light" />}
      {/* Keeps the light status bar legible over a pale poster. */}
      {isOverPoster && (
        <LinearGradient
          colors={[colors.overlay, "transparent"]}
          style={[styles.scrim, { height: insets.top * 2 }]}
        />
      )}
      <IconButton
        icon={BACK_ICON}
        variant={buttonVariant}
        accessibilityLabel={t("common:back")}
        onPress={navigation.goBack}
      />
      {show && !isOverPoster && <HeaderTitle title={show.title} />}
      {show && (
        <IconButton
          icon="share"
          variant={buttonVariant}
          accessibilityLabel={t("share")}
          onPress={() => shareShow(show)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
    paddingHorizontal: SCREEN_PADDING,
  },
  scrim: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
});
