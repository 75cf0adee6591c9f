import { Image } from "expo-image";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { StackPageProps } from "@/app/navigation";
import IconButton from "@/components/IconButton";
import { darkColors } from "@/constants/colors";
import { SCREEN_PADDING, spacing } from "@/constants/layout";
import { useShow } from "@/lib/api/catalog";
import ZoomableView from "./components/ZoomableView";

/** Opens from Show only, so the show is already loaded. */
export default function PosterViewerPage({
  route,
  navigation,
}: StackPageProps<"PosterViewer">): ReactElement {
  const { t } = useTranslation(["show", "common"]);
  const insets = useSafeAreaInsets();
  const { data: show } = useShow(route.params.showId);

  return (
    <View style={styles.screen} onAccessibilityEscape={navigation.goBack}>
      <StatusBar style="light" />
      {show && (
        <ZoomableView>
          <Image
            source={{ uri: show.posterUrl }}
            cachePolicy="memory-disk"
            contentFit="contain"
            allowDownscaling={false}
            accessible
            accessibilityLabel={t("posterLabel", { title: show.title })}
            style={StyleSheet.absoluteFill}
          />
        </ZoomableView>
      )}
      <View style={[styles.close, { top: insets.top + spacing.sm }]}>
        <IconButton
          icon="x"
          variant="surface"
          accessibilityLabel={t("common:close")}
          onPress={navigation.goBack}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkColors.background },
  close: { position: "absolute", right: SCREEN_PADDING },
});
