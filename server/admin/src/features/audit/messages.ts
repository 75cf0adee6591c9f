import type { AdminLocale } from "../../lib/locale.ts";
import { actionNames } from "./actionNames.ts";

function getActionNames(locale: AdminLocale): Record<string, string> {
  return Object.fromEntries(
    Object.entries(actionNames).map(([action, names]) => [action, names[locale]]),
  );
}

const en = {
  audit: {
    title: "Audit log",
    subtitle: "Every change by staff. Search by person, show, city, order number or ticket code.",
    emptyTitle: "Nothing has changed yet",
    emptyDescription: "Each change that staff make will be listed here.",
    time: "Time",
    staffMember: "Staff member",
    action: "Action",
    entity: "Record",
    from: "From",
    to: "To",
    serverCommand: "Server command",
    deactivated: "deactivated",
    seatCount: "%{smart_count} seat |||| %{smart_count} seats",
    actions: getActionNames("en"),
  },
};

const ru: typeof en = {
  audit: {
    title: "Журнал действий",
    subtitle:
      "Все изменения сотрудников. Ищите по имени, спектаклю, городу, номеру заказа или коду билета.",
    emptyTitle: "Изменений пока не было",
    emptyDescription: "Здесь появится каждое действие сотрудников.",
    time: "Время",
    staffMember: "Сотрудник",
    action: "Действие",
    entity: "Объект",
    from: "С",
    to: "По",
    serverCommand: "Команда на сервере",
    deactivated: "доступ закрыт",
    seatCount: "%{smart_count} место |||| %{smart_count} места |||| %{smart_count} мест",
    actions: getActionNames("ru"),
  },
};

export const messages = { ru, en };
