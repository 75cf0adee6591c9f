import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import {
  createNavigationContainerRef,
  type CompositeScreenProps,
  type LinkingOptions,
  type NavigatorScreenParams,
} from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { getLinkingURL } from "expo-linking";

export type TabParamList = {
  Playbill: undefined;
  Tickets: undefined;
  Award: undefined;
  Cabinet: undefined;
};

/** "playbill" sets the city on this phone, "vote" the profile's city, and "profile" both. */
export type CityPickerPurpose = "playbill" | "profile" | "vote";

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  CityPicker: { purpose: CityPickerPurpose };
  Show: { showId: string };
  PosterViewer: { showId: string };
  Discussion: { showId: string };
  WishList: undefined;
  SeatMap: { performanceId: string };
  Checkout: { holdId: string };
  Payment: { orderId: string };
  PaymentResult: { orderId: string };
  TicketDetail: { orderId: string; ticketId?: string };
  SignIn: undefined;
  PointsHistory: undefined;
  MyVotes: undefined;
  Notifications: undefined;
  NotificationSettings: undefined;
  Settings: undefined;
  BlockedAuthors: undefined;
  DeleteAccount: undefined;
  SupportThreads: undefined;
  NewSupportThread:
    | {
        topic?: "ticket" | "reschedule" | "order_status" | "refund" | "partnership";
        orderId?: string;
      }
    | undefined;
  SupportThread: { threadId: string };
};

export type StackPageProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabPageProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<StackParamList>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation()
    interface RootParamList extends StackParamList {}
  }
}

/** For navigation from outside a screen, such as a notification tap. */
export const navigationRef = createNavigationContainerRef<StackParamList>();

export function createLinking(apiUrl: string): LinkingOptions<StackParamList> {
  return {
    prefixes: ["sahna://", apiUrl],
    // The default gives up after 150 ms, which loses the link on a slow cold start.
    getInitialURL: getLinkingURL,
    config: {
      initialRouteName: "Tabs",
      screens: { Show: "playbill/:showId", Tabs: { screens: { Playbill: "*" } } },
    },
  };
}
