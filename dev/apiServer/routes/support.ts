import type {
  Order,
  SupportMessageInput,
  SupportThread,
  SupportThreadInput,
} from "@/lib/api/generated/types.gen";
import { createSupportMessage, createSupportThread } from "../fixtures/support";
import { defineViewerRoute, respondWithItem } from "../route";
import type { ApiState } from "../state";

function findThread(state: ApiState, threadId: string | undefined): SupportThread | undefined {
  return state.supportThreads.find(({ id }) => id === threadId);
}

export const supportRoutes = [
  defineViewerRoute<{ items: Order[] }>("GET /me/orders", (_request, state) => ({
    body: { items: state.purchases.orders },
  })),

  defineViewerRoute<{ items: SupportThread[] }>("GET /support/threads", (_request, state) => ({
    body: { items: state.supportThreads },
  })),

  defineViewerRoute<SupportThread, SupportThreadInput>(
    "POST /support/threads",
    ({ body }, state) => {
      const { id, topic, orderId = null, text } = body;
      const messages = [createSupportMessage({ id, text })];
      const thread = createSupportThread({ id, topic, orderId, messages });
      state.supportThreads.unshift(thread);
      return { status: 201, body: thread };
    },
  ),

  defineViewerRoute<SupportThread>("GET /support/threads/:id", ({ params }, state) =>
    respondWithItem(findThread(state, params.id)),
  ),

  defineViewerRoute<SupportThread, SupportMessageInput>(
    "POST /support/threads/:id/messages",
    ({ params, body }, state) => {
      const thread = findThread(state, params.id);
      if (!thread) return respondWithItem<SupportThread>(undefined);
      thread.messages.push(createSupportMessage(body));
      thread.status = "open";
      return { status: 201, body: thread };
    },
  ),

  defineViewerRoute<SupportThread>("POST /support/threads/:id/read", ({ params }, state) => {
    const thread = findThread(state, params.id);
    if (thread) thread.hasUnreadReply = false;
    return respondWithItem(thread);
  }),
];
