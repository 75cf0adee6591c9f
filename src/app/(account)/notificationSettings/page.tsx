import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import NotificationPermissionPrompt from "@/components/NotificationPermissionPrompt";
import OfflineBanner from "@/components/OfflineBanner";
import QueryContent from "@/components/QueryContent";
import RowListSkeleton from "@/components/RowListSkeleton";
import Screen from "@/components/Screen";
import SignedOutState from "@/components/SignedOutState";
import Text from "@/components/Text";
import { CARD_PADDING } from "@/constants/layout";
import { useSession } from "@/hooks/useSession";
import { useProfile } from "@/lib/api/profile";
import PermissionDeniedHint from "./components/PermissionDeniedHint";
import TopicList from "./components/TopicList";

export default function NotificationSettingsPage(): ReactElement {
  const { t } = useTranslation("notifications");
  const { isSignedIn } = useSession();
  const query = useProfile();

  if (!isSignedIn) {
    return (
      <Screen>
        <PermissionDeniedHint />
        <SignedOutState
          icon="bell"
          title={t("settings.signedOutTitle")}
          message={t("settings.signedOutMessage")}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      {query.data && <OfflineBanner query={query} />}
      <PermissionDeniedHint />
      <NotificationPermissionPrompt />
      <QueryContent query={query} skeleton={<RowListSkeleton rowCount={5} />}>
        {(profile) => (
          <>
            <TopicList profile={profile} />
            <Text variant="caption" color="textSecondary" style={styles.note}>
              {t("settings.note")}
            </Text>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: CARD_PADDING } });
