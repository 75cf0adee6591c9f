const en = {
  staff: {
    title: "Staff",
    subtitle: "Everyone here signs in with a code sent to their e-mail.",
    create: "Add a staff member",
    createTitle: "New staff member",
    name: "Name",
    email: "E-mail",
    emailHint: "Sign-in codes go to this address.",
    role: "Role",
    access: "Access",
    active: "Active",
    deactivated: "Deactivated",
    canSignIn: "Can sign in",
    canSignInHint: "Turning this off signs the person out at once. Their audit log entries stay.",
    roleDescriptions: {
      admin: "Everything, including publishing, accounting and staff.",
      box_office: "Seat maps, invitations, orders and the door scanner.",
      support: "Viewers' messages, their orders and moderation.",
      scanner: "Only the door scanner. Sees no e-mail addresses.",
    },
  },
};

const ru: typeof en = {
  staff: {
    title: "Сотрудники",
    subtitle: "Каждый входит по коду, который приходит на его почту.",
    create: "Добавить сотрудника",
    createTitle: "Новый сотрудник",
    name: "Имя",
    email: "Эл. почта",
    emailHint: "На этот адрес приходят коды для входа.",
    role: "Роль",
    access: "Доступ",
    active: "Открыт",
    deactivated: "Закрыт",
    canSignIn: "Может входить",
    canSignInHint: "Если выключить, доступ закроется сразу. Записи в журнале действий останутся.",
    roleDescriptions: {
      admin: "Всё, включая афишу, отчёты и сотрудников.",
      box_office: "Схемы залов, пригласительные, заказы и сканер билетов.",
      support: "Обращения зрителей, их заказы и модерация.",
      scanner: "Только сканер билетов. Не видит адресов зрителей.",
    },
  },
};

export const messages = { ru, en };
