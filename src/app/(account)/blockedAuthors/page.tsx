import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "@/components/EmptyState";
import OfflineBanner from "@/components/OfflineBanner";
import QueryContent from "@/components/QueryContent";
import RowListSkeleton from "@/components/RowListSkeleton";
import Screen from "@/components/Screen";
import SignedOutState from "@/components/SignedOutState";
import Text from "@/components/Text";
import { useSession } from "@/hooks/useSession";
import { useAuthorBlocks } from "@/lib/api/posts";
import BlockCard from "./components/BlockCard";

export default function BlockedAuthorsPage(): ReactElement {
  const { t } = useTranslation("discussion");
  const { isSignedIn } = useSession();
  const query = useAuthorBlocks();

  if (!isSignedIn) {
    return (
      <Screen>
        <SignedOutState title={t("blocks.signedOutTitle")} message={t("blocks.signedOutMessage")} />
      </Screen>
    );
  }

  return (
    <Screen onRefresh={query.refetch}>
      {query.data && <OfflineBanner query={query} />}
      <QueryContent query={query} skeleton={<RowListSkeleton rowCount={2} />}>
        {(blocks) =>
          blocks.length === 0 ? (
            <EmptyState
              icon="user-check"
              title={t("blocks.emptyTitle")}
              message={t("blocks.emptyMessage")}
            />
          ) : (
            <>
              <Text color="textSecondary">{t("blocks.hint")}</Text>
              {blocks.map((block) => (
                <BlockCard key={block.id} block={block} />
              ))}
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
