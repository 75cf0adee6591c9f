import { createNotification } from "@dev/apiServer/fixtures/notifications";
import { renderApp } from "@dev/testing/renderApp";
import { act, waitFor } from "@testing-library/react-native";

it.each([
  [{ screen: "show", id: "kyz-zhibek" }, "Show", { showId: "kyz-zhibek" }],
  [{ screen: "discussion", id: "kyz-zhibek" }, "Discussion", { showId: "kyz-zhibek" }],
  [{ screen: "tickets", id: "order-1" }, "TicketDetail", { orderId: "order-1" }],
  [{ screen: "order", id: "order-1" }, "PaymentResult", { orderId: "order-1" }],
  [{ screen: "support_thread", id: "thread-1" }, "SupportThread", { threadId: "thread-1" }],
  [{ screen: "award" }, "Award", undefined],
])("opens %j on %s", async (target, name, params) => {
  const app = await renderApp({ route: "Settings", signedIn: true });

  await act(async () => app.services.pushService.emitTap({ target }));

  expect(app.getRoute()).toEqual({ name, params });
});

it("opens the screen from a cold start, with the Playbill behind it", async () => {
  const app = await renderApp({
    signedIn: true,
    prepare: (_server, { pushService }) =>
      pushService.emitTap({ target: { screen: "show", id: "kyz-zhibek" } }),
  });

  await waitFor(() => expect(app.getRoute().name).toBe("Show"));
  await app.goBack();

  expect(app.getRoute().name).toBe("Playbill");
});

it("marks the tapped notification as read", async () => {
  const notification = createNotification();
  const app = await renderApp({
    signedIn: true,
    prepare: (server) => (server.state.notifications = [notification]),
  });

  await act(async () =>
    app.services.pushService.emitTap({
      target: notification.target,
      notificationId: notification.id,
    }),
  );

  await waitFor(() => expect(notification.isRead).toBe(true));
});
