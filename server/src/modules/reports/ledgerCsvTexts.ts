import type { Translations } from "../../lib/locale.ts";
import type { EntryType, LedgerEntry } from "./schemas.ts";

type LedgerCsvTexts = {
  columns: {
    occurredAt: string;
    type: string;
    amountKzt: string;
    orderNumber: string;
    providerPaymentId: string;
    providerRefundId: string;
    refundCause: string;
    showTitle: string;
    cityName: string;
    performanceStartsAt: string;
  };
  types: Record<EntryType, string>;
  causes: Record<NonNullable<LedgerEntry["refundCause"]>, string>;
};

export const ledgerCsvTexts: Translations<LedgerCsvTexts> = {
  kk: {
    columns: {
      occurredAt: "Уақыты (UTC+5)",
      type: "Операция",
      amountKzt: "Сомасы, ₸",
      orderNumber: "Тапсырыс",
      providerPaymentId: "Freedom Pay төлемі",
      providerRefundId: "Freedom Pay қайтарымы",
      refundCause: "Қайтару себебі",
      showTitle: "Қойылым",
      cityName: "Қала",
      performanceStartsAt: "Басталуы (жергілікті уақыт)",
    },
    types: { payment: "Төлем", refund: "Қайтарым" },
    causes: {
      viewer: "Көрерменнің сұрауы",
      staff: "Қызметкердің шешімі",
      cancellation: "Көрсетілім болмайды",
      unfulfilled: "Билет берілмеді",
    },
  },
  ru: {
    columns: {
      occurredAt: "Время (UTC+5)",
      type: "Операция",
      amountKzt: "Сумма, ₸",
      orderNumber: "Заказ",
      providerPaymentId: "Платёж Freedom Pay",
      providerRefundId: "Возврат Freedom Pay",
      refundCause: "Причина возврата",
      showTitle: "Спектакль",
      cityName: "Город",
      performanceStartsAt: "Начало (местное время)",
    },
    types: { payment: "Оплата", refund: "Возврат" },
    causes: {
      viewer: "Запрос зрителя",
      staff: "Решение сотрудника",
      cancellation: "Показ отменён",
      unfulfilled: "Билеты не выданы",
    },
  },
  en: {
    columns: {
      occurredAt: "Time (UTC+5)",
      type: "Type",
      amountKzt: "Amount, ₸",
      orderNumber: "Order",
      providerPaymentId: "Freedom Pay payment",
      providerRefundId: "Freedom Pay refund",
      refundCause: "Refund reason",
      showTitle: "Show",
      cityName: "City",
      performanceStartsAt: "Start (venue time)",
    },
    types: { payment: "Payment", refund: "Refund" },
    causes: {
      viewer: "Viewer's request",
      staff: "Staff decision",
      cancellation: "Performance cancelled",
      unfulfilled: "Tickets not issued",
    },
  },
};
