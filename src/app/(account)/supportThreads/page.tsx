import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StackPageProps } from "@/app/navigation";
import Button from "@/components/Button";
import EmptyState from "@/components/EmptyState";
import ListCard from "@/components/ListCard";
import OfflineBanner from "@/components/OfflineBanner";
import QueryContent from "@/components/QueryContent";
import RowListSkeleton from "@/components/RowListSkeleton";
import Screen from "@/components/Screen";
import SignedOutState from "@/components/SignedOutState";
import StickyAction from "@/components/StickyAction";
import { useRefetchOnFocus } from "@/hooks/useRefetchOnFocus";
import { useSession } from "@/hooks/useSession";
import { useSupportThreads } from "@/lib/api/support";
import ThreadRow from "./components/ThreadRow";

export default function SupportThreadsPage({
  navigation,
}: StackPageProps<"SupportThreads">): ReactElement {
  const { t } = useTranslation("support");
  const { isSignedIn } = useSession();
  const query = useSupportThreads();
  useRefetchOnFocus(query.refetch, isSignedIn);

  if (!isSignedIn) {
    return (
      <Screen>
        <SignedOutState
          icon="life-buoy"
          title={t("signedOutTitle")}
          message={t("signedOutMessage")}
        />
      </Screen>
    );
  }

  const footer = (
    <StickyAction>
      <Button
        icon="edit-3"
        label={t("newRequest")}
        onPress={() => navigation.navigate("NewSupportThread")}
      />
    </StickyAction>
  );

  return (
    <Screen onRefresh={query.refetch} footer={footer}>
      {query.data && <OfflineBanner query={query} />}
      <QueryContent query={query} skeleton={<RowListSkeleton rowCount={3} />}>
        {(threads) =>
          threads.length === 0 ? (
            <EmptyState icon="life-buoy" title={t("emptyTitle")} message={t("emptyMessage")} />
          ) : (
            <ListCard>
              {threads.map((thread) => (
                <ThreadRow
                  key={thread.id}
                  thread={thread}
                  onPress={() => navigation.navigate("SupportThread", { threadId: thread.id })}
                />
              ))}
            </ListCard>
          )
        }
      </QueryContent>
    </Screen>
  );
}
