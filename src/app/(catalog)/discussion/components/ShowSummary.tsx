import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Poster from "@/components/Poster";
import Text from "@/components/Text";
import { spacing } from "@/constants/layout";
import { useShow } from "@/lib/api/catalog";

type Props = { showId: string; postCount: number };

export default function ShowSummary({ showId, postCount }: Props): ReactElement {
  const { t } = useTranslation("discussion");
  const { data: show } = useShow(showId);

  return (
    <View style={styles.row}>
      <Poster url={show?.posterThumbnailUrl} size={56} />
      <View style={styles.titles}>
        {show && (
          <Text variant="showTitle" role="heading" numberOfLines={2}>
            {show.title}
          </Text>
        )}
        <Text variant="caption" color="textSecondary">
          {postCount === 0 ? t("noPosts") : t("postCount", { count: postCount })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  titles: { flex: 1 },
});
