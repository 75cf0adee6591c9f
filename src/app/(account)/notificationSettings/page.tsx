import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import NotificationPermissionPrompt from "@/components/NotificationPermissionPrompt";
import OfflineBanner from "@/components/OfflineBanner";
import QueryContent from "@/components/QueryContent";
import Screen from "@/components/Screen";
import SignedOutState from "@/components/SignedOutState";
import Skeleton from "@/components/Skeleton";
import Text from "@/components/Text";
import { CARD_PADDING, radii } from "@/constants/layout";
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
      <QueryContent query={query} skeleton={<Skeleton height={310} radius={radii.lg} />}>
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
