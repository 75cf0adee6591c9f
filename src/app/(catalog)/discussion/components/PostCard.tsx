import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AuthorAvatar from "@/components/AuthorAvatar";
import Badge from "@/components/Badge";
import Card from "@/components/Card";
import IconButton from "@/components/IconButton";
import Text from "@/components/Text";
import { CARD_PADDING, MIN_TOUCH_SIZE, spacing } from "@/constants/layout";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useLanguage } from "@/hooks/useLanguage";
import type { Post } from "@/lib/api/generated/types.gen";
import { formatRecentTime } from "@/lib/formatDate";

type Props = { post: Post; onOpenActions: () => void };

export default function PostCard({ post, onOpenActions }: Props): ReactElement {
  const { t } = useTranslation("discussion");
  const language = useLanguage();
  const isOnline = useIsOnline();
  const isErased = post.authorKind === "deleted";

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.header}>
        <AuthorAvatar author={post} />
        <View style={styles.author}>
          <Text variant="bodyStrong" color={isErased ? "textSecondary" : "text"} numberOfLines={1}>
            {post.authorLabel}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatRecentTime(post.createdAt, language)}
          </Text>
        </View>
        {post.isOwn && (
          <View>
            <Badge label={t("you")} tone="info" />
          </View>
        )}
        {!isErased && (
          <IconButton
            icon={post.isOwn ? "trash-2" : "more-horizontal"}
            color="textSecondary"
            accessibilityLabel={
              post.isOwn ? t("deletion.open") : t("actions.open", { author: post.authorLabel })
            }
            isDisabled={!isOnline}
            onPress={onOpenActions}
          />
        )}
      </View>
      <Text color={isErased ? "textSecondary" : "text"} style={styles.text}>
        {isErased ? t("erasedPost") : post.text}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginBottom: spacing.sm, paddingTop: spacing.sm, paddingBottom: 14 },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: CARD_PADDING,
    paddingRight: spacing.xs,
  },
  author: { flex: 1, paddingHorizontal: 10 },
  text: { paddingHorizontal: CARD_PADDING },
});
