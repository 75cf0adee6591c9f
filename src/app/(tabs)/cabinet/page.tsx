import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { TabPageProps } from "@/app/navigation";
import IconButton from "@/components/IconButton";
import OfflineBanner from "@/components/OfflineBanner";
import QueryContent from "@/components/QueryContent";
import TabScreen from "@/components/TabScreen";
import { spacing } from "@/constants/layout";
import { useRefetchOnFocus } from "@/hooks/useRefetchOnFocus";
import { useSession } from "@/hooks/useSession";
import { useMyAwards } from "@/lib/api/awards";
import { combineQueries } from "@/lib/api/combineQueries";
import { useInbox, useUnreadNotificationCount } from "@/lib/api/notifications";
import { useProfile } from "@/lib/api/profile";
import { usePrompts } from "@/lib/api/prompts";
import { useBadges } from "@/lib/api/rewards";
import { useSupportThreads } from "@/lib/api/support";
import { useMyVotes } from "@/lib/api/votes";
import Awards from "./components/Awards";
import CabinetMenu from "./components/CabinetMenu";
import GuestCabinet from "./components/GuestCabinet";
import PointsCard from "./components/PointsCard";
import PointsCardSkeleton from "./components/PointsCardSkeleton";
import Prompts from "./components/Prompts";

export default function CabinetPage(props: TabPageProps<"Cabinet">): ReactElement {
  const { isSignedIn } = useSession();
  return isSignedIn ? <ViewerCabinet {...props} /> : <GuestCabinet />;
}

function ViewerCabinet({ navigation }: TabPageProps<"Cabinet">): ReactElement {
  const { t } = useTranslation(["cabinet", "common"]);
  const profile = useProfile();
  const query = combineQueries({
    profile,
    badges: useBadges(),
    prompts: usePrompts(),
    awards: useMyAwards(),
    votes: useMyVotes(),
  });
  const unreadCount = useUnreadNotificationCount();
  const unreadSources = combineQueries({ inbox: useInbox(), threads: useSupportThreads() });
  const refetchAll = (): Promise<unknown> =>
    Promise.all([query.refetch(), unreadSources.refetch()]);
  useRefetchOnFocus(refetchAll);

  const displayName = profile.data?.displayName;
  return (
    <TabScreen
      title={displayName || t("common:screens.Cabinet")}
      eyebrow={displayName ? t("common:screens.Cabinet") : profile.data?.email}
      onRefresh={refetchAll}
      rightAction={
        <IconButton
          icon="bell"
          variant="surface"
          hasIndicator={unreadCount > 0}
          accessibilityLabel={
            unreadCount > 0
              ? t("unreadNotifications", { count: unreadCount })
              : t("common:screens.Notifications")
          }
          onPress={() => navigation.navigate("Notifications")}
        />
      }
    >
      {query.data && <OfflineBanner query={query} />}
      {/* The wrapper stops the skeleton from growing and pushing the menu down. */}
      <View style={styles.summary}>
        <QueryContent query={query} skeleton={<PointsCardSkeleton />}>
          {(data) => (
            <>
              <PointsCard points={data.profile.points} badges={data.badges} />
              <Prompts prompts={data.prompts} votes={data.votes} />
              <Awards awards={data.awards} />
            </>
          )}
        </QueryContent>
      </View>
      <CabinetMenu voteCount={query.data?.votes.length ?? 0} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.md } });
