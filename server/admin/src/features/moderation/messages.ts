const en = {
  moderation: {
    menu: { moderation: "Moderation" },
    title: "Moderation",
    subtitle: "Review each report within 24 hours. Viewers never see hidden posts.",
    tabs: {
      reported: "Reported",
      hidden: "Hidden",
      all: "All posts",
      suspensions: "Suspended viewers",
    },
    empty: {
      reported: { title: "No reports to review", description: "Reported posts will appear here." },
      hidden: {
        title: "No hidden posts",
        description: "A post that you hide can be restored here.",
      },
      all: {
        title: "No posts yet",
        description: "Viewers write them on a show's Discussion screen.",
      },
      suspensions: {
        title: "Nobody is suspended",
        description: "You can suspend an author from any of their posts.",
      },
    },
    reportCount: "%{smart_count} report |||| %{smart_count} reports",
    hidden: "Hidden",
    suspended: "Posting suspended",
    deletedAuthor: "Deleted viewer",
    erasedText: "The text was erased with the account.",
    viewer: "Viewer",
    suspendedAt: "Suspended since",
    hide: { label: "Hide", done: "Post hidden" },
    restore: { label: "Restore", done: "Post restored" },
    dismiss: { label: "Dismiss reports", done: "Reports dismissed" },
    resume: { label: "Resume posting", done: "The viewer can post again" },
    suspend: {
      label: "Suspend posting",
      title: "Suspend posting for %{email}?",
      description:
        "They can't post until you resume it. Their tickets, votes and earlier posts don't change.",
      done: "Posting suspended",
    },
  },
};

const ru: typeof en = {
  moderation: {
    menu: { moderation: "Модерация" },
    title: "Модерация",
    subtitle: "Разбирайте жалобы в течение 24 часов. Скрытые сообщения зрителям не видны.",
    tabs: { reported: "Жалобы", hidden: "Скрытые", all: "Все сообщения", suspensions: "Запреты" },
    empty: {
      reported: { title: "Жалоб нет", description: "Сообщения с жалобами появятся здесь." },
      hidden: {
        title: "Скрытых сообщений нет",
        description: "Здесь можно вернуть скрытое сообщение.",
      },
      all: { title: "Сообщений пока нет", description: "Зрители пишут их в обсуждении спектакля." },
      suspensions: {
        title: "Запретов нет",
        description: "Запретить автору писать можно из любого его сообщения.",
      },
    },
    reportCount: "%{smart_count} жалоба |||| %{smart_count} жалобы |||| %{smart_count} жалоб",
    hidden: "Скрыто",
    suspended: "Автору запрещено писать",
    deletedAuthor: "Удалённый зритель",
    erasedText: "Текст удалён вместе с аккаунтом.",
    viewer: "Зритель",
    suspendedAt: "Запрет с",
    hide: { label: "Скрыть", done: "Сообщение скрыто" },
    restore: { label: "Вернуть", done: "Сообщение снова видно" },
    dismiss: { label: "Отклонить жалобы", done: "Жалобы отклонены" },
    resume: { label: "Снять запрет", done: "Зритель снова может писать" },
    suspend: {
      label: "Запретить писать",
      title: "Запретить писать зрителю %{email}?",
      description:
        "Запрет действует, пока вы его не снимете. Билеты, голоса и прежние сообщения не изменятся.",
      done: "Автору запрещено писать",
    },
  },
};

export const messages = { ru, en };
