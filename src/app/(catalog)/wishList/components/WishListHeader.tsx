import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Chip from "@/components/Chip";
import Text from "@/components/Text";
import { spacing } from "@/constants/layout";

type Props = { cityName: string; onChangeCity: () => void };

export default function WishListHeader({ cityName, onChangeCity }: Props): ReactElement {
  const { t } = useTranslation("votes");
  return (
    <View style={styles.header}>
      <Text variant="heading" role="heading">
        {t("wishList.title", { city: cityName })}
      </Text>
      <Text color="textSecondary">{t("wishList.intro")}</Text>
      <View style={styles.city}>
        <Chip
          label={cityName}
          accessibilityLabel={`${cityName}, ${t("wishList.changeCity")}`}
          trailingIcon="chevron-down"
          isSelected
          onPress={onChangeCity}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 6, paddingHorizontal: spacing.xs },
  city: { alignSelf: "flex-start", maxWidth: "100%" },
});
