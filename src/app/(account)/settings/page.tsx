import Constants from "expo-constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StackPageProps } from "@/app/navigation";
import ListCard from "@/components/ListCard";
import ListRow from "@/components/ListRow";
import OfflineBanner from "@/components/OfflineBanner";
import Screen from "@/components/Screen";
import Section from "@/components/Section";
import Text from "@/components/Text";
import { useSession } from "@/hooks/useSession";
import { useProfile } from "@/lib/api/profile";
import AccountCard from "./components/AccountCard";
import CityRow from "./components/CityRow";
import DisplayNameRow from "./components/DisplayNameRow";
import ExportRow from "./components/ExportRow";
import LanguageRow from "./components/LanguageRow";
import LegalSection from "./components/LegalSection";
import LocalResetRow from "./components/LocalResetRow";
import ShowNameRow from "./components/ShowNameRow";
import SignOutRow from "./components/SignOutRow";

export default function SettingsPage({ navigation }: StackPageProps<"Settings">): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const { userId, isSignedIn } = useSession();
  const profileQuery = useProfile();
  const profile = isSignedIn ? profileQuery.data : undefined;

  return (
    <Screen>
      <OfflineBanner query={profile && profileQuery} />
      <AccountCard />

      <ListCard>
        {profile && <DisplayNameRow displayName={profile.displayName} />}
        <CityRow profile={profile} />
        <LanguageRow />
      </ListCard>

      {profile && (
        <Section title={t("privacy.title")}>
          <ListCard>
            <ShowNameRow profile={profile} />
            <ListRow
              icon="slash"
              label={t("common:screens.BlockedAuthors")}
              onPress={() => navigation.navigate("BlockedAuthors")}
            />
          </ListCard>
        </Section>
      )}

      <Section title={t("dataTitle")}>
        <ListCard>
          {profile && <ExportRow email={profile.email} />}
          <LocalResetRow />
        </ListCard>
      </Section>

      <LegalSection />

      {userId !== null && (
        <ListCard>
          <SignOutRow />
          {isSignedIn && (
            <ListRow
              icon="trash-2"
              isDestructive
              label={t("common:screens.DeleteAccount")}
              onPress={() => navigation.navigate("DeleteAccount")}
            />
          )}
        </ListCard>
      )}

      <Text variant="caption" color="textSecondary" align="center">
        {t("version", { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
