import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import ConfirmModal from "@/components/ConfirmModal";
import { useToast } from "@/hooks/useToast";
import { getErrorMessage } from "@/lib/api/errors";
import type { Post } from "@/lib/api/generated/types.gen";
import { useDeletePost } from "@/lib/api/posts";

type Props = { post: Post | null; onClose: () => void };

export default function DeletePostModal({ post, onClose }: Props): ReactElement {
  const { t } = useTranslation("discussion");
  const showToast = useToast();
  const deletion = useDeletePost();

  function closeModal(): void {
    deletion.reset();
    onClose();
  }

  function deletePost(): void {
    if (!post) return;
    deletion.mutate(post, {
      onSuccess() {
        onClose();
        showToast(t("deletion.done"));
      },
    });
  }

  return (
    <ConfirmModal
      isVisible={post !== null}
      isDestructive
      title={t("deletion.title")}
      message={t("deletion.message")}
      confirmLabel={t("deletion.confirm")}
      isBusy={deletion.isPending}
      error={deletion.isError ? getErrorMessage(deletion.error) : undefined}
      onConfirm={deletePost}
      onCancel={closeModal}
    />
  );
}
