import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import HeaderTitle from "@/components/HeaderTitle";
import { useTheme } from "@/hooks/useTheme";
import BlockedAuthorsPage from "./(account)/blockedAuthors/page";
import DeleteAccountPage from "./(account)/deleteAccount/page";
import MyVotesPage from "./(account)/myVotes/page";
import NewSupportThreadPage from "./(account)/newSupportThread/page";
import NotificationSettingsPage from "./(account)/notificationSettings/page";
import NotificationsPage from "./(account)/notifications/page";
import PointsHistoryPage from "./(account)/pointsHistory/page";
import SettingsPage from "./(account)/settings/page";
import SignInPage from "./(account)/signIn/page";
import SupportThreadPage from "./(account)/supportThread/page";
import SupportThreadsPage from "./(account)/supportThreads/page";
import CityPickerPage from "./(catalog)/cityPicker/page";
import DiscussionPage from "./(catalog)/discussion/page";
import PosterViewerPage from "./(catalog)/posterViewer/page";
import ShowPage from "./(catalog)/show/page";
import WishListPage from "./(catalog)/wishList/page";
import CheckoutPage from "./(purchase)/checkout/page";
import PaymentPage from "./(purchase)/payment/page";
import PaymentResultPage from "./(purchase)/paymentResult/page";
import SeatMapPage from "./(purchase)/seatMap/page";
import TicketDetailPage from "./(purchase)/ticketDetail/page";
import Tabs from "./(tabs)/layout";
import type { StackParamList } from "./navigation";

const Stack = createNativeStackNavigator<StackParamList>();

// Android mounts a centred title as a view even when the header is hidden.
const noHeader = { headerShown: false, headerTitle: () => null };
// iOS 26 swipes back from anywhere, which would take over a swipe on the map, a card form or a ticket.
const edgeSwipeOnly = { fullScreenGestureEnabled: false };

/** A page adjusts its own header with `navigation.setOptions`. */
export default function Routes(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Stack.Navigator
      screenOptions={({ route }) => ({
        title: t(`screens.${route.name === "Tabs" ? "Playbill" : route.name}`),
        // The native title is truncated to one line.
        headerTitle: ({ children }) => <HeaderTitle title={children} />,
        headerTitleAlign: "center",
        headerStyle: { backgroundColor: colors.background },
        headerTintColor: colors.text,
        headerShadowVisible: false,
        headerBackButtonDisplayMode: "minimal",
        headerBackTitle: t("back"),
      })}
    >
      <Stack.Screen name="Tabs" component={Tabs} options={noHeader} />
      <Stack.Screen name="CityPicker" component={CityPickerPage} />
      <Stack.Screen name="Show" component={ShowPage} options={noHeader} />
      <Stack.Screen
        name="PosterViewer"
        component={PosterViewerPage}
        options={{ ...noHeader, presentation: "fullScreenModal", animation: "fade" }}
      />
      <Stack.Screen name="Discussion" component={DiscussionPage} />
      <Stack.Screen name="WishList" component={WishListPage} />
      <Stack.Screen name="SeatMap" component={SeatMapPage} options={edgeSwipeOnly} />
      <Stack.Screen name="Checkout" component={CheckoutPage} />
      <Stack.Screen name="Payment" component={PaymentPage} options={edgeSwipeOnly} />
      <Stack.Screen name="PaymentResult" component={PaymentResultPage} />
      <Stack.Screen name="TicketDetail" component={TicketDetailPage} options={edgeSwipeOnly} />
      <Stack.Screen name="SignIn" component={SignInPage} />
      <Stack.Screen name="PointsHistory" component={PointsHistoryPage} />
      <Stack.Screen name="MyVotes" component={MyVotesPage} />
      <Stack.Screen name="Notifications" component={NotificationsPage} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsPage} />
      <Stack.Screen name="Settings" component={SettingsPage} />
      <Stack.Screen name="BlockedAuthors" component={BlockedAuthorsPage} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountPage} />
      <Stack.Screen name="SupportThreads" component={SupportThreadsPage} />
      <Stack.Screen name="NewSupportThread" component={NewSupportThreadPage} />
      <Stack.Screen name="SupportThread" component={SupportThreadPage} />
    </Stack.Navigator>
  );
}
