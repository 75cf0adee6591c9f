const en = {
  accounts: {
    title: "Account deletion",
    subtitle: "For a viewer who asks by e-mail. Check that the request came from their address.",
    email: "Viewer's e-mail",
    find: "Find the account",
    createdAt: "Account created %{date}",
    noOpenOrders: "This viewer has no tickets for future performances and no refund in progress.",
    performance: "Performance",
    tickets: "Tickets",
    total: "Total",
    refund: "Refund",
    refundStates: {
      available: "Possible",
      unavailable: "Not possible",
      in_progress: "In progress",
    },
    delete: "Delete account",
    confirmTitle: "Delete the account of %{email}?",
    confirmDescription:
      "The profile, votes, points, posts and support requests will be erased. Orders are kept for accounting without a name. The viewer gets a confirmation by e-mail, with any tickets that stay valid. This can't be undone.",
    refundOrders: "Refund the orders that allow it: %{amount}",
    deleted: "Account deleted",
  },
};

const ru: typeof en = {
  accounts: {
    title: "Удаление аккаунта",
    subtitle: "Если зритель просит об этом письмом. Убедитесь, что оно пришло с его адреса.",
    email: "Эл. почта зрителя",
    find: "Найти аккаунт",
    createdAt: "Аккаунт создан %{date}",
    noOpenOrders: "У зрителя нет билетов на будущие показы и незавершённых возвратов.",
    performance: "Показ",
    tickets: "Билеты",
    total: "Сумма",
    refund: "Возврат",
    refundStates: { available: "Возможен", unavailable: "Невозможен", in_progress: "Выполняется" },
    delete: "Удалить аккаунт",
    confirmTitle: "Удалить аккаунт %{email}?",
    confirmDescription:
      "Профиль, голоса, баллы, сообщения и обращения будут стёрты. Заказы останутся в учёте без имени. Зритель получит по почте подтверждение и билеты, которые продолжают действовать. Отменить это нельзя.",
    refundOrders: "Вернуть деньги за заказы, где это возможно: %{amount}",
    deleted: "Аккаунт удалён",
  },
};

export const messages = { ru, en };
