import type { OpenOrder } from "@/lib/api/generated/types.gen";
import { defineViewerRoute } from "../route";

export const accountRoutes = [
  defineViewerRoute<void>("POST /me/export", () => ({ status: 202 })),

  defineViewerRoute<{ items: OpenOrder[] }>("GET /me/deletion-preview", (_request, state) => ({
    body: { items: state.openOrders },
  })),

  defineViewerRoute<void>("DELETE /me", () => ({})),
];
