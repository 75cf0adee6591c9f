const en = {
  ra: {
    notification: { created: "Created", updated: "Changes saved", deleted: "Deleted" },
    navigation: { no_filtered_results: "Nothing matches this search." },
  },
  common: {
    back: "Back",
    cancel: "Cancel",
    reason: "Reason",
    retry: "Try again",
    loading: "Loading",
    loadFailed: "Couldn't load this page",
    roles: {
      admin: "Administrator",
      box_office: "Box office",
      support: "Support",
      scanner: "Door staff",
    },
    languages: { kk: "Kazakh", ru: "Russian", en: "English" },
    translationRequired: "Fill in at least one language",
  },
  shell: {
    tagline: "Festival office",
    menu: "Menu",
    language: "Language",
    signOut: "Sign out",
    groups: {
      overview: "Overview",
      programme: "Programme",
      sales: "Tickets",
      audience: "Audience",
      administration: "Administration",
    },
    notFound: {
      title: "This page isn't available",
      description: "The link is out of date, or your role has no access to it.",
      action: "Go to the home page",
    },
    signIn: {
      title: "Staff sign-in",
      description: "Enter your work e-mail and we'll send you a code.",
      email: "E-mail",
      sendCode: "Get the code",
      codeTitle: "Enter the code",
      codeDescription: "If %{email} belongs to a staff member, we sent 6 digits to it.",
      code: "Code",
      verify: "Sign in",
      resend: "Send a new code",
      resent: "We sent a new code.",
      changeEmail: "Use another e-mail",
    },
  },
};

const ru: typeof en = {
  ra: {
    notification: { created: "Создано", updated: "Изменения сохранены", deleted: "Удалено" },
    navigation: { no_filtered_results: "По этому запросу ничего не найдено." },
  },
  common: {
    back: "Назад",
    cancel: "Отмена",
    reason: "Причина",
    retry: "Повторить",
    loading: "Загрузка",
    loadFailed: "Не удалось загрузить страницу",
    roles: {
      admin: "Администратор",
      box_office: "Касса",
      support: "Поддержка",
      scanner: "Контролёр",
    },
    languages: { kk: "Казахский", ru: "Русский", en: "Английский" },
    translationRequired: "Заполните хотя бы на одном языке",
  },
  shell: {
    tagline: "Дирекция фестиваля",
    menu: "Меню",
    language: "Язык",
    signOut: "Выйти",
    groups: {
      overview: "Обзор",
      programme: "Программа",
      sales: "Билеты",
      audience: "Зрители",
      administration: "Управление",
    },
    notFound: {
      title: "Страница недоступна",
      description: "Ссылка устарела, или у вашей роли нет к ней доступа.",
      action: "На главную",
    },
    signIn: {
      title: "Вход для сотрудников",
      description: "Введите рабочую почту, и мы пришлём код.",
      email: "Эл. почта",
      sendCode: "Получить код",
      codeTitle: "Введите код",
      codeDescription: "Если %{email} — адрес сотрудника, мы отправили на него 6 цифр.",
      code: "Код",
      verify: "Войти",
      resend: "Отправить новый код",
      resent: "Мы отправили новый код.",
      changeEmail: "Указать другую почту",
    },
  },
};

export const messages = { ru, en };
