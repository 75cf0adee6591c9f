import type { NotificationPage, SeatAlert } from "@/lib/api/generated/types.gen";
import { defineViewerRoute } from "../route";

const PAGE_SIZE = 20;

export const notificationRoutes = [
  defineViewerRoute<NotificationPage>("GET /me/notifications", ({ query }, { notifications }) => {
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + PAGE_SIZE;
    return {
      body: {
        items: notifications.slice(startIndex, endIndex),
        unreadCount: notifications.filter(({ isRead }) => !isRead).length,
        nextCursor: endIndex < notifications.length ? String(endIndex) : null,
      },
    };
  }),

  defineViewerRoute<void, { ids?: string[] }>("POST /me/notifications/read", ({ body }, state) => {
    for (const notification of state.notifications) {
      if (!body.ids || body.ids.includes(notification.id)) notification.isRead = true;
    }
    return {};
  }),

  defineViewerRoute<void>("PUT /me/device", () => ({})),

  defineViewerRoute<{ items: SeatAlert[] }>("GET /me/seat-alerts", (_request, state) => ({
    body: { items: state.seatAlerts },
  })),

  defineViewerRoute<void>("PUT /performances/:id/seat-alert", ({ params }, state) => {
    state.seatAlerts.push({
      performanceId: String(params.id),
      createdAt: new Date().toISOString(),
    });
    return {};
  }),

  defineViewerRoute<void>("DELETE /performances/:id/seat-alert", ({ params }, state) => {
    state.seatAlerts = state.seatAlerts.filter((alert) => alert.performanceId !== params.id);
    return {};
  }),
];
