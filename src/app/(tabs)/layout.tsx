import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Welcome from "@/app/(catalog)/cityPicker/components/Welcome";
import type { TabParamList } from "@/app/navigation";
import Icon, { type IconName } from "@/components/Icon";
import Text from "@/components/Text";
import { fonts } from "@/constants/typography";
import { useAppSelector } from "@/store/hooks";
import AwardPage from "./award/page";
import CabinetPage from "./cabinet/page";
import PlaybillPage from "./playbill/page";
import TicketsPage from "./tickets/page";

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabParamList>();

const tabIcons: Record<keyof TabParamList, IconName> = {
  Playbill: "calendar",
  Tickets: "tag",
  Award: "award",
  Cabinet: "user",
};

export default function Tabs(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hasChosenCity = useAppSelector((state) => state.settings.cityId !== null);

  // Rendered in place of the tabs, so a link on first launch still opens its show on top.
  if (!hasChosenCity) return <Welcome />;

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`screens.${route.name}`),
        tabBarAccessibilityLabel: t(`screens.${route.name}`),
        tabBarIcon: ({ focused }) => (
          <Icon name={tabIcons[route.name]} size={23} color={focused ? "link" : "textSecondary"} />
        ),
        // The default label scales without a limit on Android and is clipped by the bar.
        tabBarLabel: ({ focused, children }) => (
          <Text
            color={focused ? "link" : "textSecondary"}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.label}
          >
            {children}
          </Text>
        ),
        tabBarLabelPosition: "below-icon",
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
      })}
    >
      <Tab.Screen name="Playbill" component={PlaybillPage} />
      <Tab.Screen name="Tickets" component={TicketsPage} />
      <Tab.Screen name="Award" component={AwardPage} />
      <Tab.Screen name="Cabinet" component={CabinetPage} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 15 },
});
