import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Button from "@/components/Button";
import Card from "@/components/Card";
import IconRow from "@/components/IconRow";
import ListCard from "@/components/ListCard";
import ListRow from "@/components/ListRow";
import Medallion from "@/components/Medallion";
import OfflineBanner from "@/components/OfflineBanner";
import TabScreen from "@/components/TabScreen";
import Text from "@/components/Text";
import { spacing } from "@/constants/layout";
import { useSession } from "@/hooks/useSession";

const benefits = [
  { name: "tickets", icon: "tag" },
  { name: "votes", icon: "heart" },
  { name: "points", icon: "award" },
] as const;

export default function GuestCabinet(): ReactElement {
  const { t } = useTranslation(["cabinet", "common"]);
  const navigation = useNavigation();
  const { isExpired } = useSession();

  return (
    <TabScreen title={t("common:screens.Cabinet")}>
      <OfflineBanner />
      <Card style={styles.card}>
        <View aria-hidden style={styles.medallions}>
          <Medallion icon="globe" size={52} isMuted />
          <Medallion icon="award" size={76} />
          <Medallion icon="edit-3" size={52} isMuted />
        </View>
        <Text variant="heading" role="heading" align="center">
          {t(isExpired ? "guest.expiredTitle" : "guest.title")}
        </Text>
        {benefits.map(({ name, icon }) => (
          <IconRow
            key={name}
            icon={icon}
            iconColor="price"
            text={t(`guest.${name}.title`)}
            description={t(`guest.${name}.message`)}
          />
        ))}
        <Button label={t("common:signIn")} onPress={() => navigation.navigate("SignIn")} />
      </Card>
      <ListCard>
        <ListRow
          icon="life-buoy"
          label={t("common:screens.SupportThreads")}
          onPress={() => navigation.navigate("SupportThreads")}
        />
        <ListRow
          icon="settings"
          label={t("common:screens.Settings")}
          onPress={() => navigation.navigate("Settings")}
        />
      </ListCard>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingTop: spacing.xl },
  medallions: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
  },
});
