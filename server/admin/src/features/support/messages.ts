const en = {
  support: {
    menu: { support: "Support" },
    title: "Support",
    subtitle: "Viewers' requests. An open one is waiting for your reply.",
    emptyTitle: "No requests yet",
    emptyDescription: "Viewers write to you from the Cabinet and from their tickets.",
    viewer: "Viewer",
    topic: "Topic",
    status: "Status",
    lastMessage: "Last message",
    updatedAt: "Updated",
    topics: {
      ticket: "Tickets",
      reschedule: "Rescheduling",
      order_status: "Order status",
      refund: "Refund",
      partnership: "Partnership",
    },
    statuses: { open: "Open", answered: "Answered", closed: "Closed" },
    languages: {
      kk: "Uses the app in Kazakh",
      ru: "Uses the app in Russian",
      en: "Uses the app in English",
    },
    conversation: "Conversation",
    order: "Order",
    noOrder: "No order is linked to this request.",
    seatCount: "%{smart_count} seat |||| %{smart_count} seats",
    reply: {
      label: "Your reply",
      hint: "The viewer sees it signed “Festival team”.",
      send: "Send reply",
      done: "Reply sent",
      unsent: "Your reply hasn't been sent and will be lost.",
    },
    close: {
      label: "Close request",
      title: "Close this request?",
      description: "It opens again if the viewer writes in it.",
    },
  },
};

const ru: typeof en = {
  support: {
    menu: { support: "Обращения" },
    title: "Обращения",
    subtitle: "Вопросы зрителей. Открытое обращение ждёт вашего ответа.",
    emptyTitle: "Обращений пока нет",
    emptyDescription: "Зрители пишут вам из кабинета и со своих билетов.",
    viewer: "Зритель",
    topic: "Тема",
    status: "Статус",
    lastMessage: "Последнее сообщение",
    updatedAt: "Обновлено",
    topics: {
      ticket: "Билеты",
      reschedule: "Перенос",
      order_status: "Статус заказа",
      refund: "Возврат",
      partnership: "Партнёрство",
    },
    statuses: { open: "Открыто", answered: "Отвечено", closed: "Закрыто" },
    languages: {
      kk: "Язык приложения: казахский",
      ru: "Язык приложения: русский",
      en: "Язык приложения: английский",
    },
    conversation: "Переписка",
    order: "Заказ",
    noOrder: "К обращению не прикреплён заказ.",
    seatCount: "%{smart_count} место |||| %{smart_count} места |||| %{smart_count} мест",
    reply: {
      label: "Ваш ответ",
      hint: "Зритель увидит подпись «Команда фестиваля».",
      send: "Отправить ответ",
      done: "Ответ отправлен",
      unsent: "Ответ не отправлен и будет потерян.",
    },
    close: {
      label: "Закрыть обращение",
      title: "Закрыть обращение?",
      description: "Оно откроется снова, если зритель в нём напишет.",
    },
  },
};

export const messages = { ru, en };
