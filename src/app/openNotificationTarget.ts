import type { NotificationTarget } from "@/lib/api/generated/types.gen";
import { navigationRef } from "./navigation";

export function openNotificationTarget(target: NotificationTarget): void {
  switch (target.screen) {
    case "show":
      return navigationRef.navigate("Show", { showId: target.id });
    case "discussion":
      return navigationRef.navigate("Discussion", { showId: target.id });
    case "tickets":
      return navigationRef.navigate("TicketDetail", { orderId: target.id });
    case "order":
      return navigationRef.navigate("PaymentResult", { orderId: target.id });
    case "support_thread":
      return navigationRef.navigate("SupportThread", { threadId: target.id });
    case "award":
      return navigationRef.navigate("Tabs", { screen: "Award" }, { pop: true });
  }
}
