import type { supportThreads } from "../../../src/db/schema/support.ts";

export type ThreadData = Pick<typeof supportThreads.$inferSelect, "id" | "topic" | "status"> & {
  isTestViewer?: boolean;
  /** The thread's author is a buyer of this performance. */
  performanceId: string;
  hoursAgo: number;
  /** The viewer and staff write in turn, the viewer first. */
  messages: string[];
};

export const answeredThreadId = "5d0c7e52-3b1f-4a86-8f27-000000000001";
export const closedThreadId = "5d0c7e52-3b1f-4a86-8f27-000000000002";

export const threadData: ThreadData[] = [
  {
    id: answeredThreadId,
    topic: "reschedule",
    status: "answered",
    isTestViewer: true,
    performanceId: "cherry-orchard-almaty-1",
    hoursAgo: 20,
    messages: [
      "Hello! The Cherry Orchard has moved by a week. Do I need new tickets?",
      "Hello, Aigerim! No, your seats and QR codes stay the same. If the new date doesn't suit you, request a full refund from the ticket up to 72 hours before the start.",
    ],
  },
  {
    id: closedThreadId,
    topic: "refund",
    status: "closed",
    isTestViewer: true,
    performanceId: "abai-almaty-1",
    hoursAgo: 120,
    messages: [
      "I returned my tickets for Abai. When will the money reach my card?",
      "We have sent the full amount back. Banks usually show it within a few working days.",
      "It has arrived, thank you!",
    ],
  },
  {
    id: "5d0c7e52-3b1f-4a86-8f27-000000000003",
    topic: "ticket",
    status: "open",
    performanceId: "kyz-zhibek-astana-1",
    hoursAgo: 3,
    messages: ["Сәлеметсіз бе! Анам арбамен жүреді. Залға қай есіктен кірген ыңғайлы?"],
  },
  {
    id: "5d0c7e52-3b1f-4a86-8f27-000000000004",
    topic: "order_status",
    status: "open",
    performanceId: "hamlet-almaty-1",
    hoursAgo: 9,
    messages: [
      "Здравствуйте! Деньги списались, а письма с билетами нет.",
      "Здравствуйте! Заказ оплачен, билеты уже в разделе «Мои билеты». Письмо могло попасть в спам.",
      "Билеты вижу, спасибо. Их нужно распечатывать или хватит телефона?",
    ],
  },
  {
    id: "5d0c7e52-3b1f-4a86-8f27-000000000005",
    topic: "refund",
    status: "answered",
    performanceId: "inspector-oral-1",
    hoursAgo: 40,
    messages: [
      "«Ревизор» в Уральске отменили. Нужно ли писать заявление на возврат?",
      "Нет, мы уже вернули всю сумму на вашу карту. Простите, что так вышло.",
    ],
  },
  {
    id: "5d0c7e52-3b1f-4a86-8f27-000000000006",
    topic: "partnership",
    status: "open",
    performanceId: "aldar-kose-aktobe-1",
    hoursAgo: 27,
    messages: [
      "Қайырлы күн! Мектебіміз 60 оқушыны «Алдар Көсеге» апарғысы келеді. Топқа арналған шарттар бар ма?",
    ],
  },
];
