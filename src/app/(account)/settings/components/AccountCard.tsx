import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Banner from "@/components/Banner";
import Button from "@/components/Button";
import Card from "@/components/Card";
import Icon from "@/components/Icon";
import Skeleton from "@/components/Skeleton";
import Text from "@/components/Text";
import { radii, spacing } from "@/constants/layout";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useSession } from "@/hooks/useSession";
import { useTheme } from "@/hooks/useTheme";
import { getErrorMessage } from "@/lib/api/errors";
import { useProfile } from "@/lib/api/profile";

const AVATAR_SIZE = 52;
const CARD_HEIGHT = 86;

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
      <Skeleton height={CARD_HEIGHT} radius={radii.lg} />
    </View>
  );
}

function Identity({ title, caption }: { title: string; caption: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.identity}>
      <View style={[styles.avatar, { backgroundColor: colors.brandLight }]}>
        <Icon name="user" size={24} color="onBrand" />
      </View>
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
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  text: { flex: 1 },
});
