import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import BottomSheet from "@/components/BottomSheet";
import ListCard from "@/components/ListCard";
import ListRow from "@/components/ListRow";
import Text from "@/components/Text";
import { useRequireSignIn } from "@/hooks/useRequireSignIn";
import { useToast } from "@/hooks/useToast";
import { getErrorMessage } from "@/lib/api/errors";
import type { Post } from "@/lib/api/generated/types.gen";
import { useBlockPostAuthor, useReportPost } from "@/lib/api/posts";

type Props = { post: Post | null; onClose: () => void };

export default function PostActionsSheet({ post, onClose }: Props): ReactElement {
  const { t } = useTranslation("discussion");
  const showToast = useToast();
  const requireSignIn = useRequireSignIn();
  const report = useReportPost();
  const block = useBlockPostAuthor();

  function runAction(action: (postId: string) => Promise<unknown>, successMessage: string): void {
    if (!post) return;
    onClose();
    requireSignIn(() =>
      action(post.id).then(
        () => showToast(successMessage),
        (error: unknown) => showToast(getErrorMessage(error), "error"),
      ),
    );
  }

  return (
    <BottomSheet isVisible={post !== null} title={t("actions.title")} onClose={onClose}>
      <Text color="textSecondary" numberOfLines={2}>
        {post?.text}
      </Text>
      <ListCard>
        <ListRow
          icon="flag"
          label={t("actions.report")}
          description={t("actions.reportHint")}
          accessory={null}
          onPress={() => runAction(report.mutateAsync, t("actions.reported"))}
        />
        <ListRow
          icon="slash"
          isDestructive
          label={t("actions.block")}
          description={t("actions.blockHint")}
          accessory={null}
          onPress={() => runAction(block.mutateAsync, t("actions.blocked"))}
        />
      </ListCard>
    </BottomSheet>
  );
}
