import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Banner from "@/components/Banner";
import Button from "@/components/Button";
import Card from "@/components/Card";
import Medallion from "@/components/Medallion";
import RowListSkeleton from "@/components/RowListSkeleton";
import Text from "@/components/Text";
import { spacing } from "@/constants/layout";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useSession } from "@/hooks/useSession";
import { getErrorMessage } from "@/lib/api/errors";
import { useProfile } from "@/lib/api/profile";

const AVATAR_SIZE = 52;

/** Has its own loading and error states, so that the local settings below it always work. */
export default function AccountCard(): ReactElement | null {
  const { t } = useTranslation(["settings", "common"]);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { isSignedIn, isExpired } = useSession();
  const { data: profile, error, refetch } = useProfile();

  if (!isSignedIn) {
    return (
      <Card>
        <Identity
          title={t(isExpired ? "account.expired" : "account.guest")}
          caption={t("account.signInHint")}
        />
        <Button label={t("common:signIn")} onPress={() => navigation.navigate("SignIn")} />
      </Card>
    );
  }
  if (profile) {
    return (
      <Card>
        <Identity title={profile.displayName || t("account.unnamed")} caption={profile.email} />
      </Card>
    );
  }
  if (!isOnline) return null;
  if (error) {
    const action = { label: t("common:retry"), onPress: () => void refetch() };
    return <Banner tone="error" message={getErrorMessage(error)} action={action} />;
  }
  return (
    <View accessible role="progressbar" aria-label={t("common:loading")}>
      <RowListSkeleton rowCount={1} />
    </View>
  );
}

function Identity({ title, caption }: { title: string; caption: string }): ReactElement {
  return (
    <View accessible style={styles.identity}>
      <Medallion icon="user" size={AVATAR_SIZE} />
      <View style={styles.text}>
        <Text variant="section">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
