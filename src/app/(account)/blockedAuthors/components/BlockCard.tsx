import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AuthorAvatar from "@/components/AuthorAvatar";
import Button from "@/components/Button";
import Card from "@/components/Card";
import Text from "@/components/Text";
import { spacing } from "@/constants/layout";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useLanguage } from "@/hooks/useLanguage";
import { useTheme } from "@/hooks/useTheme";
import { useToast } from "@/hooks/useToast";
import { getErrorMessage } from "@/lib/api/errors";
import type { AuthorBlock } from "@/lib/api/generated/types.gen";
import { useUnblockAuthor } from "@/lib/api/posts";
import { formatLocalDate } from "@/lib/formatDate";

type Props = { block: AuthorBlock };

export default function BlockCard({ block }: Props): ReactElement {
  const { t } = useTranslation("discussion");
  const { colors } = useTheme();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const unblocking = useUnblockAuthor();

  // `mutate` would drop its callbacks, because success unmounts this card.
  function unblockAuthor(): void {
    unblocking.mutateAsync(block.id).then(
      () => showToast(t("blocks.unblocked")),
      (error: unknown) => showToast(getErrorMessage(error), "error"),
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AuthorAvatar author={block} />
        <View style={styles.author}>
          <Text variant="bodyStrong">{block.authorLabel}</Text>
          <Text variant="caption" color="textSecondary">
            {t("blocks.blockedOn", { date: formatLocalDate(block.createdAt, language, "date") })}
          </Text>
        </View>
      </View>
      {block.postText ? (
        <View style={[styles.quote, { borderColor: colors.border }]}>
          <Text color="textSecondary" numberOfLines={2}>
            {block.postText}
          </Text>
        </View>
      ) : null}
      <Button
        variant="secondary"
        size="compact"
        label={t("blocks.unblock")}
        accessibilityLabel={`${t("blocks.unblock")}: ${block.authorLabel}`}
        isBusy={unblocking.isPending}
        isDisabled={!isOnline}
        onPress={unblockAuthor}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: "row", alignItems: "center", gap: 10 },
  author: { flex: 1 },
  quote: { paddingLeft: spacing.md, borderLeftWidth: 3 },
});
