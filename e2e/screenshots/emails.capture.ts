import { expect } from "@playwright/test";
import { createOrder, findFreeSeatIds, findPerformance, payOrder } from "../support/purchases";
import { listTickets } from "../support/scanner";
import { describeAppVariants, test as baseTest } from "../support/scenarios";

const JOB_INTERVAL_MS = 5000;

const test = baseTest.extend<{
  /** Runs `action`, then captures the next e-mail that `address` receives. */
  captureEmail(name: string, address: string, action: () => Promise<unknown>): Promise<void>;
}>({
  async captureEmail({ page, advanceClock, readEmails, capture }, provide) {
    await provide(async (name, address, action) => {
      const emailCount = (await readEmails(address)).length;
      await action();
      await expect(async () => {
        await advanceClock(JOB_INTERVAL_MS);
        const email = (await readEmails(address))[emailCount];
        if (!email) throw new Error(`No new e-mail: name=${name}, to=${address}`);
        await page.setContent(email.html);
      }).toPass({ timeout: 30_000 });
      await capture(`email-${name}`, { fullPage: true });
    });
  },
});

test.use({ serverName: "email-screenshots" });

describeAppVariants(() => {
  test("account", async ({ api, signInViewer, buyTickets, captureEmail }) => {
    const viewer = await signInViewer();
    const { email, token } = viewer;
    await captureEmail("sign-in-code", email, () => api.post("/auth/code", { body: { email } }));
    await captureEmail("data-export", email, () => api.post("/me/export", { token }));
    await captureEmail("tickets", email, () => buyTickets({ viewer }));
    await captureEmail("account-deleted", email, () =>
      api.delete("/me?refundOrders=true", { token }),
    );
  });

  test("support reply", async ({ api, signInViewer, signInStaff, captureEmail }) => {
    const { email, token } = await signInViewer();
    const thread = { id: crypto.randomUUID(), topic: "partnership", text: "Сәлеметсіз бе!" };
    await api.post("/support/threads", { token, body: thread });
    const reply = { id: crypto.randomUUID(), text: "Сәлеметсіз бе!\nСпасибо, ответим завтра." };
    const staff = await signInStaff("support");
    await captureEmail("support-reply", email, () =>
      api.post(`/staff/support-threads/${thread.id}/messages`, { token: staff.token, body: reply }),
    );
  });

  test("invitation", async ({ api, signInViewer, signInStaff, captureEmail }) => {
    const viewer = await signInViewer();
    const { email } = viewer;
    const { token } = await signInStaff("box_office");
    const performance = await findPerformance(api);
    const seatIds = (await findFreeSeatIds(api, performance)).slice(0, 1);
    await captureEmail("invitation", email, () =>
      api.post(`/staff/performances/${performance.id}/invitations`, {
        token,
        body: { email, seatIds },
      }),
    );
    const [ticket] = await listTickets(api, viewer);
    await captureEmail("invitation-withdrawn", email, () =>
      api.post(`/staff/orders/${ticket?.orderId}/refund`, { token, body: { reason: "Duplicate" } }),
    );
  });

  test("schedule changes", async ({ api, signInViewer, signInStaff, buyTickets, captureEmail }) => {
    const [viewer, latePayer] = [await signInViewer(), await signInViewer()];
    const { token } = await signInStaff("admin");
    const { id: performanceId, startsAt } = await findPerformance(api);
    const path = `/staff/performances/${performanceId}`;
    await captureEmail("ticket", viewer.email, () =>
      buyTickets({ viewer, performanceId, seatCount: 1 }),
    );
    const localStartsAt = `${startsAt.slice(0, 10)}T21:45`;
    await captureEmail("rescheduled", viewer.email, () =>
      api.post(`${path}/reschedule`, { token, body: { localStartsAt } }),
    );
    const unpaidOrder = await createOrder(api, { viewer: latePayer, performanceId });
    await captureEmail("cancelled", viewer.email, () =>
      api.post(`${path}/cancel`, { token, body: { refundAllOrders: false } }),
    );
    await captureEmail("payment-returned", latePayer.email, () => payOrder(unpaidOrder));
    const [ticket] = await listTickets(api, viewer);
    await captureEmail("refunded", viewer.email, () =>
      api.post(`/orders/${ticket?.orderId}/refund`, { token: viewer.token }),
    );
  });

  test("seat alert", async ({ api, signInViewer, signInStaff, captureEmail }) => {
    const viewer = await signInViewer();
    const { token } = await signInStaff("box_office");
    const performance = await findPerformance(api);
    const path = `/staff/performances/${performance.id}/seats`;
    const body = { seatIds: await findFreeSeatIds(api, performance) };
    await api.post(`${path}/block`, { token, body });
    await api.put(`/performances/${performance.id}/seat-alert`, { token: viewer.token });
    await captureEmail("seat-alert", viewer.email, () =>
      api.post(`${path}/release`, { token, body }),
    );
  });
});
